import type { Game, RecordType, Season, ShotEvent } from '@creasebook/shared';
import { isEqual, without } from 'es-toolkit';

import { removeGame } from './changedGames';
import { attachShots, countGameChanges, getVisibleSeason } from './entries';
import { requeueGame, requeueSeason } from './requeue';
import type { ChangePage, UploadBatch, UploadedDeletion } from './types';
import type { OwnerCache, Rejection } from '../../storage';

/** Marks each change of `batch` as synced or rejected. An edit that has changed since it was sent stays pending. */
export function applyUploadResult(cache: OwnerCache, batch: UploadBatch, rejections: ChangePage['rejections']): void {
    const findRejection = (type: RecordType, id: string): Rejection | null => {
        const rejection = rejections.find((candidate) => candidate.type === type && candidate.id === id);
        return rejection ? { code: rejection.code, fieldNames: Object.keys(rejection.fields ?? {}) } : null;
    };

    batch.seasons.forEach((season) => applySeasonResult(cache, season, findRejection('season', season.id)));
    batch.games.forEach((game) => applyGameResult(cache, game, findRejection('game', game.id)));
    batch.shots.forEach((shot) => applyShotResult(cache, shot, findRejection('shot', shot.id)));
    batch.deletions.forEach((deletion) => applyDeletionResult(cache, deletion, findRejection(deletion.type, deletion.id)));
}

function applySeasonResult(cache: OwnerCache, season: Season, rejection: Rejection | null): void {
    const entry = cache.seasons[season.id];
    if (!entry || !isEqual(entry.edit, season)) {
        return;
    }
    if (rejection) {
        entry.rejection = rejection;
        entry.isDeletedOnServer ||= rejection.code === 'record_deleted';
    } else {
        entry.edit = null;
    }
}

function applyGameResult(cache: OwnerCache, game: Game, rejection: Rejection | null): void {
    const entry = cache.changedGames[game.id];
    if (!entry || !isEqual(entry.edit, game)) {
        return;
    }
    const seasonEntry = cache.seasons[game.seasonId];
    if (!rejection) {
        entry.edit = null;
    } else if (rejection.code !== 'parent_missing') {
        entry.rejections[game.id] = rejection;
        entry.isDeletedOnServer ||= rejection.code === 'record_deleted';
    } else if (seasonEntry && getVisibleSeason(seasonEntry)) {
        requeueSeason(seasonEntry);
    } else {
        entry.rejections[game.id] = { ...rejection, code: 'parent_deleted' };
    }
}

function applyShotResult(cache: OwnerCache, shot: ShotEvent, rejection: Rejection | null): void {
    const entry = cache.changedGames[shot.gameId];
    if (!entry || !isEqual(entry.shotEdits[shot.id], shot)) {
        return;
    }
    // `record_deleted` is an edit to a shot that somebody has deleted, which is the only change dropped without a notice.
    if (!rejection || rejection.code === 'record_deleted') {
        delete entry.shotEdits[shot.id];
    } else if (rejection.code === 'parent_missing') {
        requeueGame(entry);
    } else {
        entry.rejections[shot.id] = rejection;
        entry.isDeletedOnServer ||= rejection.code === 'parent_deleted';
    }
}

/** Any refusal other than `deletion_conflict` means that the server holds no such record for this owner. */
function applyDeletionResult(cache: OwnerCache, deletion: UploadedDeletion, rejection: Rejection | null): void {
    const hasConflict = rejection?.code === 'deletion_conflict';
    if (deletion.type === 'season') {
        applySeasonDeletionResult(cache, deletion.id, hasConflict);
    } else if (deletion.type === 'game') {
        applyGameDeletionResult(cache, deletion.id, hasConflict);
    } else {
        completeShotDeletion(cache, deletion.gameId, deletion.id);
    }
}

function applySeasonDeletionResult(cache: OwnerCache, seasonId: string, hasConflict: boolean): void {
    const entry = cache.seasons[seasonId];
    if (entry && hasConflict) {
        entry.hasDeletionConflict = true;
        entry.isDeleted = false;
    } else {
        delete cache.seasons[seasonId];
    }
}

function applyGameDeletionResult(cache: OwnerCache, gameId: string, hasConflict: boolean): void {
    const entry = cache.changedGames[gameId];
    if (entry && hasConflict) {
        entry.hasDeletionConflict = true;
        entry.deletion = null;
    } else {
        removeGame(cache, gameId);
    }
}

/** The game's new server version can be on a later page, so the shot is also removed from the current one. */
function completeShotDeletion(cache: OwnerCache, gameId: string, shotId: string): void {
    const entry = cache.changedGames[gameId];
    if (!entry) {
        return;
    }
    entry.deletedShotIds = without(entry.deletedShotIds, shotId);
    if (entry.isDeletedOnServer && countGameChanges(entry) === 0) {
        removeGame(cache, gameId);
    } else if (entry.serverVersion) {
        const remainingShots = entry.serverVersion.shotEvents.filter((shot) => shot.id !== shotId);
        entry.serverVersion = attachShots(entry.serverVersion, remainingShots);
    }
}
