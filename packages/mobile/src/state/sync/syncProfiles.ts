import { syncOwner } from './syncOwner';
import { selectCachedOwnerIds } from '../records';
import { selectCurrentUserId, selectSignedInUser, selectSignedInUsers } from '../session';
import type { AppThunk } from '../types';

/** Syncs a goaltender's own records, or every owner that a viewer has cached. */
export function syncProfile(userId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const isGoaltender = selectSignedInUser(getState(), userId)?.role === 'goaltender';
        const ownerIds = isGoaltender ? [userId] : selectCachedOwnerIds(getState(), userId);
        await Promise.all(ownerIds.map((ownerId) => dispatch(syncOwner({ userId, ownerId }))));
    };
}

export function syncAllProfiles(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        await Promise.all(selectSignedInUsers(getState()).map((user) => dispatch(syncProfile(user.id))));
    };
}

/** Syncs the active profile. */
export function syncNow(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const userId = selectCurrentUserId(getState());
        if (userId !== null) {
            await dispatch(syncProfile(userId));
        }
    };
}
