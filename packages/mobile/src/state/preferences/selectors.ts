import { DEFAULT_PREFERENCES, type Preferences } from './slice';
import { selectCurrentUserId } from '../session';
import type { RootState } from '../types';

export function selectPreferences(state: RootState): Preferences {
    const userId = selectCurrentUserId(state);
    return userId === null ? DEFAULT_PREFERENCES : (state.preferences[userId] ?? DEFAULT_PREFERENCES);
}
