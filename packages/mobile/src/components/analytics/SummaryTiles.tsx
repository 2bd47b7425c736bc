import { formatGoalsAgainstAverage, formatRecord, formatShotsPerGame, type GamesSummary } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../formatting';
import { spacing } from '../../styles';
import { Card, Figure, Overline } from '../common';

const FIGURE_SIZE = 28;
/** A longer value, such as a career record, shrinks to fit its tile. */
const MAX_FULL_SIZE_LENGTH = 7;

export function SummaryTiles({ summary }: { summary: GamesSummary }): ReactElement {
    const tiles = [
        { label: 'Games', value: formatNumber(summary.gameCount) },
        { label: 'Saves', value: formatNumber(summary.saves) },
        { label: 'Shots/game', value: formatShotsPerGame(summary.shots, summary.gameCount) },
        { label: 'GAA', value: formatGoalsAgainstAverage(summary.goalsAgainstAverage) },
        { label: 'Shutouts', value: formatNumber(summary.shutoutCount) },
        { label: 'W-L-T-OTL', value: formatRecord(summary.record) },
    ];
    return (
        <View style={styles.tiles}>
            {tiles.map(({ label, value }) => (
                <Card key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
                    <Figure
                        size={Math.min(FIGURE_SIZE, (FIGURE_SIZE * MAX_FULL_SIZE_LENGTH) / value.length)}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {value}
                    </Figure>
                    <Overline numberOfLines={1} adjustsFontSizeToFit>
                        {label}
                    </Overline>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
        flexGrow: 1,
        flexBasis: '30%',
        minWidth: 0,
        justifyContent: 'flex-end',
        alignItems: 'center',
        gap: 0,
        paddingHorizontal: 0,
        paddingVertical: spacing.md,
    },
});
