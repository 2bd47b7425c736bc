import type { User } from '@creasebook/shared';

import type { AppThunk } from '../types';
import { createSingleFlight } from './createSingleFlight';
import { requestApi } from './requests';
import { requireCurrentUserId, selectPendingProfileEdits, selectSessionId } from './selectors';
import { profileEdited, profileReceived } from './slice';
import type { ProfileEdits } from './types';

const runRefresh = createSingleFlight<void>();

/** Applies `fields` at once, to the active profile unless `userId` is given. They stay pending until the server has them. */
export function updateProfile(fields: ProfileEdits, userId?: string): AppThunk {
    return (dispatch, getState) => {
        dispatch(profileEdited({ userId: userId ?? requireCurrentUserId(getState()), fields }));
    };
}

/** Uploads pending edits and downloads the profile. Requests are sequential, so an older edit cannot overtake a newer one. */
export function refreshProfile(userId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const sessionId = selectSessionId(getState(), userId);
        if (sessionId === null) {
            return;
        }
        await runRefresh(sessionId, async () => {
            do {
                const edits = selectPendingProfileEdits(getState(), userId);
                const user = await dispatch(requestApi<User>(userId, { method: edits ? 'PUT' : 'GET', url: '/me', data: edits }));
                dispatch(profileReceived({ user, uploadedEdits: edits }));
            } while (selectPendingProfileEdits(getState(), userId));
        });
    };
}
