import type { GameWithShots } from '@creasebook/shared';
import { useMemo } from 'react';

/** Returns the `games` of one season as a stable array, or all of them when `seasonId` is undefined. */
export function useFilteredGames(games: readonly GameWithShots[], seasonId: string | undefined): readonly GameWithShots[] {
    return useMemo(() => (seasonId === undefined ? games : games.filter((game) => game.seasonId === seasonId)), [games, seasonId]);
}
