import { type GameWithShots, getCurrentPeriod, type Period } from '@creasebook/shared';

import { DEFAULT_PREFERENCES, type Preferences } from './slice';
import { selectCurrentUserId } from '../session';
import type { RootState } from '../types';

export function selectPreferences(state: RootState): Preferences {
    const userId = selectCurrentUserId(state);
    return userId === null ? DEFAULT_PREFERENCES : (state.preferences[userId] ?? DEFAULT_PREFERENCES);
}

/** Returns the period in which the next shot of `game` is recorded. */
export function selectCurrentPeriod(state: RootState, game: GameWithShots): Period {
    const { periodSelection } = selectPreferences(state);
    return getCurrentPeriod(game, periodSelection?.gameId === game.id ? periodSelection.period : undefined);
}
