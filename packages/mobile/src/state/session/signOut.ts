import { ApiError, SessionEndedError } from '../../services/api';
import type { AppThunk } from '../types';
import { requestApi } from './requests';
import { signedOut, signOutRefused, signOutStarted } from './slice';

const URLS_BY_REASON = { requested: '/auth/session', deleted: '/me' };

/** Deletes this device's credential on the server, with the whole account if `reason` is `deleted`, and signs the user out. */
export function deleteServerCredential(userId: string, reason: keyof typeof URLS_BY_REASON): AppThunk<Promise<void>> {
    return async (dispatch) => {
        dispatch(signOutStarted({ userId, reason }));
        try {
            await dispatch(requestApi(userId, { method: 'DELETE', url: URLS_BY_REASON[reason] }));
            dispatch(signedOut({ userId, reason }));
        } catch (error) {
            if (error instanceof ApiError) {
                dispatch(signOutRefused({ userId }));
            }
            // A concurrent request can find the credential gone first. Its renewal then signs the user out with `reason`.
            if (!(error instanceof SessionEndedError)) {
                throw error;
            }
        }
    };
}
