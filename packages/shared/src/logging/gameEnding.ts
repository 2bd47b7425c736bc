import { getPeriodShots } from './periods';
import { getRegulationPeriods } from '../domain/games';
import type { GameFormat, GameResult, GameWithShots, Period } from '../domain/types';

/** An overtime loss is excluded, because shootout goals are not logged. */
export function isLossWithoutGoals(game: GameWithShots, result: GameResult | null): boolean {
    return result === 'loss' && game.goalsAgainst === 0;
}

/**
 * Returns the regulation periods with no shots. The result is empty when `minutesPlayed` fits in the other periods, since
 * the goaltender then shared the game.
 */
export function findUnloggedPeriods(game: GameWithShots, format: GameFormat, minutesPlayed: number): Period[] {
    const emptyPeriods = getRegulationPeriods(format.periodCount).filter((period) => getPeriodShots(game, period).length === 0);
    const loggedMinutes = (format.periodCount - emptyPeriods.length) * format.periodLengthMin;
    return minutesPlayed > loggedMinutes ? emptyPeriods : [];
}
