import type { CacheScope, GameEntry, OwnerCache, SeasonEntry } from './types';

export function createOwnerCache({ userId, ownerId }: CacheScope): OwnerCache {
    return { userId, ownerId, seasons: {}, games: {}, cursor: null };
}

export function createSeasonEntry(): SeasonEntry {
    return {
        serverVersion: null,
        edit: null,
        isDeletedOnServer: false,
        hasDeletionConflict: false,
        isDeleted: false,
        rejection: null,
    };
}

export function createGameEntry(): GameEntry {
    return {
        serverVersion: null,
        edit: null,
        isDeletedOnServer: false,
        hasDeletionConflict: false,
        shotEdits: {},
        deletedShotIds: [],
        deletion: null,
        rejections: {},
    };
}
