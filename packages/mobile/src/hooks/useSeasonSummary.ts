import { type GamesSummary, type Season, summarizeGames } from '@creasebook/shared';
import { useMemo } from 'react';

import { useFocusedSelector } from './useFocusedSelector';
import { selectFinalGames } from '../state/records';

/** Returns the totals of a season's final games. A change to a live game does not recalculate them. */
export function useSeasonSummary({ id, ownerId }: Season): GamesSummary {
    const finalGames = useFocusedSelector((state) => selectFinalGames(state, ownerId));
    return useMemo(() => summarizeGames(finalGames.filter((game) => game.seasonId === id)), [finalGames, id]);
}
