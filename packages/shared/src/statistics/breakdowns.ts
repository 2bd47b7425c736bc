import { PERIODS, SHOT_TYPES } from '../domain/constants';
import { getRegulationPeriods } from '../domain/games';
import type { GameWithShots, NetZone, Period, ShotEvent, ShotTotals, ShotType } from '../domain/types';
import { hasLocation } from '../rink/coordinates';
import { DANGER_ZONES, type DangerZone, getDangerZone } from '../rink/dangerZones';

export interface KeyedTotals<Key> extends ShotTotals {
    key: Key;
}

/** Returns one row per entry of `keys`, in that order. A shot for which `getKey` returns null is left out. */
export function calculateTotalsByKey<Key>(
    games: readonly GameWithShots[],
    keys: readonly Key[],
    getKey: (shot: ShotEvent) => Key | null
): KeyedTotals<Key>[] {
    const rows = keys.map((key) => ({ key, shots: 0, saves: 0, goalsAgainst: 0 }));
    const rowsByKey = new Map<Key | null, ShotTotals>(rows.map((row) => [row.key, row]));
    for (const game of games) {
        for (const shot of game.shotEvents) {
            const row = rowsByKey.get(getKey(shot));
            if (row) {
                row.shots += 1;
                row.saves += Number(shot.outcome === 'save');
                row.goalsAgainst = row.shots - row.saves;
            }
        }
    }
    return rows;
}

/** Returns a row for every regulation period of `games`, and for any other period that has shots. */
export function calculatePeriodTotals(games: readonly GameWithShots[]): KeyedTotals<Period>[] {
    const regulationPeriods = new Set(games.flatMap((game) => getRegulationPeriods(game.periodCount)));
    return calculateTotalsByKey(games, PERIODS, (shot) => shot.period).filter(
        (row) => row.shots > 0 || regulationPeriods.has(row.key)
    );
}

/** Returns a row for every zone. Shots with no location are left out. */
export function calculateDangerZoneTotals(games: readonly GameWithShots[]): KeyedTotals<DangerZone>[] {
    return calculateTotalsByKey(games, DANGER_ZONES, (shot) => (hasLocation(shot) ? getDangerZone(shot) : null));
}

/** Returns a row for each shot type that occurs, the most frequent first. */
export function calculateShotTypeTotals(games: readonly GameWithShots[]): KeyedTotals<ShotType>[] {
    return calculateTotalsByKey(games, SHOT_TYPES, (shot) => shot.shotType)
        .filter((row) => row.shots > 0)
        .sort((first, second) => second.shots - first.shots);
}

/** Goals with no `netZone` are left out. */
export function countGoalsByNetZone(games: readonly GameWithShots[]): Record<NetZone, number> {
    const goalCounts = { glove_high: 0, glove_low: 0, blocker_high: 0, blocker_low: 0, five_hole: 0 };
    for (const game of games) {
        for (const shot of game.shotEvents) {
            if (shot.netZone && shot.outcome === 'goal') {
                goalCounts[shot.netZone] += 1;
            }
        }
    }
    return goalCounts;
}
