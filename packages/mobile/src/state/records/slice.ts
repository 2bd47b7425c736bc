import type { Game, Season, ShotEvent } from '@creasebook/shared';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { applyChangePage } from './applyChangePage';
import { applyUploadResult } from './applyUploadResult';
import { pruneChangedGames } from './changedGames';
import {
    discardRejectedGameEdits,
    discardRejectedSeasonEdit,
    editGame,
    editSeason,
    editShot,
    queueGameDeletion,
    queueSeasonDeletion,
    queueShotDeletion,
    removeSyncedEntries,
} from './localChanges';
import { requeueCache } from './requeue';
import type { ChangePage, RecordsState, UploadBatch } from './types';
import { type CacheScope, createOwnerCache, getCacheKey, type OwnerCache } from '../../storage';
import { signedOut } from '../session';

/** A change that the goaltender `ownerId` makes to their own records. */
type LocalChange<Payload> = PayloadAction<Payload & { ownerId: string }>;

const initialState: RecordsState = { deviceId: null, caches: {} };

function getOrCreateCache(state: RecordsState, scope: CacheScope): OwnerCache {
    return (state.caches[getCacheKey(scope)] ??= createOwnerCache(scope));
}

function getOwnCache(state: RecordsState, { ownerId }: { ownerId: string }): OwnerCache {
    return getOrCreateCache(state, { userId: ownerId, ownerId });
}

const recordsSlice = createSlice({
    name: 'records',
    initialState,
    reducers: {
        recordsLoaded(_state, action: PayloadAction<RecordsState>) {
            return action.payload;
        },
        deviceIdCreated(state, action: PayloadAction<string>) {
            state.deviceId = action.payload;
        },

        seasonSaved(state, { payload }: LocalChange<{ season: Season }>) {
            editSeason(getOwnCache(state, payload), payload.season);
        },
        seasonDeleted(state, { payload }: LocalChange<{ seasonId: string; gameIds: string[] }>) {
            const cache = getOwnCache(state, payload);
            payload.gameIds.forEach((gameId) => queueGameDeletion(cache, gameId));
            queueSeasonDeletion(cache, payload.seasonId);
        },
        gameSaved(state, { payload }: LocalChange<{ game: Game }>) {
            editGame(getOwnCache(state, payload), payload.game);
        },
        gameDeleted(state, { payload }: LocalChange<{ gameId: string }>) {
            queueGameDeletion(getOwnCache(state, payload), payload.gameId);
        },
        shotsChanged(state, { payload }: LocalChange<{ gameId: string; shots: ShotEvent[]; deletedShotIds: string[] }>) {
            const cache = getOwnCache(state, payload);
            payload.deletedShotIds.forEach((shotId) => queueShotDeletion(cache, payload.gameId, shotId));
            payload.shots.forEach((shot) => editShot(cache, shot));
        },

        gameReplaced(state, { payload }: LocalChange<{ originalGameId: string; game: Game; shots: ShotEvent[] }>) {
            const cache = getOwnCache(state, payload);
            editGame(cache, payload.game);
            payload.shots.forEach((shot) => editShot(cache, shot));
            queueGameDeletion(cache, payload.originalGameId);
        },
        rejectionsDiscarded(state, { payload }: LocalChange<{ recordId: string }>) {
            const cache = getOwnCache(state, payload);
            discardRejectedSeasonEdit(cache, payload.recordId);
            discardRejectedGameEdits(cache, payload.recordId);
        },
        /** Makes the rejected edits of a season or game pending again, and dismisses its deletion conflict. */
        problemCleared(state, { payload }: LocalChange<{ recordId: string }>) {
            const cache = getOwnCache(state, payload);
            const seasonEntry = cache.seasons[payload.recordId];
            const gameEntry = cache.changedGames[payload.recordId];
            if (seasonEntry) {
                seasonEntry.rejection = null;
                seasonEntry.hasDeletionConflict = false;
            } else if (gameEntry) {
                gameEntry.rejections = {};
                gameEntry.hasDeletionConflict = false;
            }
        },

        pageReceived(state, { payload }: PayloadAction<CacheScope & { page: ChangePage; batch: UploadBatch }>) {
            const cache = getOrCreateCache(state, payload);
            applyUploadResult(cache, payload.batch, payload.page.rejections);
            applyChangePage(cache, payload.page);
            pruneChangedGames(cache);
        },
        /** The server's database was restored from a backup. An owner uploads everything again; a viewer starts empty. */
        cursorInvalidated(state, { payload }: PayloadAction<CacheScope>) {
            const cache = getOrCreateCache(state, payload);
            if (payload.userId === payload.ownerId) {
                requeueCache(cache);
            } else {
                removeSyncedEntries(cache);
            }
        },
        ownerCacheRemoved(state, { payload }: PayloadAction<CacheScope>) {
            delete state.caches[getCacheKey(payload)];
        },
    },
    extraReducers: (builder) => {
        builder.addCase(signedOut, (state, { payload: { userId, reason } }) => {
            for (const cache of Object.values(state.caches).filter((candidate) => candidate.userId === userId)) {
                if (reason === 'deleted') {
                    delete state.caches[getCacheKey(cache)];
                } else if (reason === 'requested') {
                    removeSyncedEntries(cache);
                }
            }
        });
    },
});

export const recordsReducer = recordsSlice.reducer;
export const {
    cursorInvalidated,
    deviceIdCreated,
    gameDeleted,
    gameReplaced,
    gameSaved,
    ownerCacheRemoved,
    pageReceived,
    problemCleared,
    recordsLoaded,
    rejectionsDiscarded,
    seasonDeleted,
    seasonSaved,
    shotsChanged,
} = recordsSlice.actions;

export const isLocalChange = isAnyOf(
    gameDeleted,
    gameReplaced,
    gameSaved,
    problemCleared,
    rejectionsDiscarded,
    seasonDeleted,
    seasonSaved,
    shotsChanged
);
