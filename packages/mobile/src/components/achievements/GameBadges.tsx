import { type Badge, type GameWithShots, isShutout, listBadgeAwards, SHUTOUT_BADGE } from '@creasebook/shared';
import { union } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeArt } from './BadgeArt';
import { BadgeCelebration } from './BadgeCelebration';
import { BadgeHighlight } from './BadgeHighlight';
import { openBadge } from './openBadge';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { formatBadgeName, selectBadgeStatuses, selectIsCelebrationQueued } from '../../state/achievements';
import { useAppSelector } from '../../state/hooks';
import { spacing, useAppTheme } from '../../styles';
import { Card, ListRow } from '../common';

function formatOverline(earnedCount: number): string {
    if (earnedCount === 0) {
        return 'Every shot stopped';
    }
    return earnedCount === 1 ? 'Badge earned' : `${earnedCount} badges earned`;
}

/** The badges that `game` earned, and the card that every shutout has. Renders nothing if there is neither. */
export function GameBadges({ game }: { game: GameWithShots }): ReactElement | null {
    const { colors } = useAppTheme();
    const isFocused = useIsFocused();
    const statuses = useFocusedSelector((state) => selectBadgeStatuses(state, game.ownerId));
    const isCelebrationQueued = useAppSelector((state) => selectIsCelebrationQueued(state, game.id));

    const earnedBadges = listBadgeAwards(statuses)
        .filter((award) => award.gameId === game.id)
        .map((award) => award.badge);
    const [featuredBadge, ...otherBadges] = union(earnedBadges, isShutout(game) ? [SHUTOUT_BADGE] : []);
    if (!featuredBadge) {
        return null;
    }

    function openCard(badge: Badge): void {
        openBadge({ ownerId: game.ownerId, badgeKey: badge.key, gameId: game.id });
    }

    return (
        <Card style={[styles.card, { backgroundColor: colors.accentContainer, borderColor: colors.accentOutline }]}>
            <View style={styles.featured}>
                <BadgeHighlight
                    badge={featuredBadge}
                    overline={formatOverline(earnedBadges.length)}
                    overlineColor={colors.onAccentContainer}
                    buttonVariant="accent"
                    onShare={() => openCard(featuredBadge)}
                />
            </View>
            {otherBadges.map((badge) => (
                <View key={badge.key} style={[styles.otherBadge, { borderColor: colors.accentOutline }]}>
                    <ListRow
                        showChevron
                        title={formatBadgeName(badge)}
                        accessibilityLabel={`Share ${formatBadgeName(badge)}`}
                        leading={
                            <View style={styles.otherBadgeArt}>
                                <BadgeArt badge={badge} width={36} />
                            </View>
                        }
                        onPress={() => openCard(badge)}
                    />
                </View>
            ))}
            {isCelebrationQueued && isFocused && earnedBadges.length > 0 && (
                <BadgeCelebration gameId={game.id} featuredBadge={featuredBadge} badgeCount={earnedBadges.length} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: 'hidden' },
    featured: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    otherBadge: { borderTopWidth: 1 },
    otherBadgeArt: { width: 56, alignItems: 'center' },
});
