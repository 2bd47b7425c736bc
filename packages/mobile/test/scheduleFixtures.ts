import type { GameWithShots, ShotEvent } from '@creasebook/shared';
import { buildCareer, buildGame } from '@creasebook/shared/src/__tests__/builders';

/** A Saturday at noon, in the 2026–27 season. */
export const GAME_DAY_NOON = new Date('2027-01-16T12:00');

type GameOverrides = Partial<GameWithShots>;

/** `startAt` is a local time such as `2027-01-16T16:30`, or milliseconds since the epoch. */
export function buildFinalGame(startAt: string | number, shotEvents: ShotEvent[], overrides: GameOverrides = {}) {
    const timestamp = new Date(startAt).toISOString();
    const stampedShots = shotEvents.map((shot) => ({ ...shot, updatedAt: timestamp }));
    return buildGame(stampedShots, { startAt: timestamp, updatedAt: timestamp, ...overrides });
}

/** The game was last changed at `startAt`. */
export function buildLiveGame(startAt: string | number, shotEvents: ShotEvent[], overrides: GameOverrides = {}) {
    return buildFinalGame(startAt, shotEvents, { status: 'live', result: null, minutesPlayed: null, ...overrides });
}

export function buildScheduledGame(startAt: string | number, overrides: GameOverrides = {}) {
    return buildLiveGame(startAt, [], { status: 'scheduled', ...overrides });
}

/** Links `games` into one season as `buildCareer` does, but keeps each game's `startAt`. */
export function buildSchedule(games: GameWithShots[], startYear = 2026) {
    const career = buildCareer({ [startYear]: games });
    return { seasons: career.seasons, games: career.games.map((game, index) => ({ ...game, startAt: games[index].startAt })) };
}
