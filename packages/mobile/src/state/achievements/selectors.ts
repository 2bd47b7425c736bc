import { type BadgeStatus, calculateBadges } from '@creasebook/shared';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { selectFinalGames } from '../records';
import type { RootState } from '../types';

/** The array of final games keeps its reference while a live game changes, so recording a shot recalculates nothing. */
const calculateCachedBadges = weakMapMemoize(calculateBadges);

export function selectBadgeStatuses(state: RootState, ownerId: string): BadgeStatus[] {
    return calculateCachedBadges(selectFinalGames(state, ownerId));
}

export function selectIsCelebrationQueued(state: RootState, gameId: string): boolean {
    return state.achievements.uncelebratedGameIds.includes(gameId);
}
