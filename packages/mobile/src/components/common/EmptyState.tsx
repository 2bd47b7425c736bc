import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Avatar } from './Avatar';
import type { IconName } from './Icon';
import { SecondaryText } from './Typography';
import { spacing } from '../../styles';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    /** The buttons for the next step. */
    children?: ReactNode;
}

/** The body of an empty, error or no-access state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
    return (
        <View style={styles.container}>
            <Avatar icon={icon} size={80} />
            <Text variant="titleLarge" role="heading" style={styles.title}>
                {title}
            </Text>
            {message !== undefined && (
                <SecondaryText variant="bodyLarge" style={styles.message}>
                    {message}
                </SecondaryText>
            )}
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
    title: { marginTop: spacing.sm, textAlign: 'center' },
    message: { maxWidth: 320, textAlign: 'center' },
    actions: { width: '100%', maxWidth: 320, marginTop: spacing.md, gap: spacing.sm },
});
