import type { User } from '@creasebook/shared';
import { pickBy } from 'es-toolkit';

import { hasErrorCode } from '../../services/api';
import type { AppThunk } from '../types';
import { createSingleFlight } from './createSingleFlight';
import { requestApi } from './requests';
import { requireCurrentUserId, selectPendingProfileEdits, selectSessionId } from './selectors';
import { profileEdited, profileEditsRejected, profileReceived } from './slice';
import type { ProfileEdits } from './types';

const runRefresh = createSingleFlight<void>();

/** Applies `fields` at once, to the active profile unless `userId` is given. They stay pending until the server has them. */
export function updateProfile(fields: ProfileEdits, userId?: string): AppThunk {
    return (dispatch, getState) => {
        dispatch(profileEdited({ userId: userId ?? requireCurrentUserId(getState()), fields }));
    };
}

function requestProfile(userId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const edits = selectPendingProfileEdits(getState(), userId);
        try {
            const user = await dispatch(requestApi<User>(userId, { method: edits ? 'PUT' : 'GET', url: '/me', data: edits }));
            dispatch(profileReceived({ user, uploadedEdits: edits }));
        } catch (error) {
            // An invalid value would block every later edit and sign-out, so its field reverts to the server's value.
            if (edits && hasErrorCode(error, 'validation_failed')) {
                dispatch(profileEditsRejected({ userId, edits: pickBy(edits, (_value, field) => field in error.fields) }));
            }
            throw error;
        }
    };
}

/** Uploads pending edits and downloads the profile. Requests are sequential, so an older edit cannot overwrite a newer one. */
export function refreshProfile(userId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const sessionId = selectSessionId(getState(), userId);
        if (sessionId === null) {
            return;
        }
        await runRefresh(sessionId, async () => {
            do {
                await dispatch(requestProfile(userId));
            } while (selectPendingProfileEdits(getState(), userId));
        });
    };
}
