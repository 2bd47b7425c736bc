import { formatSavePercentage, type TrendPoint } from '@creasebook/shared';
import { minBy } from 'es-toolkit';
import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { calculateTrendLayout, type TrendLayout } from '../../charts';
import { formatCount } from '../../formatting';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing, useAppTheme } from '../../styles';

interface TrendChartProps {
    points: readonly TrendPoint[];
    selectedIndex: number;
    onSelectIndex: (index: number) => void;
}

const PHONE_HEIGHT = 208;
const TABLET_HEIGHT = 340;
/** The screen padding, card padding and card border on both sides. */
const PHONE_HORIZONTAL_INSET = 4 * spacing.lg + 2;

function describeTrend(points: readonly TrendPoint[]): string {
    const [firstAverage, lastAverage] = [points[0], points.at(-1)].map(
        (point) => point && formatSavePercentage(point.rollingTotals.saves, point.rollingTotals.shots)
    );
    const subject = `Save percentage in ${formatCount(points.length, 'game')}`;
    return points.length === 1
        ? `${subject}: ${lastAverage}.`
        : `${subject}. The 5-game average went from ${firstAverage} to ${lastAverage}.`;
}

const TrendSeries = memo(function TrendSeries({ layout }: { layout: TrendLayout }): ReactElement {
    const { colors, fonts } = useAppTheme();
    const { plot, style } = layout;
    const labelProps = { fill: colors.onSurfaceVariant, fontSize: 11, fontFamily: fonts.bodySmall.fontFamily };
    return (
        <>
            <Path d={layout.gridPath} stroke={colors.outlineVariant} />
            {layout.valueTicks.map(({ position, label }) => (
                <Text key={label} {...labelProps} x={plot.left - 6} y={position + 4} textAnchor="end">
                    {label}
                </Text>
            ))}
            {layout.dateTicks.map(({ position, label }) => (
                <Text key={label} {...labelProps} x={position} y={plot.bottom + 20} textAnchor="middle">
                    {label}
                </Text>
            ))}
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path d={layout.gameLinePath} stroke={colors.save} strokeOpacity={0.5} strokeWidth={1.25} />
                <Path
                    d={layout.markersPath}
                    stroke={colors.save}
                    strokeOpacity={style.markerOpacity}
                    strokeWidth={style.markerDiameter}
                />
                <Path d={layout.averagePath} stroke={colors.trendAverage} strokeWidth={style.averageWidth} />
            </G>
        </>
    );
});

/** Save percentage per game, with the rolling average. A tap selects the game that is horizontally nearest. */
export function TrendChart({ points, selectedIndex, onSelectIndex }: TrendChartProps): ReactElement {
    const { colors } = useAppTheme();
    const isTablet = useIsTablet();
    const windowWidth = useWindowDimensions().width;
    const height = isTablet ? TABLET_HEIGHT : PHONE_HEIGHT;
    // onLayout reports a frame late. Starting from the expected width puts the chart in a phone's first frame.
    const [width, setWidth] = useState(isTablet ? 0 : windowWidth - PHONE_HORIZONTAL_INSET);
    const touchX = useRef(0);
    const layout = useMemo(() => (width > 0 ? calculateTrendLayout(points, { width, height }) : null), [points, width, height]);
    const markers = layout?.markers ?? [];
    const selectedMarker = markers[selectedIndex];

    function selectNearestPoint(): void {
        const nearestMarker = minBy(markers, (marker) => Math.abs(marker.x - touchX.current));
        if (nearestMarker) {
            onSelectIndex(markers.indexOf(nearestMarker));
        }
    }

    return (
        <View
            accessible
            role="img"
            aria-label={describeTrend(points)}
            style={{ height }}
            // A hidden tab can report a width of 0.
            onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
        >
            {layout && (
                <Svg width={width} height={height}>
                    <TrendSeries layout={layout} />
                    {selectedMarker && (
                        <>
                            <Circle cx={selectedMarker.x} cy={selectedMarker.y} r={11} fill={colors.save} fillOpacity={0.2} />
                            <Circle
                                cx={selectedMarker.x}
                                cy={selectedMarker.y}
                                r={6}
                                fill={colors.save}
                                stroke={colors.surface}
                                strokeWidth={2}
                            />
                        </>
                    )}
                </Svg>
            )}
            {/* Only a childless view's onPressIn reports locationX relative to that view on both platforms. */}
            <Pressable
                accessible={false}
                focusable={false}
                testID="trend-touch-area"
                onPressIn={(event) => (touchX.current = event.nativeEvent.locationX)}
                onPress={selectNearestPoint}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}
