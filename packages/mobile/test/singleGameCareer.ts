import { randomUUID } from 'node:crypto';

import type { GameWithShots, ShotEvent } from '@creasebook/shared';

import { buildGame } from '../../shared/src/__tests__/builders';
import { generateCareer } from '../dev/demo/generateCareer';

export const LIVE_GAME = { status: 'live', result: null, minutesPlayed: null } as const;
export const SCHEDULED_GAME = { ...LIVE_GAME, status: 'scheduled' } as const;

/** Builds a season with one game that starts now. `shots` get unique ids and are created in the given order. */
export function buildSingleGameCareer(ownerId: string, shots: ShotEvent[], gameFields: Partial<GameWithShots> = {}) {
    const { seasons } = generateCareer({ ownerId, gameCount: 0, seasonCount: 1 });
    const gameId = randomUUID();
    const startAt = new Date().toISOString();
    const shotEvents = shots.map((shot, index) => {
        const createdAt = new Date(Date.parse(startAt) + index).toISOString();
        return { ...shot, id: randomUUID(), gameId, ownerId, createdAt, updatedAt: createdAt };
    });
    const game = buildGame(shotEvents, {
        id: gameId,
        ownerId,
        seasonId: seasons[0].id,
        startAt,
        updatedAt: startAt,
        ...gameFields,
    });
    return { seasons, games: [game] };
}
