import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { createAccount } from './client';

export const EARLIER_TIME = '2026-11-07T09:00:00.000Z';
export const BASE_TIME = '2026-11-07T10:00:00.000Z';
export const LATER_TIME = '2026-11-07T11:00:00.000Z';
export const LATEST_TIME = '2026-11-07T12:00:00.000Z';

export const FINAL_FIELDS = { status: 'final', result: 'win', minutesPlayed: 45 };

export function buildSeason(fields: object = {}) {
    return {
        id: randomUUID(),
        name: '2026–27',
        startDate: '2026-09-01',
        endDate: '2027-08-31',
        createdAt: BASE_TIME,
        updatedAt: BASE_TIME,
        ...fields,
    };
}

export function buildGame(seasonId: string, fields: object = {}) {
    return {
        id: randomUUID(),
        seasonId,
        opponent: 'Northside Wolves',
        startAt: BASE_TIME,
        homeAway: 'home',
        periodLengthMin: 15,
        periodCount: 3,
        status: 'live',
        result: null,
        minutesPlayed: null,
        updatedAt: BASE_TIME,
        ...fields,
    };
}

export function buildShot(gameId: string, fields: object = {}) {
    return {
        id: randomUUID(),
        gameId,
        period: '1',
        x: 0.5,
        y: 0.85,
        outcome: 'save',
        shotType: null,
        createdAt: BASE_TIME,
        updatedAt: BASE_TIME,
        ...fields,
    };
}

export function buildSaves(gameId: string, count: number) {
    return range(count).map(() => buildShot(gameId));
}

/** Creates a goaltender whose server data is one season, one live game and one save. */
export async function createOwnerWithGame() {
    const owner = await createAccount();
    const season = buildSeason();
    const game = buildGame(season.id);
    const shot = buildShot(game.id);
    const { cursor } = await owner.syncRecords({ seasons: [season], games: [game], shots: [shot] });
    return { owner, season, game, shot, cursor };
}
