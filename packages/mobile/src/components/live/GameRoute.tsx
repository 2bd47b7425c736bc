import type { GameWithShots, User } from '@creasebook/shared';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { useLiveGamePolling } from '../../hooks/useLiveGamePolling';
import { useAppSelector } from '../../state/hooks';
import { selectGame, selectOwnerIdOfGame } from '../../state/records';
import { selectGoaltender } from '../../state/sharing';
import { PendingDownloadState } from '../games';
import { NotFoundScreen, Screen } from '../layout';
import { NoAccessScreen } from '../viewer';

export interface GameScreenProps {
    game: GameWithShots;
    goaltender: Pick<User, 'displayName' | 'catchingHand'>;
    isOwner: boolean;
}

interface GameRouteProps {
    content: ComponentType<GameScreenProps>;
    /** Redirects a scheduled game to its page. */
    requiresStartedGame?: boolean;
}

/** Renders `content` for the game that the route's `id` names, or the screen that explains why there is none. */
export function GameRoute({ content: Content, requiresStartedGame }: GameRouteProps): ReactElement {
    const { id: gameId } = useLocalSearchParams<{ id: string }>();
    const user = useCurrentUser();
    const cachedOwnerId = useAppSelector((state) => selectOwnerIdOfGame(state, gameId));
    // Revocation removes the game from the store, so the owner is retained to distinguish it from a deletion.
    const [ownerId, setOwnerId] = useState(cachedOwnerId ?? user.id);
    if (cachedOwnerId !== undefined && cachedOwnerId !== ownerId) {
        setOwnerId(cachedOwnerId);
    }
    const isOwner = ownerId === user.id;
    const game = useAppSelector((state) => selectGame(state, ownerId, gameId));
    const goaltender = useAppSelector((state) => selectGoaltender(state, ownerId));
    const isDownloaded = useIsDownloaded(ownerId);
    useLiveGamePolling(ownerId, !isOwner && game?.status === 'live');

    if (requiresStartedGame && game?.status === 'scheduled') {
        return <Redirect href={`/game/${game.id}`} />;
    }
    if (game && goaltender) {
        return <Content key={game.id} game={game} goaltender={goaltender} isOwner={isOwner} />;
    }
    if (!isOwner && !goaltender) {
        return <NoAccessScreen />;
    }
    if (user.role === 'goaltender' && !isDownloaded) {
        return (
            <Screen title="Game">
                <PendingDownloadState ownerId={ownerId} />
            </Screen>
        );
    }
    return <NotFoundScreen recordName="game" />;
}
