import { nanoid } from '@reduxjs/toolkit';

import { getChanges, postSync } from './api';
import { createUploadBatch } from './createUploadBatch';
import { selectHasUploadableChanges, selectSyncStatus } from './selectors';
import { accessDenied, requestStarted, rerunRequested, syncFailed, syncSucceeded } from './slice';
import { ApiError, hasErrorCode, OfflineError } from '../../services/api';
import { reportError } from '../../services/crashReporting/reportError';
import type { CacheScope } from '../../storage';
import { flushStorage } from '../persistence';
import { cursorInvalidated, ownerCacheRemoved, pageReceived, selectCache } from '../records';
import { selectSignedInUser } from '../session';
import type { AppThunk, RootState } from '../types';
import { waitForState } from '../waitForState';

/**
 * Syncs one cache until nothing is left to upload or download, or a request fails. One run is active per cache: a call
 * during a run makes it send another request, and resolves with it. Never rejects; a failure schedules a retry.
 */
export function syncOwner({ userId, ownerId }: CacheScope): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const scope = { userId, ownerId };
        const status = selectSyncStatus(getState(), scope);
        if (status?.isThrottled || !selectSignedInUser(getState(), userId)) {
            return;
        }
        if (status?.runId) {
            dispatch(rerunRequested(scope));
            await dispatch(waitForState((state) => selectSyncStatus(state, scope)?.runId !== status.runId));
            return;
        }
        await dispatch(runSync(scope));
    };
}

function runSync(scope: CacheScope): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const runId = nanoid();
        // Signing out and removing the cache both end the run.
        const isRunActive = (): boolean => selectSyncStatus(getState(), scope)?.runId === runId;

        try {
            do {
                dispatch(requestStarted({ ...scope, runId }));
                const hasMorePages = await dispatch(exchangeChanges(scope, isRunActive));
                if (isRunActive() && !hasMorePages && !needsAnotherRequest(getState(), scope)) {
                    dispatch(syncSucceeded({ ...scope, syncedAt: Date.now() }));
                }
            } while (isRunActive());
        } catch (error) {
            if (isRunActive()) {
                dispatch(handleSyncError(scope, error));
            }
        }
    };
}

function needsAnotherRequest(state: RootState, scope: CacheScope): boolean {
    return selectSyncStatus(state, scope)?.isRerunRequested || selectHasUploadableChanges(state, scope);
}

/** Uploads one batch and applies one page. Returns whether the server has more pages. */
function exchangeChanges(scope: CacheScope, isRunActive: () => boolean): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const cache = selectCache(getState(), scope);
        const cursor = cache?.cursor?.revision ?? 0;
        const batch = createUploadBatch(cache);
        try {
            const page = await dispatch(
                scope.userId === scope.ownerId ? postSync(scope.userId, cursor, batch) : getChanges(scope, cursor)
            );
            if (isRunActive()) {
                dispatch(pageReceived({ ...scope, page, batch }));
            }
            return page.hasMore;
        } catch (error) {
            if (!hasErrorCode(error, 'cursor_invalid') || cursor === 0 || !isRunActive()) {
                throw error;
            }
            dispatch(cursorInvalidated(scope));
            // Uploading advances the server's revision, after which a restart with the old cursor would not be refused again.
            await dispatch(flushStorage());
            return true;
        }
    };
}

function handleSyncError(scope: CacheScope, error: unknown): AppThunk {
    return (dispatch, _getState, { crashReporter }) => {
        if (scope.userId !== scope.ownerId && hasErrorCode(error, 'no_access')) {
            dispatch(ownerCacheRemoved(scope));
            dispatch(accessDenied(scope));
            return;
        }
        const isOffline = error instanceof OfflineError;
        const retryAfterMs = isOffline || error instanceof ApiError ? error.retryAfterMs : null;
        reportError(crashReporter, error);
        dispatch(syncFailed({ ...scope, isOffline, retryAfterMs }));
    };
}
