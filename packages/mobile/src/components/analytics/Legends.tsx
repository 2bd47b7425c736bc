import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useAppTheme } from '../../styles';
import { SecondaryText } from '../common';

interface LegendEntry {
    label: string;
    color: string;
    shape: 'dot' | 'line' | 'square';
}

export function SeriesLegend({ entries }: { entries: LegendEntry[] }): ReactElement {
    return (
        <View aria-hidden style={[styles.legend, styles.seriesLegend]}>
            {entries.map(({ label, color, shape }) => (
                <View key={label} style={styles.entry}>
                    <View style={[styles[shape], { backgroundColor: color }]} />
                    <SecondaryText variant="bodySmall">{label}</SecondaryText>
                </View>
            ))}
        </View>
    );
}

export function HeatLegend(): ReactElement {
    const { heatScale } = useAppTheme().colors;
    return (
        <View aria-hidden style={styles.legend}>
            <SecondaryText variant="bodySmall">Fewer</SecondaryText>
            <View style={styles.scale}>
                {heatScale.map(({ fill }) => (
                    <View key={fill} style={[styles.scaleStep, { backgroundColor: fill }]} />
                ))}
            </View>
            <SecondaryText variant="bodySmall">More</SecondaryText>
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: spacing.sm },
    seriesLegend: { flexShrink: 1, columnGap: spacing.md },
    entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    dot: { width: 9, height: 9, borderRadius: radius.pill },
    line: { width: 14, height: 3, borderRadius: radius.pill },
    square: { width: 10, height: 10, borderRadius: 3 },
    scale: { flexDirection: 'row', gap: 2 },
    scaleStep: { width: 20, height: 8, borderRadius: 3 },
});
