import { createBadgeAward, isShutout, SHUTOUT_BADGE } from '@creasebook/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LockedBadgeScreen } from './LockedBadgeScreen';
import { ShareBadgeScreen } from './ShareBadgeScreen';
import { PendingDownloadState } from '../../components/games';
import { NotFoundScreen, Screen } from '../../components/layout';
import { NoAccessScreen } from '../../components/viewer';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { selectBadgeStatuses } from '../../state/achievements';
import { useAppSelector } from '../../state/hooks';
import { selectGame } from '../../state/records';
import { selectGoaltender } from '../../state/sharing';

/** An earned badge's card, or a locked badge's progress. */
export function BadgeScreen(): ReactElement {
    const { ownerId, badgeKey, gameId } = useLocalSearchParams<{ ownerId: string; badgeKey: string; gameId?: string }>();
    const goaltenderName = useAppSelector((state) => selectGoaltender(state, ownerId)?.displayName);
    const status = useAppSelector((state) => selectBadgeStatuses(state, ownerId).find(({ badge }) => badge.key === badgeKey));
    const game = useAppSelector((state) => (gameId ? selectGame(state, ownerId, gameId) : undefined));
    const isDownloaded = useIsDownloaded(ownerId);

    if (goaltenderName === undefined) {
        return <NoAccessScreen />;
    }
    if (!status) {
        return <NotFoundScreen recordName="badge" />;
    }
    const isShutoutCard = status.badge === SHUTOUT_BADGE && game !== undefined && isShutout(game);
    const award = isShutoutCard ? createBadgeAward(SHUTOUT_BADGE, game) : status.award;
    if (award) {
        return <ShareBadgeScreen award={award} goaltenderName={goaltenderName} />;
    }
    if (!isDownloaded) {
        return (
            <Screen title="Badge" leading="close">
                <PendingDownloadState ownerId={ownerId} />
            </Screen>
        );
    }
    return <LockedBadgeScreen status={status} />;
}
