import { PERIODS } from './constants';
import type { Game, Season, ShotEvent } from './types';

type OrderedGame = Pick<Game, 'id' | 'startAt'>;
type OrderedShot = Pick<ShotEvent, 'id' | 'period' | 'createdAt'>;
type OrderedSeason = Pick<Season, 'id' | 'startDate'>;

/** Compares by code unit, as PostgreSQL orders UUIDs. `localeCompare` would depend on the phone's locale. */
function compareStrings(first: string, second: string): number {
    return Number(first > second) - Number(first < second);
}

/** Timestamps differ in offset and precision, so they cannot be compared as strings. */
function compareCreationOrder(first: OrderedShot, second: OrderedShot): number {
    return Date.parse(first.createdAt) - Date.parse(second.createdAt) || compareStrings(first.id, second.id);
}

/** Returns a copy ordered by `startAt`, then `id`: oldest first. */
export function sortGames<T extends OrderedGame>(games: readonly T[]): T[] {
    // Each startAt is parsed once instead of in every comparison.
    return games
        .map((game) => ({ game, startTimeMs: Date.parse(game.startAt) }))
        .sort((first, second) => first.startTimeMs - second.startTimeMs || compareStrings(first.game.id, second.game.id))
        .map(({ game }) => game);
}

/** Returns a copy ordered by `period`, then `createdAt`, then `id`. */
export function sortShots<T extends OrderedShot>(shots: readonly T[]): T[] {
    return [...shots].sort(
        (first, second) => PERIODS.indexOf(first.period) - PERIODS.indexOf(second.period) || compareCreationOrder(first, second)
    );
}

/** Returns a copy ordered by `startDate`, then `id`: newest first. */
export function sortSeasons<T extends OrderedSeason>(seasons: readonly T[]): T[] {
    return [...seasons].sort(
        (first, second) => compareStrings(second.startDate, first.startDate) || compareStrings(second.id, first.id)
    );
}

/** Returns the shot with the latest `createdAt` in any period, which is the one that Undo removes. */
export function findLatestShot<T extends OrderedShot>(shots: readonly T[]): T | undefined {
    return [...shots].sort(compareCreationOrder).at(-1);
}
