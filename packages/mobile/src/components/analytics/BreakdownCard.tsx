import { formatSavePercentage, type KeyedTotals } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { describeTotals, formatSaveCount } from '../../charts';
import { MIN_TOUCH_TARGET, spacing, useAppTheme } from '../../styles';
import { Card, Figure, SecondaryText, SectionHeader } from '../common';

interface BreakdownCardProps<Key extends string> {
    title: string;
    rows: readonly KeyedTotals<Key>[];
    labels: Record<Key, string>;
    note: string | null;
}

/** A card with the save count and save percentage of each row. */
export function BreakdownCard<Key extends string>({ title, rows, labels, note }: BreakdownCardProps<Key>): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Card style={styles.card}>
            <SectionHeader title={title} />
            {rows.map((row, index) => (
                <View
                    key={row.key}
                    accessible
                    role="group"
                    aria-label={`${labels[row.key]}: ${describeTotals(row)}`}
                    style={[styles.row, index > 0 && styles.dividedRow, { borderColor: colors.outlineVariant }]}
                >
                    <Text variant="titleSmall" style={styles.label}>
                        {labels[row.key]}
                    </Text>
                    <SecondaryText>{formatSaveCount(row)}</SecondaryText>
                    <Figure size={24} style={styles.percentage}>
                        {formatSavePercentage(row.saves, row.shots)}
                    </Figure>
                </View>
            ))}
            {note !== null && (
                <SecondaryText variant="bodySmall" style={styles.note}>
                    {note}
                </SecondaryText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: spacing.md, paddingBottom: spacing.xs },
    row: {
        minHeight: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        paddingVertical: spacing.sm,
    },
    dividedRow: { borderTopWidth: 1 },
    label: { flexGrow: 1 },
    percentage: { minWidth: 52, textAlign: 'right' },
    note: { paddingBottom: spacing.sm },
});
