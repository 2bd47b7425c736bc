import type { HeatMapData, HeatMapMetric } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { HeatLegend } from './Legends';
import { describeHeatMap, describeOmittedShots } from '../../charts';
import { spacing } from '../../styles';
import { SecondaryText } from '../common';

/** The legend, or the reason that `heatMap` is empty, then the count of omitted shots. */
export function HeatMapCaption({ heatMap, metric }: { heatMap: HeatMapData; metric: HeatMapMetric }): ReactElement {
    const summary = describeHeatMap(heatMap, metric);
    const omissionNote = describeOmittedShots(heatMap, metric);

    return (
        <>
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
        </>
    );
}

const styles = StyleSheet.create({
    legend: { gap: spacing.xs },
    note: { textAlign: 'center' },
});
