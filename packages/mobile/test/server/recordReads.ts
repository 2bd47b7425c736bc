import { sortBy } from 'es-toolkit';

import { HttpError } from './http';
import { type GameRow, type InMemoryDatabase, listOwnedRows, type RecordRow } from './InMemoryDatabase';
import type { GameInput, RecordType, SeasonInput, ShotInput } from './schemas';

const FEED_PAGE_SIZE = 100;

type Owned<Fields> = Fields & { ownerId: string };
type GameOutput = Owned<GameInput> & { shots: number; saves: number; goalsAgainst: number };
type GameWithShotsOutput = GameOutput & { shotEvents: Owned<ShotInput>[] };

interface ChangesPage {
    cursor: number;
    hasMore: boolean;
    seasons: Owned<SeasonInput>[];
    games: GameWithShotsOutput[];
    deletions: { type: RecordType; id: string }[];
}

export function serializeRow<Fields>({ ownerId, fields }: RecordRow<Fields>): Owned<Fields> {
    return { ...fields, ownerId };
}

export function serializeGame(row: GameRow): GameOutput {
    const saves = [...row.shots.values()].filter((shot) => shot.outcome === 'save').length;
    return { ...serializeRow(row), shots: row.shots.size, saves, goalsAgainst: row.shots.size - saves };
}

export function serializeGameWithShots(row: GameRow): GameWithShotsOutput {
    const shots = sortBy([...row.shots.values()], ['period', 'createdAt', 'id']);
    return { ...serializeGame(row), shotEvents: shots.map((fields) => serializeRow({ ownerId: row.ownerId, fields })) };
}

export function listOrderedGames(database: InMemoryDatabase, ownerId: string): GameRow[] {
    return sortBy(listOwnedRows(database.games, ownerId), [(row) => row.fields.startAt, (row) => row.fields.id]);
}

export function requireValidCursor(database: InMemoryDatabase, ownerId: string, cursor: number): void {
    if (cursor > database.getRevision(ownerId)) {
        throw new HttpError(409, 'cursor_invalid', `cursor ${cursor} is ahead of revision ${database.getRevision(ownerId)}.`);
    }
}

/** Returns one page of the changes after `cursor`, plus the owner's records whose id is in `namedIds`. */
export function readChanges(database: InMemoryDatabase, ownerId: string, cursor: number, namedIds: Set<unknown>): ChangesPage {
    const seasons = listOwnedRows(database.seasons, ownerId);
    const games = listOwnedRows(database.games, ownerId);
    const tombstones = listOwnedRows(database.tombstonesByKey, ownerId).filter((tombstone) => tombstone.type !== 'shot');
    const changedRows = [...seasons, ...games, ...tombstones].filter((row) => row.revision > cursor);
    const pageRows = sortBy(changedRows, ['revision']).slice(0, FEED_PAGE_SIZE);
    return {
        cursor: Math.max(cursor, ...pageRows.map((row) => row.revision)),
        hasMore: changedRows.length > FEED_PAGE_SIZE,
        seasons: seasons.filter((row) => pageRows.includes(row) || namedIds.has(row.fields.id)).map(serializeRow),
        games: games.filter((row) => pageRows.includes(row) || namedIds.has(row.fields.id)).map(serializeGameWithShots),
        deletions: tombstones.filter((row) => pageRows.includes(row) || namedIds.has(row.id)).map(({ type, id }) => ({ type, id })),
    };
}
