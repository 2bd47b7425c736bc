import type { BadgeAward } from '@creasebook/shared';
import type { ReactElement, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BadgeSpotlight } from './BadgeSpotlight';
import { formatLongDate } from '../../formatting';
import { formatAwardStatistic, formatBadgeName } from '../../state/achievements';
import { brandColors, radius } from '../../styles';
import { Figure, Logo } from '../common';

export const BADGE_CARD_SIZE = { widthPx: 1080, heightPx: 1350 };

const HEIGHT_PER_WIDTH = BADGE_CARD_SIZE.heightPx / BADGE_CARD_SIZE.widthPx;
/** The width that the sizes in this file are written for. */
const LAYOUT_WIDTH = 360;
const MAX_SINGLE_LINE_NAME_LENGTH = 20;

interface BadgeCardProps {
    award: BadgeAward;
    goaltenderName: string;
    displayWidth: number;
    /** Receives the full-size view with square corners, for capture. */
    captureRef: Ref<View>;
}

/**
 * The shareable image. It names no opponent, time or place, because it leaves the app. It is laid out at the image's size
 * in physical pixels and scaled to `displayWidth`, so that the capture is sharp on a small or low-density screen.
 */
export function BadgeCard({ award, goaltenderName, displayWidth, captureRef }: BadgeCardProps): ReactElement {
    const width = BADGE_CARD_SIZE.widthPx / PixelRatio.get();
    const scale = width / LAYOUT_WIDTH;
    const nameSize = goaltenderName.length > MAX_SINGLE_LINE_NAME_LENGTH ? 17 : 25;
    const lines = [
        { text: goaltenderName, size: nameSize, variant: 'titleLarge', color: brandColors.onScoreboard },
        { text: formatAwardStatistic(award), size: 16, variant: 'bodyLarge', color: brandColors.onScoreboard },
        { text: formatLongDate(award.earnedAt), size: 14, variant: 'bodyMedium', color: brandColors.onScoreboardVariant },
    ] as const;

    return (
        <View
            accessible
            role="img"
            aria-label={`Badge card: ${[formatBadgeName(award.badge), ...lines.map((line) => line.text)].join('. ')}`}
            style={[styles.frame, { width: displayWidth, height: displayWidth * HEIGHT_PER_WIDTH }]}
        >
            <View style={{ transform: [{ scale: displayWidth / width }] }}>
                {/* Android removes a collapsable view from the native tree, and then cannot capture it. */}
                <View
                    ref={captureRef}
                    collapsable={false}
                    style={[styles.card, { width, height: width * HEIGHT_PER_WIDTH, padding: 20 * scale }]}
                >
                    <View style={styles.content}>
                        <BadgeSpotlight badge={award.badge} scale={scale} />
                        {lines.map(({ text, size, variant, color }) => (
                            <Text
                                key={variant}
                                variant={variant}
                                numberOfLines={2}
                                allowFontScaling={false}
                                style={[styles.line, { color, fontSize: size * scale, lineHeight: 1.4 * size * scale }]}
                            >
                                {text}
                            </Text>
                        ))}
                    </View>
                    <View style={[styles.brand, { gap: 4 * scale }]}>
                        <Logo size={24 * scale} />
                        <Figure size={20 * scale} color={brandColors.onScoreboard} allowFontScaling={false}>
                            Creasebook
                        </Figure>
                    </View>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sheet, overflow: 'hidden' },
    card: { backgroundColor: brandColors.scoreboard, overflow: 'hidden' },
    content: { flex: 1, justifyContent: 'center' },
    line: { textAlign: 'center' },
    brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
