import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { type CacheScope, getCacheKey } from '../../storage';
import { connectionLost, connectionRestored } from '../lifecycle';
import { ownerCacheRemoved, pageReceived } from '../records';
import { signedIn, signedOut } from '../session';

export interface CacheSyncStatus extends CacheScope {
    /** Identifies the running sync, which ignores its response if this value has changed. Null while idle. */
    runId: string | null;
    /** A sync was requested after the running one sent its latest request. */
    isRerunRequested: boolean;
    /** The number of consecutive failures. */
    failureCount: number;
    /** The server's `Retry-After` has not elapsed. */
    isThrottled: boolean;
    lastSyncedAt: number | null;
}

interface SyncState {
    /** The server was unreachable at the latest attempt, or the phone has since lost its network link. */
    isOffline: boolean;
    /** Keyed by `getCacheKey`. */
    statuses: Record<string, CacheSyncStatus>;
}

const initialState: SyncState = { isOffline: false, statuses: {} };

/** The server answered 403 for a viewed owner, whose cache has been removed. */
export const accessDenied = createAction<CacheScope>('sync/accessDenied');

function getOrCreateStatus(state: SyncState, { userId, ownerId }: CacheScope): CacheSyncStatus {
    return (state.statuses[getCacheKey({ userId, ownerId })] ??= {
        userId,
        ownerId,
        runId: null,
        isRerunRequested: false,
        failureCount: 0,
        isThrottled: false,
        lastSyncedAt: null,
    });
}

const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        requestStarted(state, { payload }: PayloadAction<CacheScope & { runId: string }>) {
            const status = getOrCreateStatus(state, payload);
            status.runId = payload.runId;
            status.isRerunRequested = false;
        },
        rerunRequested(state, { payload }: PayloadAction<CacheScope>) {
            getOrCreateStatus(state, payload).isRerunRequested = true;
        },
        syncSucceeded(state, { payload }: PayloadAction<CacheScope & { syncedAt: number }>) {
            const status = getOrCreateStatus(state, payload);
            status.runId = null;
            status.failureCount = 0;
            status.lastSyncedAt = payload.syncedAt;
        },
        syncFailed(state, { payload }: PayloadAction<CacheScope & { isOffline: boolean; retryAfterMs: number | null }>) {
            const status = getOrCreateStatus(state, payload);
            status.runId = null;
            status.failureCount += 1;
            status.isThrottled = payload.retryAfterMs !== null;
            state.isOffline = payload.isOffline;
        },
        retryDelayElapsed(state, { payload }: PayloadAction<CacheScope>) {
            getOrCreateStatus(state, payload).isThrottled = false;
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(connectionLost, (state) => {
                state.isOffline = true;
            })
            .addCase(ownerCacheRemoved, (state, { payload }) => {
                delete state.statuses[getCacheKey(payload)];
            })
            .addCase(signedOut, (state, { payload }) => {
                for (const status of Object.values(state.statuses).filter(({ userId }) => userId === payload.userId)) {
                    delete state.statuses[getCacheKey(status)];
                }
            })
            .addMatcher(isAnyOf(connectionRestored, pageReceived, accessDenied, signedIn, signedOut), (state) => {
                state.isOffline = false;
            });
    },
});

export const syncReducer = syncSlice.reducer;
export const { requestStarted, rerunRequested, retryDelayElapsed, syncFailed, syncSucceeded } = syncSlice.actions;
