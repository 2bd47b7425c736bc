import { range } from 'es-toolkit';

import { sortShots } from '../../domain/ordering';
import type { GameWithShots, ShotEvent } from '../../domain/types';
import { calculateShotTotals } from '../../statistics/totals';

const FIRST_START_MS = Date.parse('2026-10-01T12:00:00Z');
const DAY_MS = 86_400_000;
const GAME_DEFAULTS = { status: 'final', periodLengthMin: 15, periodCount: 3, minutesPlayed: 45 };

interface CaseShots {
    period: string;
    outcome: string;
    count: number;
    isLocated?: boolean;
}

interface CaseGame {
    repeatCount?: number;
    shots: CaseShots[];
}

function createShots(caseShots: CaseShots[]): ShotEvent[] {
    return caseShots
        .flatMap((run) => range(run.count).map(() => run))
        .map(({ period, outcome, isLocated = true }, index) => {
            const coordinate = isLocated ? 0.5 : null;
            const createdAt = new Date(FIRST_START_MS + index).toISOString();
            return { id: String(index), period, outcome, x: coordinate, y: coordinate, createdAt } as ShotEvent;
        });
}

/** Expands the `games` of one entry of badgeCases.json. docs/badges-and-reminders.md describes the format. */
export function createCaseGames(caseGames: CaseGame[]): GameWithShots[] {
    return caseGames
        .flatMap(({ repeatCount = 1, ...caseGame }) => range(repeatCount).map(() => caseGame))
        .map(({ shots, ...fields }, index) => {
            const shotEvents = sortShots(createShots(shots));
            const id = String(index).padStart(4, '0');
            const startAt = new Date(FIRST_START_MS + index * DAY_MS).toISOString();
            return { ...GAME_DEFAULTS, id, startAt, ...fields, ...calculateShotTotals(shotEvents), shotEvents } as GameWithShots;
        });
}
