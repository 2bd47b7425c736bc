import type { Badge, BadgeTier } from '@creasebook/shared';
import { type ReactElement, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import {
    EMBLEMS,
    SHIELD_FIELD_PATH,
    SHIELD_HIGHLIGHT_PATH,
    SHIELD_INLAY_PATH,
    SHIELD_RIM_PATH,
    SHIELD_SIZE,
    STAR_PATH,
} from './badgeShapes';
import { formatNumber } from '../../formatting';
import { FIGURE_FONT_FAMILY, medalColors, useAppTheme } from '../../styles';

interface BadgeArtProps {
    badge: Badge;
    width: number;
    isLocked?: boolean;
}

/** One star per tier, so that colour is not the only difference between tiers. */
const STAR_X_POSITIONS: Record<BadgeTier, number[]> = { bronze: [50], silver: [45, 55], gold: [40.5, 50, 59.5] };

/** A decorative drawing: the caller provides the accessible name. */
export function BadgeArt({ badge, width, isLocked = false }: BadgeArtProps): ReactElement {
    const { colors } = useAppTheme();
    const gradientId = useId();
    const metal = isLocked ? colors.lockedMedal : medalColors[badge.tier];
    const emblemColor = isLocked ? colors.outline : metal.light;

    return (
        <Svg
            width={width}
            height={(width * SHIELD_SIZE.height) / SHIELD_SIZE.width}
            viewBox={`0 0 ${SHIELD_SIZE.width} ${SHIELD_SIZE.height}`}
            aria-hidden
        >
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                    <Stop offset="0.1" stopColor={metal.light} />
                    <Stop offset="0.45" stopColor={metal.dark} />
                    <Stop offset="0.62" stopColor={metal.light} />
                    <Stop offset="0.85" stopColor={metal.dark} />
                </LinearGradient>
            </Defs>
            <Path d={SHIELD_RIM_PATH} fill={`url(#${gradientId})`} />
            <Path d={SHIELD_FIELD_PATH} fill={isLocked ? colors.surfaceVariant : colors.scoreboard} />
            {!isLocked && <Path d={SHIELD_HIGHLIGHT_PATH} fill={colors.scoreboardGlow} fillOpacity={0.3} />}
            <Path d={SHIELD_INLAY_PATH} fill="none" stroke={metal.light} strokeOpacity={0.4} strokeWidth={0.7} />
            <G transform="translate(33 25) scale(0.85)" fillRule="evenodd" strokeLinecap="round">
                {EMBLEMS[badge.family].map(({ path, strokeWidth }) => (
                    <Path
                        key={path}
                        d={path}
                        fill={strokeWidth ? 'none' : emblemColor}
                        stroke={strokeWidth ? emblemColor : 'none'}
                        strokeWidth={strokeWidth}
                    />
                ))}
            </G>
            <Text
                x={50}
                y={84}
                textAnchor="middle"
                fontFamily={FIGURE_FONT_FAMILY}
                fontSize={badge.threshold < 1000 ? 27 : 23}
                fill={isLocked ? colors.onSurfaceVariant : colors.onScoreboard}
            >
                {badge.family === 'shutout' ? 'SO' : formatNumber(badge.threshold)}
            </Text>
            {STAR_X_POSITIONS[badge.tier].map((x) => (
                <Path key={x} d={STAR_PATH} transform={`translate(${x} 93.5)`} fill={emblemColor} />
            ))}
        </Svg>
    );
}
