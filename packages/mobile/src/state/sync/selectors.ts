import { createUploadBatch, getBatchSize } from './createUploadBatch';
import type { CacheSyncStatus } from './slice';
import { type CacheScope, getCacheKey } from '../../storage';
import { selectCache, selectCurrentUserCache } from '../records';
import { selectCurrentUserId } from '../session';
import type { RootState } from '../types';

export type FirstDownloadStatus = 'downloading' | 'failed' | 'complete';

function listCurrentUserStatuses(state: RootState): CacheSyncStatus[] {
    return Object.values(state.sync.statuses).filter(({ userId }) => userId === selectCurrentUserId(state));
}

function findCurrentUserStatus(state: RootState, ownerId: string): CacheSyncStatus | undefined {
    return listCurrentUserStatuses(state).find((status) => status.ownerId === ownerId);
}

export function selectSyncStatus(state: RootState, scope: CacheScope): CacheSyncStatus | undefined {
    return state.sync.statuses[getCacheKey(scope)];
}

export function selectHasUploadableChanges(state: RootState, scope: CacheScope): boolean {
    return getBatchSize(createUploadBatch(selectCache(state, scope))) > 0;
}

export function selectIsOffline(state: RootState): boolean {
    return state.sync.isOffline;
}

export function selectIsSyncing(state: RootState): boolean {
    return listCurrentUserStatuses(state).some((status) => status.runId !== null);
}

export function selectHasSyncFailed(state: RootState): boolean {
    return listCurrentUserStatuses(state).some((status) => status.failureCount > 0);
}

/** Returns milliseconds since the epoch, or null if no sync has completed since the app started. */
export function selectLastSyncedAt(state: RootState, ownerId: string): number | null {
    return findCurrentUserStatus(state, ownerId)?.lastSyncedAt ?? null;
}

/** Until the status is `complete`, an empty cache does not mean that `ownerId` has no records. */
export function selectFirstDownloadStatus(state: RootState, ownerId: string): FirstDownloadStatus {
    if (selectCurrentUserCache(state, ownerId)?.cursor?.hasReachedEnd) {
        return 'complete';
    }
    return findCurrentUserStatus(state, ownerId)?.failureCount || selectIsOffline(state) ? 'failed' : 'downloading';
}
