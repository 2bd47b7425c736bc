import type { Game, Season, ShotEvent } from '@creasebook/shared';
import { union } from 'es-toolkit';

import { getEditableGameEntry } from './changedGames';
import { countGameChanges, countSeasonChanges, mergeGameEntry } from './entries';
import { createGameEntry, createSeasonEntry, type OwnerCache } from '../../storage';

// Every function here mutates `cache`, which is an Immer draft.

export function editSeason(cache: OwnerCache, season: Season): void {
    const entry = (cache.seasons[season.id] ??= createSeasonEntry());
    entry.edit = season;
    entry.rejection = null;
}

export function editGame(cache: OwnerCache, game: Game): void {
    const entry = getEditableGameEntry(cache, game.id) ?? createGameEntry();
    entry.edit = game;
    delete entry.rejections[game.id];
    cache.changedGames[game.id] = entry;
}

export function editShot(cache: OwnerCache, shot: ShotEvent): void {
    const entry = getEditableGameEntry(cache, shot.gameId);
    if (entry) {
        entry.shotEdits[shot.id] = shot;
        delete entry.rejections[shot.id];
    }
}

/** A deletion is queued even if the shot has no server version, because an upload that timed out can still arrive. */
export function queueShotDeletion(cache: OwnerCache, gameId: string, shotId: string): void {
    const entry = getEditableGameEntry(cache, gameId);
    if (entry) {
        entry.deletedShotIds = union(entry.deletedShotIds, [shotId]);
        delete entry.shotEdits[shotId];
        delete entry.rejections[shotId];
    }
}

/** The entry keeps its edits, which become pending again if the server refuses the deletion. */
export function queueGameDeletion(cache: OwnerCache, gameId: string): void {
    const entry = getEditableGameEntry(cache, gameId);
    if (entry) {
        entry.deletion ??= { shotIds: mergeGameEntry(entry)?.shotEvents.map((shot) => shot.id) ?? [] };
        entry.hasDeletionConflict = false;
    }
}

export function queueSeasonDeletion(cache: OwnerCache, seasonId: string): void {
    const entry = cache.seasons[seasonId];
    if (entry) {
        entry.isDeleted = true;
        entry.hasDeletionConflict = false;
    }
}

/** Restores the server version, or deletes a season that has none. Its games stay, and are then offered another season. */
export function discardRejectedSeasonEdit(cache: OwnerCache, seasonId: string): void {
    const entry = cache.seasons[seasonId];
    if (!entry?.rejection) {
        return;
    }
    if (entry.serverVersion && !entry.isDeletedOnServer) {
        entry.edit = null;
    } else {
        queueSeasonDeletion(cache, seasonId);
    }
    entry.rejection = null;
}

/** Restores the server version of each rejected record, and deletes a record that has none. Other changes stay pending. */
export function discardRejectedGameEdits(cache: OwnerCache, gameId: string): void {
    const entry = cache.changedGames[gameId];
    if (!entry) {
        return;
    }
    for (const recordId of Object.keys(entry.rejections)) {
        if (!entry.serverVersion || entry.isDeletedOnServer) {
            queueGameDeletion(cache, gameId);
        } else if (recordId === gameId) {
            entry.edit = null;
        } else if (entry.serverVersion.shotEvents.some((shot) => shot.id === recordId)) {
            delete entry.shotEdits[recordId];
        } else {
            queueShotDeletion(cache, gameId, recordId);
        }
    }
    entry.rejections = {};
}

export function removeSyncedEntries(cache: OwnerCache): void {
    cache.seasons = Object.fromEntries(Object.entries(cache.seasons).filter(([, entry]) => countSeasonChanges(entry) > 0));
    cache.changedGames = Object.fromEntries(Object.entries(cache.changedGames).filter(([, entry]) => countGameChanges(entry) > 0));
    cache.syncedGames = {};
    cache.cursor = null;
}
