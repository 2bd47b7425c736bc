import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../styles';
import { Avatar, type IconName, SecondaryText } from '../common';

interface ExplanationProps {
    icon: IconName;
    title: string;
    message: string;
}

/** A heading with an icon, and its text. It is compact, so that a form below it stays above the keyboard. */
export function Explanation({ icon, title, message }: ExplanationProps): ReactElement {
    return (
        <View style={styles.container}>
            <View style={styles.titleRow}>
                <Avatar icon={icon} />
                <Text variant="titleLarge" role="heading" style={styles.title}>
                    {title}
                </Text>
            </View>
            <SecondaryText variant="bodyLarge">{message}</SecondaryText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.md, marginBottom: spacing.xs },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
});
