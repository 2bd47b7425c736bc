import type { GameWithShots } from '@creasebook/shared';
import { isEqual } from 'es-toolkit';

import type { CacheScope, GameEntry, OwnerCache, SeasonEntry } from './types';

export function createOwnerCache({ userId, ownerId }: CacheScope): OwnerCache {
    return { userId, ownerId, seasons: {}, syncedGames: {}, changedGames: {}, cursor: null };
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

export function createGameEntry(serverVersion: GameWithShots | null = null): GameEntry {
    return {
        serverVersion,
        edit: null,
        isDeletedOnServer: false,
        hasDeletionConflict: false,
        shotEdits: {},
        deletedShotIds: [],
        deletion: null,
        rejections: {},
    };
}

/** Returns the server version of `entry` if the entry holds nothing else, and otherwise null. */
export function getSyncedGame(entry: GameEntry): GameWithShots | null {
    return isEqual(entry, createGameEntry(entry.serverVersion)) ? entry.serverVersion : null;
}
