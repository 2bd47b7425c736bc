import { PERIODS } from '../domain/constants';
import type { ShotEvent } from '../domain/types';
import { hasLocation } from '../rink/coordinates';

type StreakShot = Pick<ShotEvent, 'period' | 'outcome' | 'x' | 'y'>;

export interface SaveStreak {
    current: number;
    best: number;
}

export const EMPTY_SAVE_STREAK: SaveStreak = { current: 0, best: 0 };

/**
 * Returns `streak` after one game's `shots`, which must be in `sortShots` order.
 * Shots with no location have no known order, so a period with a goal and any such shot resets the streak and adds nothing.
 */
export function advanceSaveStreak(streak: SaveStreak, shots: readonly StreakShot[]): SaveStreak {
    let { current, best } = streak;
    for (const period of PERIODS) {
        const periodShots = shots.filter((shot) => shot.period === period);
        if (!periodShots.every(hasLocation) && periodShots.some((shot) => shot.outcome === 'goal')) {
            current = 0;
            continue;
        }
        for (const shot of periodShots) {
            current = shot.outcome === 'save' ? current + 1 : 0;
            best = Math.max(best, current);
        }
    }
    return { current, best };
}

/** Returns the streak across `games`, which must be in `sortGames` order. */
export function calculateSaveStreak(games: readonly { shotEvents: readonly StreakShot[] }[]): SaveStreak {
    return games.reduce((streak, game) => advanceSaveStreak(streak, game.shotEvents), EMPTY_SAVE_STREAK);
}
