export { calculateBackoffMs } from './backoff';
export { addSyncListeners } from './listeners';
export { selectFirstDownloadStatus, selectHasSyncFailed, selectIsOffline, selectIsSyncing, selectLastSyncedAt } from './selectors';
export { accessDenied, syncReducer, syncSucceeded } from './slice';
export { syncOwner } from './syncOwner';
export { syncAllProfiles, syncNow, syncProfile } from './syncProfiles';
