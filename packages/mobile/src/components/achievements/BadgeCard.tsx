import type { BadgeAward } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { FeaturedBadge, UNSCALED_WIDTH } from './FeaturedBadge';
import { formatLongDate } from '../../formatting';
import { formatAwardStatistic, formatBadgeName } from '../../state/achievements';
import { brandColors } from '../../styles';
import { Figure, Logo } from '../common';

export const BADGE_CARD_SIZE = { widthPx: 1080, heightPx: 1350 };

const MAX_SINGLE_LINE_NAME_LENGTH = 20;

interface BadgeCardProps {
    award: BadgeAward;
    goaltenderName: string;
    width: number;
}

/** The shareable image. It leaves the app, so it names no opponent, time or location. */
export function BadgeCard({ award, goaltenderName, width }: BadgeCardProps): ReactElement {
    const height = (width * BADGE_CARD_SIZE.heightPx) / BADGE_CARD_SIZE.widthPx;
    const scale = width / UNSCALED_WIDTH;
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
            style={[styles.card, { width, height, padding: 20 * scale }]}
        >
            <View style={styles.content}>
                <FeaturedBadge badge={award.badge} scale={scale} />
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
    );
}

const styles = StyleSheet.create({
    card: { backgroundColor: brandColors.scoreboard, overflow: 'hidden' },
    content: { flex: 1, justifyContent: 'center' },
    line: { textAlign: 'center' },
    brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
