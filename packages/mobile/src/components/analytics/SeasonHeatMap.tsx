import { calculateHeatMap, type GameWithShots } from '@creasebook/shared';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { HeatMapDrawing } from './HeatMapDrawing';
import { describeHeatMap, describeOmittedShots } from '../../charts';
import { spacing } from '../../styles';
import { SecondaryText } from '../common';

/** A half-width heat map of all shots, without counts or controls. */
export function SeasonHeatMap({ seasonName, games }: { seasonName: string; games: readonly GameWithShots[] }): ReactElement {
    const heatMap = useMemo(() => calculateHeatMap(games, 'shots', 'defendingEnd'), [games]);
    const omissionNote = describeOmittedShots(heatMap, 'shots');
    return (
        <View style={styles.column}>
            <View accessible role="img" aria-label={`${seasonName}: ${describeHeatMap(heatMap, 'shots')}`}>
                <HeatMapDrawing cells={heatMap.cells} view="defendingEnd" showCounts={false} />
            </View>
            <Text variant="labelLarge" style={styles.caption}>
                {seasonName}
            </Text>
            {omissionNote !== null && (
                <SecondaryText variant="bodySmall" style={styles.caption}>
                    {omissionNote}
                </SecondaryText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, gap: spacing.xs },
    caption: { textAlign: 'center' },
});
