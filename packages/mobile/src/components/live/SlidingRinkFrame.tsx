import { convertLocationToFeet, type RinkLocation } from '@creasebook/shared';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import type { RinkLayout } from './calculateRinkLayout';
import { useReducedMotion } from '../../hooks/useReducedMotion';

interface SlidingRinkFrameProps extends PropsWithChildren {
    layout: RinkLayout;
    /** The location to keep within the top `visibleHeight` points of the container. */
    visibleLocation: RinkLocation | null;
    visibleHeight: number;
}

const LOCATION_CLEARANCE = 56;
const SLIDE_DURATION_MS = 120;

function calculateSlideDistance(
    { frame, viewBox, pointsPerFoot }: RinkLayout,
    location: RinkLocation,
    visibleHeight: number
): number {
    const locationY = frame.y + (convertLocationToFeet(location).y - viewBox.y) * pointsPerFoot;
    return Math.max(0, locationY + LOCATION_CLEARANCE - visibleHeight);
}

/** Positions its children at `layout.frame`, and slides them up only as far as `visibleLocation` requires. */
export function SlidingRinkFrame({ layout, visibleLocation, visibleHeight, children }: SlidingRinkFrameProps): ReactElement {
    const isReducedMotion = useReducedMotion();
    const [translateY] = useState(() => new Animated.Value(0));
    const slideDistance = visibleLocation ? calculateSlideDistance(layout, visibleLocation, visibleHeight) : 0;
    const { x: left, y: top, width } = layout.frame;

    useEffect(() => {
        // The rink returns with no animation, so that it is stationary for a rebound.
        const duration = isReducedMotion || slideDistance === 0 ? 0 : SLIDE_DURATION_MS;
        Animated.timing(translateY, { toValue: -slideDistance, duration, useNativeDriver: true }).start();
    }, [isReducedMotion, slideDistance, translateY]);

    return <Animated.View style={[styles.frame, { left, top, width, transform: [{ translateY }] }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
    frame: { position: 'absolute' },
});
