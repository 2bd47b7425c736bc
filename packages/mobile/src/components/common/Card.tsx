import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useAppTheme } from '../../styles';

export function Card({ style, ...props }: ViewProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View {...props} style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]} />
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
});
