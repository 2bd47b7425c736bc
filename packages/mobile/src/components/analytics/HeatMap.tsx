import { calculateHeatMap, type GameWithShots, type HeatMapMetric, type RinkView } from '@creasebook/shared';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { HeatMapGrid } from './HeatMapGrid';
import { HeatLegend } from './Legends';
import { describeHeatMap, describeOmittedShots } from '../../charts';
import { spacing } from '../../styles';
import { AppButton, Card, ChoiceChip, SecondaryText, SectionHeader } from '../common';

interface HeatMapProps {
    games: readonly GameWithShots[];
    title?: string;
}

/** A card with the heat map of `games`, its goals-only and full-rink toggles, a legend and the selected cell's totals. */
export function HeatMap({ games, title }: HeatMapProps): ReactElement {
    const [metric, setMetric] = useState<HeatMapMetric>('shots');
    const [view, setView] = useState<RinkView>('defendingEnd');
    const heatMap = useMemo(() => calculateHeatMap(games, metric, view), [games, metric, view]);
    const summary = describeHeatMap(heatMap, metric);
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
                <HeatMapGrid cells={heatMap.cells} view={view} />
            </View>
            {heatMap.cells.length > 0 ? (
                <View accessible role="img" aria-label={summary} style={styles.legend}>
                    <HeatLegend />
                    <SecondaryText variant="bodySmall" style={styles.note}>
                        Tap a square for its numbers.
                    </SecondaryText>
                </View>
            ) : (
                <Text variant="titleSmall" style={styles.note}>
                    {summary}
                </Text>
            )}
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
    legend: { gap: spacing.xs },
    note: { textAlign: 'center' },
});
