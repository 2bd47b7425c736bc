import { ROLLING_GAME_COUNT, type ShotTotals, type TrendPoint } from '@creasebook/shared';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SeriesLegend } from './Legends';
import { TrendChart } from './TrendChart';
import { TrendHeadline } from './TrendHeadline';
import { formatCount } from '../../formatting';
import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';
import { AppButton, Card, Icon, type IconName } from '../common';

interface TrendCardProps {
    /** At least one point. */
    points: readonly TrendPoint[];
    totals: ShotTotals;
    selectedIndex: number;
    onSelectIndex: (index: number) => void;
}

const ZOOMED_POINT_COUNT = 20;

/** Returns the first index of the page that contains `selectedIndex`. Pages are counted back from the latest game. */
function getZoomStartIndex(pointCount: number, selectedIndex: number): number {
    const pageNumber = Math.ceil((pointCount - selectedIndex) / ZOOMED_POINT_COUNT);
    return Math.max(0, pointCount - pageNumber * ZOOMED_POINT_COUNT);
}

function StepButton({
    icon,
    label,
    disabled,
    onPress,
}: {
    icon: IconName;
    label: string;
    disabled: boolean;
    onPress: () => void;
}): ReactElement {
    const { colors } = useAppTheme();
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={styles.stepButton}
        >
            <Icon name={icon} color={disabled ? colors.outlineVariant : colors.primary} size={26} />
        </TouchableRipple>
    );
}

export function TrendCard({ points, totals, selectedIndex, onSelectIndex }: TrendCardProps): ReactElement {
    const { colors } = useAppTheme();
    const [isZoomRequested, setIsZoomRequested] = useState(false);
    const canZoom = points.length > 2 * ZOOMED_POINT_COUNT;
    const isZoomed = canZoom && isZoomRequested;
    const startIndex = isZoomed ? getZoomStartIndex(points.length, selectedIndex) : 0;
    const visiblePoints = useMemo(
        () => (isZoomed ? points.slice(startIndex, startIndex + ZOOMED_POINT_COUNT) : points),
        [isZoomed, points, startIndex]
    );

    return (
        <Card style={[styles.card, points.length > 1 && styles.cardWithFooter]}>
            <TrendHeadline
                totals={totals}
                recentTotals={points.length > ROLLING_GAME_COUNT ? points.at(-1)?.rollingTotals : undefined}
            />
            <TrendChart
                points={visiblePoints}
                selectedIndex={selectedIndex - startIndex}
                onSelectIndex={(index) => onSelectIndex(startIndex + index)}
            />
            {points.length > 1 && (
                <View style={styles.footer}>
                    <StepButton
                        icon="chevron-left"
                        label="Previous game"
                        disabled={selectedIndex === 0}
                        onPress={() => onSelectIndex(selectedIndex - 1)}
                    />
                    <SeriesLegend
                        entries={[
                            { label: 'Each game', color: colors.save, shape: 'dot' },
                            { label: '5-game average', color: colors.trendAverage, shape: 'line' },
                        ]}
                    />
                    <StepButton
                        icon="chevron-right"
                        label="Next game"
                        disabled={selectedIndex === points.length - 1}
                        onPress={() => onSelectIndex(selectedIndex + 1)}
                    />
                </View>
            )}
            {canZoom && (
                <AppButton
                    compact
                    variant="text"
                    icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                    label={isZoomed ? `Show all ${formatCount(points.length, 'game')}` : 'Zoom in on this game'}
                    onPress={() => setIsZoomRequested(!isZoomed)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0 },
    cardWithFooter: { paddingBottom: spacing.xs },
    footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginHorizontal: -spacing.md },
    stepButton: {
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
});
