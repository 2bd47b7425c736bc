import { randomUUID } from 'node:crypto';

import type { GameWithShots, Season, ShotEvent } from '../domain/types';

const TIMESTAMP = '2027-01-09T20:00:00Z';

/** Builds a first-period save from the slot. */
export function buildShot(overrides: Partial<ShotEvent> = {}): ShotEvent {
    return {
        id: 'shot',
        gameId: 'game',
        ownerId: 'owner',
        period: '1',
        x: 0.5,
        y: 0.85,
        outcome: 'save',
        shotType: null,
        netZone: null,
        deviceId: null,
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
        ...overrides,
    };
}

/** Builds `saveCount` saves followed by `goalCount` goals. */
export function buildShots(saveCount: number, goalCount: number, overrides: Partial<ShotEvent> = {}): ShotEvent[] {
    return Array.from({ length: saveCount + goalCount }, (_, index) =>
        buildShot({ outcome: index < saveCount ? 'save' : 'goal', ...overrides })
    );
}

/** Builds a final 3 × 15 win, played in full, whose totals agree with `shotEvents`. */
export function buildGame(shotEvents: ShotEvent[] = [], overrides: Partial<GameWithShots> = {}): GameWithShots {
    const saves = shotEvents.filter((shot) => shot.outcome === 'save').length;
    return {
        id: 'game',
        ownerId: 'owner',
        seasonId: 'season',
        opponent: 'Harbour Hawks',
        startAt: TIMESTAMP,
        homeAway: 'home',
        periodLengthMin: 15,
        periodCount: 3,
        status: 'final',
        result: 'win',
        minutesPlayed: 45,
        shots: shotEvents.length,
        saves,
        goalsAgainst: shotEvents.length - saves,
        updatedAt: TIMESTAMP,
        shotEvents,
        ...overrides,
    };
}

/** Builds a season from September of `startYear` to August, named like `2026–27`. */
export function buildSeason(startYear: number, overrides: Partial<Season> = {}): Season {
    return {
        id: 'season',
        ownerId: 'owner',
        name: `${startYear}–${(startYear + 1) % 100}`,
        startDate: `${startYear}-09-01`,
        endDate: `${startYear + 1}-08-31`,
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
        ...overrides,
    };
}

/** Links the games into records that a server accepts. Each season's games are played on consecutive days from October 1. */
export function buildCareer(gamesByStartYear: Record<number, GameWithShots[]>): { seasons: Season[]; games: GameWithShots[] } {
    const seasons: Season[] = [];
    const games: GameWithShots[] = [];
    for (const [startYear, seasonGames] of Object.entries(gamesByStartYear)) {
        const season = buildSeason(Number(startYear), { id: randomUUID() });
        seasons.push(season);
        for (const [gameIndex, game] of seasonGames.entries()) {
            const gameId = randomUUID();
            const getTimestamp = (minute: number) =>
                new Date(Date.UTC(Number(startYear), 9, 1 + gameIndex, 19, minute)).toISOString();
            const shotEvents = game.shotEvents.map((shot, index) => ({
                ...shot,
                id: randomUUID(),
                gameId,
                createdAt: getTimestamp(index),
            }));
            games.push({ ...game, id: gameId, seasonId: season.id, startAt: getTimestamp(0), shotEvents });
        }
    }
    return { seasons, games };
}
