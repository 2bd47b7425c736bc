import { listBadgeAwards } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeCollection } from '../../components/achievements';
import { AppButton, Figure, Notice } from '../../components/common';
import { Screen } from '../../components/layout';
import { FirstDownloadProgress } from '../../components/sync';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useGoaltender } from '../../hooks/useGoaltender';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { selectBadgeStatuses } from '../../state/achievements';
import { useAppDispatch } from '../../state/hooks';
import { selectFinalGames } from '../../state/records';
import { syncNow } from '../../state/sync';
import { brandColors, spacing } from '../../styles';

function EarnedCount({ earnedCount, totalCount }: { earnedCount: number; totalCount: number }): ReactElement {
    return (
        <View accessible role="img" aria-label={`${earnedCount} of ${totalCount} badges earned`} style={styles.earnedCount}>
            <Figure size={28} color={brandColors.accent}>
                {earnedCount}
            </Figure>
            <Figure size={28} color={brandColors.onScoreboard}>
                / {totalCount}
            </Figure>
        </View>
    );
}

/** The badges of the signed-in goaltender, or of the goaltender that a viewer has opened. */
export function AchievementsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { ownerId, displayName, isViewed } = useGoaltender();
    const statuses = useFocusedSelector((state) => selectBadgeStatuses(state, ownerId));
    const finalGames = useFocusedSelector((state) => selectFinalGames(state, ownerId));
    const isDownloaded = useIsDownloaded(ownerId);

    return (
        <Screen
            title="Achievements"
            subtitle={isViewed ? displayName : undefined}
            leading={isViewed ? 'back' : 'none'}
            actions={<EarnedCount earnedCount={listBadgeAwards(statuses).length} totalCount={statuses.length} />}
            onRefresh={() => dispatch(syncNow())}
        >
            <FirstDownloadProgress ownerId={ownerId} />
            {isDownloaded && finalGames.length === 0 && (
                <Notice
                    icon="shield-star-outline"
                    title={`${statuses.length} badges to earn`}
                    message={`Every save counts toward one, starting with ${isViewed ? `${displayName}’s` : 'your'} first finished game.`}
                >
                    {!isViewed && <AppButton compact label="Log game now" onPress={() => router.navigate('/game/now')} />}
                </Notice>
            )}
            <BadgeCollection ownerId={ownerId} statuses={statuses} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    earnedCount: { flexDirection: 'row', gap: 6, marginRight: spacing.sm },
});
