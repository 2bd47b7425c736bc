import type { RinkLocation } from '@creasebook/shared';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import type { RinkLayout } from './calculateRinkLayout';
import { calculateSlideDistance } from './calculateSlideDistance';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useReducedMotion } from '../../hooks/useReducedMotion';

interface SlidingRinkFrameProps extends PropsWithChildren {
    layout: RinkLayout;
    /** The location to keep within the top `visibleHeight` points of the container. */
    visibleLocation: RinkLocation | null;
    visibleHeight: number;
}

const SLIDE_DURATION_MS = 120;

/** Positions its children at `layout.frame`, and slides them up to show `visibleLocation`. */
export function SlidingRinkFrame({ layout, visibleLocation, visibleHeight, children }: SlidingRinkFrameProps): ReactElement {
    const isReducedMotion = useReducedMotion();
    const [translateY] = useState(() => new Animated.Value(0));
    const slideDistance = visibleLocation ? calculateSlideDistance(layout, visibleLocation, visibleHeight) : 0;
    const { x: left, y: top, width } = layout.frame;

    useEffect(() => {
        // The rink returns with no animation, so that it is stationary for a rebound.
        if (isReducedMotion || slideDistance === 0) {
            translateY.setValue(-slideDistance);
        } else {
            Animated.timing(translateY, { toValue: -slideDistance, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start();
        }
    }, [isReducedMotion, slideDistance, translateY]);

    return (
        <Animated.View style={[styles.frame, { left, top, width, transform: [{ translateY }] }]}>
            {children}
            {slideDistance > 0 && <DoubleTapGuard />}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute' },
});
