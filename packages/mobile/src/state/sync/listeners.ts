import { isAnyOf } from '@reduxjs/toolkit';
import { clamp } from 'es-toolkit';

import { calculateBackoffMs } from './backoff';
import { selectHasUploadableChanges, selectSyncStatus } from './selectors';
import { retryDelayElapsed, syncFailed } from './slice';
import { syncOwner } from './syncOwner';
import { syncAllProfiles, syncProfile } from './syncProfiles';
import { appBackgrounded, appForegrounded, appStarted, connectionRestored } from '../lifecycle';
import { isLocalChange } from '../records';
import { selectSignedInUsers, signedIn } from '../session';
import type { AppStartListening, AppThunk } from '../types';

/** Long enough for the edits of one gesture to share a request, and short enough for a viewer who follows the game. */
const UPLOAD_DELAY_MS = 300;
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000;

function uploadPendingChanges(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const scopes = selectSignedInUsers(getState())
            .map((user) => ({ userId: user.id, ownerId: user.id }))
            .filter((scope) => selectHasUploadableChanges(getState(), scope));
        await Promise.all(scopes.map((scope) => dispatch(syncOwner(scope))));
    };
}

export function addSyncListeners(startListening: AppStartListening): void {
    startListening({
        matcher: isAnyOf(appStarted, appForegrounded, connectionRestored),
        effect: (_action, { dispatch }) => dispatch(syncAllProfiles()),
    });

    startListening({
        actionCreator: signedIn,
        effect: (action, { dispatch }) => dispatch(syncProfile(action.payload.user.id)),
    });

    startListening({
        matcher: isLocalChange,
        effect: async (_action, { delay, dispatch, subscribe, unsubscribe }) => {
            unsubscribe();
            await delay(UPLOAD_DELAY_MS);
            subscribe();
            await dispatch(uploadPendingChanges());
        },
    });

    // Timers stop in the background, so the last shot before the phone is locked cannot wait for one.
    startListening({
        actionCreator: appBackgrounded,
        effect: (_action, { dispatch }) => dispatch(uploadPendingChanges()),
    });

    startListening({
        actionCreator: syncFailed,
        effect: async ({ payload: { userId, ownerId, retryAfterMs } }, { delay, dispatch, getState }) => {
            const scope = { userId, ownerId };
            const status = selectSyncStatus(getState(), scope);
            // A sync that was requested while the failed request was in flight, such as on reconnection, gets the shortest delay.
            const failureCount = !status || status.isRerunRequested ? 1 : status.failureCount;
            await delay(clamp(retryAfterMs ?? 0, calculateBackoffMs(failureCount), MAX_RETRY_AFTER_MS));
            // A different status means that another attempt has started since, or that the cache is no longer synced.
            if (selectSyncStatus(getState(), scope) === status) {
                dispatch(retryDelayElapsed(scope));
                await dispatch(syncOwner(scope));
            }
        },
    });
}
