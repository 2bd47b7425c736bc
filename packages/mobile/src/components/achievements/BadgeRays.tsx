import { range } from 'es-toolkit';
import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { brandColors } from '../../styles';

const RAY_COUNT = 18;
const RADIUS = 100;

function formatEdgePoint(edgeIndex: number): string {
    const angle = ((edgeIndex - 0.5) * Math.PI) / RAY_COUNT;
    return `${(RADIUS * (1 + Math.sin(angle))).toFixed(2)} ${(RADIUS * (1 - Math.cos(angle))).toFixed(2)}`;
}

const RAYS_PATH = range(RAY_COUNT)
    .map((rayIndex) => `M${RADIUS} ${RADIUS}L${formatEdgePoint(2 * rayIndex)}L${formatEdgePoint(2 * rayIndex + 1)}Z`)
    .join('');

/** A round glow with rays that fades to transparent, for a badge on the scoreboard colour. */
export function BadgeRays({ size }: { size: number }): ReactElement {
    const glowId = useId();
    const raysId = useId();
    const circle = { cx: RADIUS, cy: RADIUS, r: RADIUS };

    return (
        <Svg width={size} height={size} viewBox={`0 0 ${2 * RADIUS} ${2 * RADIUS}`} aria-hidden>
            <Defs>
                <RadialGradient id={glowId} gradientUnits="userSpaceOnUse" {...circle}>
                    <Stop offset="0.15" stopColor={brandColors.scoreboardGlow} />
                    <Stop offset="1" stopColor={brandColors.scoreboardGlow} stopOpacity={0} />
                </RadialGradient>
                <RadialGradient id={raysId} gradientUnits="userSpaceOnUse" {...circle}>
                    <Stop offset="0" stopColor={brandColors.logoCage} stopOpacity={0.32} />
                    <Stop offset="0.75" stopColor={brandColors.logoCage} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Circle {...circle} fill={`url(#${glowId})`} />
            <Path d={RAYS_PATH} fill={`url(#${raysId})`} />
        </Svg>
    );
}
