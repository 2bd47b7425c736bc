import { calculateHeatMap, type GameWithShots, type HeatMapMetric, type RinkView } from '@creasebook/shared';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeatMapCaption } from './HeatMapCaption';
import { HeatMapGrid } from './HeatMapGrid';
import { spacing } from '../../styles';
import { AppButton, Card, ChoiceChip } from '../common';

/** A card with the heat map of `games`, its goals-only and full-rink toggles, a legend and the selected cell's totals. */
export function HeatMap({ games }: { games: readonly GameWithShots[] }): ReactElement {
    const [metric, setMetric] = useState<HeatMapMetric>('shots');
    const [view, setView] = useState<RinkView>('defendingEnd');
    const heatMap = useMemo(() => calculateHeatMap(games, metric, view), [games, metric, view]);

    return (
        <Card>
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
            <HeatMapCaption heatMap={heatMap} metric={metric} />
        </Card>
    );
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    viewButton: { marginLeft: 'auto', marginRight: -spacing.md },
    grid: { marginHorizontal: -spacing.sm },
});
