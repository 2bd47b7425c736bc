import { formatGoalsAgainstAverage, formatRecord, formatShotsPerGame, type GamesSummary } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../formatting';
import { spacing } from '../../styles';
import { Card, Figure, Overline } from '../common';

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
                    <Figure size={28}>{value}</Figure>
                    <Overline>{label}</Overline>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
        flexGrow: 1,
        minWidth: '30%',
        alignItems: 'center',
        gap: 0,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
    },
});
