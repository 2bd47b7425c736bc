import { convertLocationToFeet, type Period, RINK, RINK_VIEW_BOXES, type RinkLocation, type ShotEvent } from '@creasebook/shared';
import { clamp, partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import type { RinkLayout } from './calculateRinkLayout';
import { useAppTheme } from '../../styles';
import { RinkDrawing, ShotMarkers } from '../rink';

export interface GameRinkContent {
    shots: readonly ShotEvent[];
    /** The markers of every other period are faded. */
    period: Period;
    highlightedLocation: RinkLocation | null;
}

/** The far half ends at the edge of the centre line, which is one foot wide. */
const FAR_HALF_BOUNDS = { ...RINK_VIEW_BOXES.full, height: RINK.centerY - RINK_VIEW_BOXES.full.y - 0.5 };
const MARKER_RADIUS = { feet: 1.6, minPoints: 3.5, maxPoints: 7 };

export function GameRinkDrawing({
    layout,
    shots,
    period,
    highlightedLocation,
}: GameRinkContent & { layout: RinkLayout }): ReactElement {
    const { colors } = useAppTheme();
    const { viewBox, pointsPerFoot } = layout;
    const radiusFeet = clamp(MARKER_RADIUS.feet, MARKER_RADIUS.minPoints / pointsPerFoot, MARKER_RADIUS.maxPoints / pointsPerFoot);
    const [periodShots, otherShots] = partition(shots, (shot) => shot.period === period);
    const highlight = highlightedLocation && convertLocationToFeet(highlightedLocation);

    return (
        <RinkDrawing view={viewBox}>
            <Rect {...FAR_HALF_BOUNDS} fill={colors.background} opacity={0.6} />
            <G testID="faded-markers" fillOpacity={0.35} strokeOpacity={0.8}>
                <ShotMarkers shots={otherShots} radiusFeet={radiusFeet} />
            </G>
            <ShotMarkers shots={periodShots} radiusFeet={radiusFeet} />
            {highlight && (
                <G fill={colors.accent}>
                    <Circle cx={highlight.x} cy={highlight.y} r={radiusFeet * 3} fillOpacity={0.3} />
                    <Circle cx={highlight.x} cy={highlight.y} r={radiusFeet * 1.25} />
                </G>
            )}
        </RinkDrawing>
    );
}
