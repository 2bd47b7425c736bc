import { calculatePeriodTotals, type GameWithShots } from '@creasebook/shared';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeTotals, TOTALS_COLUMNS } from '../../charts';
import { PERIOD_LABELS } from '../../formatting';
import { spacing, useAppTheme } from '../../styles';
import { Card, Figure, Overline } from '../common';

/** A card with the shots, saves, goals against and save percentage of each period of `games`. */
export function PeriodTable({ games }: { games: readonly GameWithShots[] }): ReactElement {
    const { colors } = useAppTheme();
    const periodTotals = useMemo(() => calculatePeriodTotals(games), [games]);

    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.row}>
                <Overline numberOfLines={1} adjustsFontSizeToFit style={styles.periodCell}>
                    Period
                </Overline>
                {TOTALS_COLUMNS.map(({ label, relativeWidth }) => (
                    <Overline
                        key={label}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={[styles.valueCell, { flex: relativeWidth }]}
                    >
                        {label}
                    </Overline>
                ))}
            </View>
            {periodTotals.map((totals) => (
                <View
                    key={totals.key}
                    accessible
                    role="group"
                    aria-label={`${PERIOD_LABELS[totals.key]}: ${describeTotals(totals)}`}
                    style={[styles.row, styles.bodyRow, { borderColor: colors.outlineVariant }]}
                >
                    <Figure size={20} style={styles.periodCell}>
                        {PERIOD_LABELS[totals.key]}
                    </Figure>
                    {TOTALS_COLUMNS.map(({ label, relativeWidth, formatValue }) => (
                        <Figure
                            key={label}
                            size={20}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            style={[styles.valueCell, { flex: relativeWidth }]}
                        >
                            {formatValue(totals)}
                        </Figure>
                    ))}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: spacing.sm },
    bodyRow: { borderTopWidth: 1 },
    periodCell: { flex: 1 },
    valueCell: { textAlign: 'right' },
});
