import { getPeriodShots } from './periods';
import { OUTCOMES } from '../domain/constants';
import type { GameWithShots, Period, ShotEvent, ShotTotals } from '../domain/types';
import { hasLocation } from '../rink/coordinates';
import { calculateShotTotals } from '../statistics/totals';

export interface ScoresheetRow {
    period: Period;
    shots: number;
    goals: number;
}

export interface ScoresheetChanges {
    addedShots: Pick<ShotEvent, 'period' | 'outcome' | 'x' | 'y'>[];
    deletedShotIds: string[];
}

/** Returns the totals of the period's located shots, which are the minimum for its scoresheet row. */
export function calculateLocatedTotals(game: GameWithShots, period: Period): ShotTotals {
    return calculateShotTotals(getPeriodShots(game, period).filter(hasLocation));
}

/** Returns the shots with no location to add and delete so that the game's totals equal `rows`. It never deletes a located shot. */
export function planScoresheetChanges(game: GameWithShots, rows: readonly ScoresheetRow[]): ScoresheetChanges {
    const changes: ScoresheetChanges = { addedShots: [], deletedShotIds: [] };
    for (const { period, shots, goals } of rows) {
        const targetCounts = { save: shots - goals, goal: goals };
        for (const outcome of OUTCOMES) {
            const existingShots = getPeriodShots(game, period).filter((shot) => shot.outcome === outcome);
            const countDifference = targetCounts[outcome] - existingShots.length;
            if (countDifference >= 0) {
                changes.addedShots.push(...Array.from({ length: countDifference }, () => ({ period, outcome, x: null, y: null })));
            } else {
                const surplusShots = existingShots.filter((shot) => !hasLocation(shot)).slice(countDifference);
                changes.deletedShotIds.push(...surplusShots.map((shot) => shot.id));
            }
        }
    }
    return changes;
}
