import type { GameWithShots } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLiveGamePolling } from '../../hooks/useLiveGamePolling';
import { AppButton } from '../common';
import { LiveGameCard } from '../games';

export function FollowLiveCard({ displayName, game }: { displayName: string; game: GameWithShots }): ReactElement {
    useLiveGamePolling(game.ownerId);
    return (
        <LiveGameCard title={displayName} game={game}>
            <AppButton variant="accent" label="Follow live" onPress={() => router.navigate(`/game/${game.id}/follow`)} />
        </LiveGameCard>
    );
}
