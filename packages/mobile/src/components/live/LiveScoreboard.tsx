import { type GameWithShots, getPeriodShots, getSelectablePeriods, type Period } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, PERIOD_LABELS } from '../../formatting';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../styles';
import { type Option, SegmentedControl } from '../common';
import { GameFigures } from '../games';

interface LiveScoreboardProps {
    game: GameWithShots;
    period: Period;
    onSelectPeriod: (period: Period) => void;
}

function createPeriodOption(game: GameWithShots, period: Period): Option<Period> {
    const shotCount = getPeriodShots(game, period).length;
    return {
        value: period,
        label: shotCount > 0 ? `${PERIOD_LABELS[period]} · ${shotCount}` : PERIOD_LABELS[period],
        accessibilityLabel: `${PERIOD_LABELS[period]}, ${formatCount(shotCount, 'shot')}`,
    };
}

/** The running totals and the period selector. */
export function LiveScoreboard({ game, period, onSelectPeriod }: LiveScoreboardProps): ReactElement {
    const isTablet = useIsTablet();
    const isShortWindow = useIsShortWindow();
    const options = getSelectablePeriods(game.periodCount).map((value) => createPeriodOption(game, value));

    return (
        <View style={isTablet ? styles.row : styles.column}>
            <View style={isTablet && styles.tabletColumn}>
                <GameFigures totals={game} size={isShortWindow ? 26 : 38} />
            </View>
            <View style={isTablet && styles.tabletColumn}>
                <SegmentedControl tone="scoreboard" label="Period" options={options} value={period} onChange={onSelectPeriod} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: spacing.sm, marginTop: -spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
    tabletColumn: { flex: 1 },
});
