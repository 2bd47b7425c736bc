import type { GameWithShots, Season } from '@creasebook/shared';
import { useMemo } from 'react';

import { useFocusedSelector } from './useFocusedSelector';
import { selectGames } from '../state/records';

/** Returns a season's games of every status, oldest first. */
export function useSeasonGames({ id, ownerId }: Season): GameWithShots[] {
    const games = useFocusedSelector((state) => selectGames(state, ownerId));
    return useMemo(() => games.filter((game) => game.seasonId === id), [games, id]);
}
