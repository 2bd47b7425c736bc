import type { Badge, BadgeTier } from '@creasebook/shared';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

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
import { medalColors, useAppTheme } from '../../styles';
import { Figure } from '../common';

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
    const scale = width / SHIELD_SIZE.width;
    const tierColors = isLocked ? colors.lockedMedal : medalColors[badge.tier];
    const emblemColor = isLocked ? colors.outline : tierColors.light;

    return (
        <View aria-hidden style={{ width }}>
            <Svg width={width} height={SHIELD_SIZE.height * scale} viewBox={`0 0 ${SHIELD_SIZE.width} ${SHIELD_SIZE.height}`}>
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                        <Stop offset="0.1" stopColor={tierColors.light} />
                        <Stop offset="0.45" stopColor={tierColors.dark} />
                        <Stop offset="0.62" stopColor={tierColors.light} />
                        <Stop offset="0.85" stopColor={tierColors.dark} />
                    </LinearGradient>
                </Defs>
                <Path d={SHIELD_RIM_PATH} fill={`url(#${gradientId})`} />
                <Path d={SHIELD_FIELD_PATH} fill={isLocked ? colors.surfaceVariant : colors.scoreboard} />
                {!isLocked && <Path d={SHIELD_HIGHLIGHT_PATH} fill={colors.scoreboardGlow} fillOpacity={0.3} />}
                <Path d={SHIELD_INLAY_PATH} fill="none" stroke={tierColors.light} strokeOpacity={0.4} strokeWidth={0.7} />
                <G transform="translate(32 24) scale(0.9)" fillRule="evenodd" strokeLinecap="round">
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
                {STAR_X_POSITIONS[badge.tier].map((x) => (
                    <Path key={x} d={STAR_PATH} transform={`translate(${x} 93.5)`} fill={emblemColor} />
                ))}
            </Svg>
            <View style={[styles.label, { top: 58 * scale, height: 34 * scale }]}>
                <Figure
                    size={(badge.threshold < 1000 ? 27 : 23) * scale}
                    color={isLocked ? colors.onSurfaceVariant : colors.onScoreboard}
                    allowFontScaling={false}
                >
                    {badge.family === 'shutout' ? 'SO' : formatNumber(badge.threshold)}
                </Figure>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
