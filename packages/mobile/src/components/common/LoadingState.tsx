import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SecondaryText } from './Typography';
import { spacing, useAppTheme } from '../../styles';

export function LoadingState({ message }: { message: string }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.container}>
            <ActivityIndicator size="large" color={colors.primary} aria-hidden />
            <SecondaryText variant="bodyLarge" accessibilityLiveRegion="polite" style={styles.message}>
                {message}
            </SecondaryText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
    message: { textAlign: 'center' },
});
