import { flushStorage } from '../persistence';
import { selectPendingCount } from '../records';
import { deleteServerCredential, refreshProfile, requireCurrentUserId, selectSignedInUser, signedOut } from '../session';
import { syncProfile } from '../sync';
import type { AppThunk } from '../types';

type SignOutResult = 'signedOut' | 'changesPending';

/**
 * Syncs the active profile, then signs it out. Rejects when the server is unreachable. If changes are still pending after the
 * sync, it signs out only with `allowPendingChanges`; they then stay on this device until the next sign-in.
 */
export function signOut({ allowPendingChanges = false } = {}): AppThunk<Promise<SignOutResult>> {
    return async (dispatch, getState) => {
        const userId = requireCurrentUserId(getState());
        await dispatch(refreshProfile(userId));
        await dispatch(syncProfile(userId));
        if (!allowPendingChanges && selectPendingCount(getState(), userId) > 0) {
            return 'changesPending';
        }

        // Without a recovery email, the device credential cannot be replaced, so it is kept.
        if (selectSignedInUser(getState(), userId)?.email === null) {
            dispatch(signedOut({ userId, reason: 'requested' }));
        } else {
            await dispatch(deleteServerCredential(userId, 'requested'));
        }
        return 'signedOut';
    };
}

/** Deletes the active profile's account on the server, then its data on this device. Rejects when the server is unreachable. */
export function deleteAccount(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const userId = requireCurrentUserId(getState());
        // This proves that the credential is valid, so a refusal after the next request means that the deletion succeeded.
        await dispatch(refreshProfile(userId));
        await dispatch(deleteServerCredential(userId, 'deleted'));
        await dispatch(flushStorage());
    };
}
