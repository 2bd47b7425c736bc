import { sumShotTotals } from './totals';
import type { GameWithShots, ShotTotals } from '../domain/types';

export const ROLLING_GAME_COUNT = 5;

export interface TrendPoint {
    game: GameWithShots;
    /** The pooled totals of this game and the four before it, or as many as exist. */
    rollingTotals: ShotTotals;
}

/** Returns a point for each of `games` that had shots. `games` must be in `sortGames` order. */
export function calculateTrend(games: readonly GameWithShots[]): TrendPoint[] {
    const gamesWithShots = games.filter((game) => game.shots > 0);
    return gamesWithShots.map((game, index) => ({
        game,
        rollingTotals: sumShotTotals(gamesWithShots.slice(Math.max(0, index + 1 - ROLLING_GAME_COUNT), index + 1)),
    }));
}
