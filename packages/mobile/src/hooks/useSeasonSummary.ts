import { type GamesSummary, type Season, summarizeGames } from '@creasebook/shared';
import { useMemo } from 'react';

import { useAppSelector } from '../state/hooks';
import { selectFinalGames } from '../state/records';

/** Returns the totals of a season's final games. A change to a live game does not recalculate them. */
export function useSeasonSummary({ id, ownerId }: Season): GamesSummary {
    const finalGames = useAppSelector((state) => selectFinalGames(state, ownerId));
    return useMemo(() => summarizeGames(finalGames.filter((game) => game.seasonId === id)), [finalGames, id]);
}
