export { createGame, deleteGame, endGame, startGame, updateGame } from './gameThunks';
export { RECORD_LIMITS, RecordLimitError } from './limits';
export { selectSyncProblems, type SyncProblem } from './problems';
export { clearProblem, discardRejectedChanges, keepRejectedGame } from './problemThunks';
export { createSeason, deleteSeason, updateSeason } from './seasonThunks';
export {
    selectCache,
    selectCachedOwnerIds,
    selectCurrentUserCache,
    selectDeviceId,
    selectFinalGames,
    selectGame,
    selectGames,
    selectOwnerIdOfGame,
    selectPendingCount,
    selectProfileFinalGames,
    selectProfileGames,
    selectSeason,
    selectSeasons,
} from './selectors';
export { deleteShots, recordShot, recordShots, replaceShots, undoLastShot, updateShots } from './shotThunks';
export {
    cursorInvalidated,
    deviceIdCreated,
    isLocalChange,
    ownerCacheRemoved,
    pageReceived,
    recordsLoaded,
    recordsReducer,
    shotsChanged,
} from './slice';
export type { ChangePage, GameEnding, GameFields, SeasonFields, ShotFields, UploadBatch } from './types';
