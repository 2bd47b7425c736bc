import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { brandColors, medalColors } from '../../styles';

const COLORS = [brandColors.accent, brandColors.onScoreboard, brandColors.logoCage, medalColors.gold.light];
const PARTICLE_COUNT = 44;
const FALL_DISTANCE = 140;
/** Successive multiples of this angle spread evenly around a circle without forming a visible pattern. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PARTICLES = range(PARTICLE_COUNT).map((index) => {
    const distance = 110 + (190 * index) / PARTICLE_COUNT;
    return {
        index,
        x: distance * Math.cos(index * GOLDEN_ANGLE),
        y: distance * Math.sin(index * GOLDEN_ANGLE) - FALL_DISTANCE / 2,
        rotation: `${(index % 2 === 0 ? 1 : -1) * (360 + 17 * index)}deg`,
        color: COLORS[index % COLORS.length],
    };
});

/** Bursts from the centre of its parent and falls as `progress` goes from 0 to 1. */
export function Confetti({ progress }: { progress: Animated.Value }): ReactElement {
    const inputRange = [0, 0.1, 0.25, 1];
    return (
        <>
            {PARTICLES.map(({ index, x, y, rotation, color }) => {
                const transform = [
                    { translateX: progress.interpolate({ inputRange, outputRange: [0, 0.7 * x, x, 1.1 * x] }) },
                    { translateY: progress.interpolate({ inputRange, outputRange: [0, 0.7 * y, y, y + FALL_DISTANCE] }) },
                    { rotate: progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', rotation] }) },
                ];
                return <Animated.View key={index} style={[styles.particle, { backgroundColor: color, transform }]} />;
            })}
        </>
    );
}

const styles = StyleSheet.create({
    particle: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
