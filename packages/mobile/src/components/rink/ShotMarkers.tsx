import { convertLocationToFeet, hasLocation, type Outcome, type Point, type ShotEvent } from '@creasebook/shared';
import { partition } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '../../styles';

const DEFAULT_RADIUS_FEET = 1.4;
const GOAL_RADIUS_RATIO = 1.45;

interface ShotMarkerProps extends Point {
    outcome: Outcome;
    /** The radius of a save, in the drawing's units. A goal is larger. */
    radius: number;
    testID?: string;
}

/** A save is a dot and a goal is a crossed disc, so that colour is not the only difference. */
export const ShotMarker = memo(function ShotMarker({ x, y, outcome, radius, testID }: ShotMarkerProps): ReactElement {
    const { colors } = useAppTheme();
    const discProps = { testID, cx: x, cy: y, fill: colors[outcome], stroke: colors.ice, strokeWidth: radius / 5 };
    if (outcome === 'save') {
        return <Circle {...discProps} r={radius} />;
    }
    const crossSize = radius * 1.15;
    const crossPath = `M${x - crossSize / 2} ${y - crossSize / 2}l${crossSize} ${crossSize}m0 ${-crossSize}l${-crossSize} ${crossSize}`;
    return (
        <G>
            <Circle {...discProps} r={radius * GOAL_RADIUS_RATIO} />
            <Path d={crossPath} stroke={colors.onOutcome} strokeWidth={radius / 3} strokeLinecap="round" />
        </G>
    );
});

interface ShotMarkersProps {
    shots: readonly Pick<ShotEvent, 'id' | 'x' | 'y' | 'outcome'>[];
    radiusFeet?: number;
}

/** A child of RinkDrawing. Goals are drawn above saves, and shots with no location are skipped. */
export function ShotMarkers({ shots, radiusFeet = DEFAULT_RADIUS_FEET }: ShotMarkersProps): ReactElement {
    const [saves, goals] = partition(shots.filter(hasLocation), (shot) => shot.outcome === 'save');
    return (
        <>
            {[...saves, ...goals].map((shot) => (
                <ShotMarker
                    key={shot.id}
                    {...convertLocationToFeet(shot)}
                    outcome={shot.outcome}
                    radius={radiusFeet}
                    testID={`${shot.outcome}-marker`}
                />
            ))}
        </>
    );
}
