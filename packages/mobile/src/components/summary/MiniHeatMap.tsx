import { calculateHeatMap, type GameWithShots } from '@creasebook/shared';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeatMapCaption, HeatMapGrid } from '../analytics';
import { Card, SectionHeader } from '../common';

/** One game's heat map of the defending end. A game with a goal has a goals-only toggle. */
export function MiniHeatMap({ game }: { game: GameWithShots }): ReactElement {
    const [isGoalsOnlySelected, setIsGoalsOnlySelected] = useState(false);
    const hasGoals = game.goalsAgainst > 0;
    const isGoalsOnly = hasGoals && isGoalsOnlySelected;
    const metric = isGoalsOnly ? 'goalsAgainst' : 'shots';
    const heatMap = calculateHeatMap([game], metric, 'defendingEnd');
    const toggleAction = { label: isGoalsOnly ? 'All shots' : 'Goals only', onPress: () => setIsGoalsOnlySelected(!isGoalsOnly) };

    return (
        <Card>
            <SectionHeader
                title={`Where the ${isGoalsOnly ? 'goals' : 'shots'} came from`}
                action={hasGoals ? toggleAction : undefined}
            />
            <View style={styles.grid}>
                <HeatMapGrid cells={heatMap.cells} view="defendingEnd" />
            </View>
            <HeatMapCaption heatMap={heatMap} metric={metric} />
        </Card>
    );
}

const styles = StyleSheet.create({
    grid: { width: '100%', maxWidth: 300, alignSelf: 'center' },
});
