import { GAME_STATUSES, LIMITS } from '@creasebook/shared';
import { pick } from 'es-toolkit';

import { createValidationError, HttpError } from './http';
import { type GameRow, type InMemoryDatabase, listOwnedRows } from './InMemoryDatabase';
import { type GameInput, type RecordType, type SeasonInput, type ShotInput } from './schemas';

function hasTombstone(database: InMemoryDatabase, ownerId: string, type: RecordType, id: string): boolean {
    return database.tombstonesByKey.has(`${ownerId}/${type}/${id}`);
}

function addTombstone(database: InMemoryDatabase, ownerId: string, type: RecordType, id: string): void {
    if (!hasTombstone(database, ownerId, type, id)) {
        // The feed omits shot tombstones, so they consume no revision.
        const revision = type === 'shot' ? 0 : database.incrementRevision(ownerId);
        database.tombstonesByKey.set(`${ownerId}/${type}/${id}`, { ownerId, type, id, revision });
    }
}

export function rejectUnless(condition: unknown, code: string, id: string): asserts condition {
    if (!condition) {
        throw new HttpError(code === 'limit_exceeded' ? 400 : 409, code, `Record ${id} was rejected: ${code}.`);
    }
}

export function rejectForeignRow(row: { ownerId: string } | undefined, ownerId: string, id: string): void {
    rejectUnless(!row || row.ownerId === ownerId, 'id_conflict', id);
}

export function mergeSeason(database: InMemoryDatabase, ownerId: string, season: SeasonInput): void {
    const storedRow = database.seasons.get(season.id);
    rejectForeignRow(storedRow, ownerId, season.id);
    rejectUnless(!hasTombstone(database, ownerId, 'season', season.id), 'record_deleted', season.id);
    rejectUnless(
        storedRow || listOwnedRows(database.seasons, ownerId).length < LIMITS.maxSeasonsPerAccount,
        'limit_exceeded',
        season.id
    );
    if (!storedRow || season.updatedAt > storedRow.fields.updatedAt) {
        database.seasons.set(season.id, { ownerId, fields: season, revision: database.incrementRevision(ownerId) });
    }
}

export function compareStatuses(first: GameInput, second: GameInput): number {
    return GAME_STATUSES.indexOf(first.status) - GAME_STATUSES.indexOf(second.status);
}

function updateGameRow(database: InMemoryDatabase, row: GameRow, game: GameInput): void {
    const statusOrder = compareStatuses(game, row.fields);
    const winsStatus = statusOrder > 0 || (statusOrder === 0 && game.updatedAt > row.statusUpdatedAt);
    const winsDetails = game.updatedAt > row.fields.updatedAt;
    if (winsStatus || winsDetails) {
        const statusFields = pick(winsStatus ? game : row.fields, ['status', 'result', 'minutesPlayed']);
        row.fields = { ...(winsDetails ? game : row.fields), ...statusFields };
        row.statusUpdatedAt = winsStatus ? game.updatedAt : row.statusUpdatedAt;
        row.revision = database.incrementRevision(row.ownerId);
    }
}

export function mergeGame(database: InMemoryDatabase, ownerId: string, game: GameInput): void {
    const storedRow = database.games.get(game.id);
    // A superseded edit does not move the game, so its own seasonId is not checked.
    const { seasonId } = storedRow && game.updatedAt <= storedRow.fields.updatedAt ? storedRow.fields : game;
    const seasonRow = database.seasons.get(seasonId);
    rejectForeignRow(storedRow, ownerId, game.id);
    rejectForeignRow(seasonRow, ownerId, game.id);
    rejectUnless(!hasTombstone(database, ownerId, 'season', seasonId), 'parent_deleted', game.id);
    rejectUnless(!hasTombstone(database, ownerId, 'game', game.id), 'record_deleted', game.id);
    rejectUnless(seasonRow, 'parent_missing', game.id);
    if (storedRow) {
        updateGameRow(database, storedRow, game);
        return;
    }
    rejectUnless(listOwnedRows(database.games, ownerId).length < LIMITS.maxGamesPerAccount, 'limit_exceeded', game.id);
    const revision = database.incrementRevision(ownerId);
    database.games.set(game.id, { ownerId, fields: game, revision, statusUpdatedAt: game.updatedAt, shots: new Map() });
}

export function mergeShot(database: InMemoryDatabase, ownerId: string, shot: ShotInput): void {
    const storedRow = database.shots.get(shot.id);
    const gameRow = database.games.get(shot.gameId);
    if (storedRow?.ownerId === ownerId && storedRow.fields.gameId !== shot.gameId) {
        throw createValidationError({ gameId: ['A shot cannot change game.'] });
    }
    rejectForeignRow(storedRow, ownerId, shot.id);
    rejectForeignRow(gameRow, ownerId, shot.id);
    rejectUnless(!hasTombstone(database, ownerId, 'game', shot.gameId), 'parent_deleted', shot.id);
    rejectUnless(!hasTombstone(database, ownerId, 'shot', shot.id), 'record_deleted', shot.id);
    rejectUnless(gameRow, 'parent_missing', shot.id);
    rejectUnless(storedRow || gameRow.shots.size < LIMITS.maxShotsPerGame, 'limit_exceeded', shot.id);
    if (!storedRow || shot.updatedAt > storedRow.fields.updatedAt) {
        database.shots.set(shot.id, { ownerId, fields: shot });
        gameRow.shots.set(shot.id, shot);
        gameRow.revision = database.incrementRevision(ownerId);
    }
}

export function deleteShot(database: InMemoryDatabase, ownerId: string, id: string): void {
    const gameRow = database.games.get(database.shots.get(id)?.fields.gameId ?? '');
    if (gameRow) {
        gameRow.shots.delete(id);
        gameRow.revision = database.incrementRevision(ownerId);
    }
    database.shots.delete(id);
    addTombstone(database, ownerId, 'shot', id);
}

export function deleteGame(database: InMemoryDatabase, ownerId: string, id: string): void {
    database.games.get(id)?.shots.forEach((shot) => database.shots.delete(shot.id));
    database.games.delete(id);
    addTombstone(database, ownerId, 'game', id);
}

export function listSeasonGames(database: InMemoryDatabase, seasonId: string): GameRow[] {
    return [...database.games.values()].filter((row) => row.fields.seasonId === seasonId);
}

export function deleteSeason(database: InMemoryDatabase, ownerId: string, id: string): void {
    listSeasonGames(database, id).forEach((row) => deleteGame(database, ownerId, row.fields.id));
    database.seasons.delete(id);
    addTombstone(database, ownerId, 'season', id);
}
