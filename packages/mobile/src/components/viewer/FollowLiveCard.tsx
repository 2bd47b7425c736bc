import type { GameWithShots } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLiveGamePolling } from '../../hooks/useLiveGamePolling';
import { AppButton } from '../common';
import { LiveGameCard } from '../games';

interface FollowLiveCardProps {
    displayName: string;
    game: GameWithShots;
    isEmphasized: boolean;
}

export function FollowLiveCard({ displayName, game, isEmphasized }: FollowLiveCardProps): ReactElement {
    useLiveGamePolling(game.ownerId);
    return (
        <LiveGameCard title={displayName} game={game}>
            <AppButton
                variant={isEmphasized ? 'accent' : 'primary'}
                label="Follow live"
                onPress={() => router.navigate(`/game/${game.id}/follow`)}
            />
        </LiveGameCard>
    );
}
