import { sumBy } from 'es-toolkit';

import type { ShotEvent, ShotTotals } from '../domain/types';

export function calculateShotTotals(shots: readonly Pick<ShotEvent, 'outcome'>[]): ShotTotals {
    const goalsAgainst = shots.filter((shot) => shot.outcome === 'goal').length;
    return { shots: shots.length, saves: shots.length - goalsAgainst, goalsAgainst };
}

/** Pools the totals of games, periods or cells. */
export function sumShotTotals(items: readonly ShotTotals[]): ShotTotals {
    const shots = sumBy(items, (item) => item.shots);
    const saves = sumBy(items, (item) => item.saves);
    return { shots, saves, goalsAgainst: shots - saves };
}
