import type { Period } from '@creasebook/shared';

import { type Preferences, preferencesChanged } from './slice';
import { requireCurrentUserId } from '../session';
import type { AppThunk } from '../types';

export function updatePreferences(fields: Partial<Preferences>): AppThunk {
    return (dispatch, getState) => {
        dispatch(preferencesChanged({ userId: requireCurrentUserId(getState()), fields }));
    };
}

export function setCurrentPeriod(gameId: string, period: Period): AppThunk {
    return updatePreferences({ periodSelection: { gameId, period } });
}
