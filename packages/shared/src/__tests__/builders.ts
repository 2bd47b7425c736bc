import type { GameWithShots, ShotEvent } from '../domain/types';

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
