import { calculateSaveThousandths, formatSavePercentage, type ShotTotals } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeTotals, formatSaveCount } from '../../charts';
import { spacing, useAppTheme } from '../../styles';
import { Figure, Icon, Overline } from '../common';

interface TrendHeadlineProps {
    totals: ShotTotals;
    /** The totals of the last five games. Omit them when those are all the games. */
    recentTotals?: ShotTotals;
}

function RecentSavePercentage({ totals, recentTotals }: Required<TrendHeadlineProps>): ReactElement {
    const { colors } = useAppTheme();
    const isImproving =
        (calculateSaveThousandths(recentTotals.saves, recentTotals.shots) ?? 0) >
        (calculateSaveThousandths(totals.saves, totals.shots) ?? 0);
    return (
        <View accessible role="group" aria-label={`Last 5 games: ${describeTotals(recentTotals)}`} style={styles.recentColumn}>
            <Overline>Last 5 games</Overline>
            <View style={styles.recentValue}>
                {isImproving && <Icon name="arrow-up" color={colors.win} size={20} />}
                <Figure size={30} color={isImproving ? colors.win : colors.onSurface}>
                    {formatSavePercentage(recentTotals.saves, recentTotals.shots)}
                </Figure>
            </View>
        </View>
    );
}

export function TrendHeadline({ totals, recentTotals }: TrendHeadlineProps): ReactElement {
    return (
        <View style={styles.headline}>
            <View accessible role="group" aria-label={`Overall: ${describeTotals(totals)}`} style={styles.overall}>
                <Overline>Save % · {formatSaveCount(totals)}</Overline>
                <Figure size={48}>{formatSavePercentage(totals.saves, totals.shots)}</Figure>
            </View>
            {recentTotals && <RecentSavePercentage totals={totals} recentTotals={recentTotals} />}
        </View>
    );
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    overall: { flex: 1 },
    recentColumn: { alignItems: 'flex-end', paddingBottom: spacing.xs },
    recentValue: { flexDirection: 'row', alignItems: 'center' },
});
