import { createBadgeAward, isShutout, SHUTOUT_BADGE } from '@creasebook/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LockedBadgeScreen } from './LockedBadgeScreen';
import { ShareBadgeScreen } from './ShareBadgeScreen';
import { NotFoundScreen } from '../../components/layout';
import { NoAccessScreen } from '../../components/viewer';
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

    if (goaltenderName === undefined) {
        return <NoAccessScreen />;
    }
    if (!status) {
        return <NotFoundScreen recordName="badge" />;
    }
    const isShutoutCard = status.badge === SHUTOUT_BADGE && game !== undefined && isShutout(game);
    const award = isShutoutCard ? createBadgeAward(SHUTOUT_BADGE, game) : status.award;
    return award ? (
        <ShareBadgeScreen award={award} goaltenderName={goaltenderName} />
    ) : (
        <LockedBadgeScreen ownerId={ownerId} status={status} />
    );
}
