import {
    calculateHeatMap,
    formatSavePercentage,
    type GameWithShots,
    type HeatMapCell,
    type HeatMapData,
    type HeatMapMetric,
    type RinkView,
} from '@creasebook/shared';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { HeatMapGrid } from './HeatMapGrid';
import { HeatLegend } from './Legends';
import { describeHeatMap, describeOmittedShots } from '../../charts';
import { formatCount } from '../../formatting';
import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';
import { AppButton, Card, ChoiceChip, Figure, Overline, SecondaryText, SectionHeader } from '../common';

interface HeatMapProps {
    games: readonly GameWithShots[];
    title?: string;
}

function CellDetails({ cell }: { cell: HeatMapCell }): ReactElement {
    return (
        <>
            <Text variant="titleSmall" style={styles.cellCounts}>
                {formatCount(cell.shots, 'shot')} · {formatCount(cell.goalsAgainst, 'goal')}
            </Text>
            <Overline>Save %</Overline>
            <Figure>{formatSavePercentage(cell.saves, cell.shots)}</Figure>
        </>
    );
}

/** Shown until a cell is selected. Screen readers get a summary of the map in place of the tap hint. */
function HeatMapHint({ heatMap, metric }: { heatMap: HeatMapData; metric: HeatMapMetric }): ReactElement {
    const summary = describeHeatMap(heatMap, metric);
    return (
        <View accessible role="group" aria-label={summary} style={styles.hint}>
            <SecondaryText>{heatMap.cells.length > 0 ? 'Tap a square for its numbers' : summary}</SecondaryText>
        </View>
    );
}

/** A card with the heat map of `games`, its goals-only and full-rink toggles, a legend and the selected cell's totals. */
export function HeatMap({ games, title }: HeatMapProps): ReactElement {
    const { colors } = useAppTheme();
    const [metric, setMetric] = useState<HeatMapMetric>('shots');
    const [view, setView] = useState<RinkView>('defendingEnd');
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const heatMap = useMemo(() => calculateHeatMap(games, metric, view), [games, metric, view]);
    const selectedCell = heatMap.cells.find((cell) => cell.index === selectedIndex);
    const omissionNote = describeOmittedShots(heatMap, metric);

    return (
        <Card>
            {title !== undefined && <SectionHeader title={title} />}
            <View style={styles.controls}>
                <ChoiceChip label="All shots" selected={metric === 'shots'} onPress={() => setMetric('shots')} />
                <ChoiceChip label="Goals only" selected={metric === 'goalsAgainst'} onPress={() => setMetric('goalsAgainst')} />
                <AppButton
                    compact
                    variant="text"
                    label={view === 'full' ? 'Zoom in' : 'Full rink'}
                    onPress={() => setView(view === 'full' ? 'defendingEnd' : 'full')}
                    style={styles.viewButton}
                />
            </View>
            <View style={styles.grid}>
                <HeatMapGrid
                    cells={heatMap.cells}
                    view={view}
                    selectedIndex={selectedIndex}
                    onSelectCell={(cellIndex) => setSelectedIndex(cellIndex === selectedIndex ? null : cellIndex)}
                />
            </View>
            {heatMap.cells.length > 0 && <HeatLegend />}
            <View style={[styles.details, { backgroundColor: selectedCell ? colors.primaryContainer : colors.background }]}>
                {selectedCell ? <CellDetails cell={selectedCell} /> : <HeatMapHint heatMap={heatMap} metric={metric} />}
            </View>
            {omissionNote !== null && (
                <SecondaryText variant="bodySmall" style={styles.note}>
                    {omissionNote}
                </SecondaryText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    viewButton: { marginLeft: 'auto', marginRight: -spacing.md },
    grid: { marginHorizontal: -spacing.sm },
    details: {
        minHeight: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.control,
    },
    cellCounts: { flex: 1 },
    hint: { flexShrink: 1 },
    note: { textAlign: 'center' },
});
