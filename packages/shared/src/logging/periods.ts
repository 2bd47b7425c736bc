import { PERIODS } from '../domain/constants';
import { getSelectablePeriods } from '../domain/games';
import type { GameWithShots, Period, ShotEvent } from '../domain/types';

export interface PeriodMove {
    shotIds: string[];
    period: Period;
}

export function getPeriodShots(game: GameWithShots, period: Period): ShotEvent[] {
    return game.shotEvents.filter((shot) => shot.period === period);
}

/** Returns `selectedPeriod` if the game's format has it, otherwise the last period with a shot, otherwise the first period. */
export function getCurrentPeriod(game: GameWithShots, selectedPeriod?: Period): Period {
    const periods = getSelectablePeriods(game.periodCount);
    if (selectedPeriod && periods.includes(selectedPeriod)) {
        return selectedPeriod;
    }
    return periods.findLast((period) => getPeriodShots(game, period).length > 0) ?? '1';
}

/** Plans moving `firstShot` and the later shots of its period to the next period. Returns null when there is no next period. */
export function planPeriodMove(game: GameWithShots, firstShot: ShotEvent): PeriodMove | null {
    const periods = getSelectablePeriods(game.periodCount);
    const nextPeriod = periods.find((_period, index) => periods[index - 1] === firstShot.period);
    if (!nextPeriod) {
        return null;
    }
    const shotIds = getPeriodShots(game, firstShot.period).map((shot) => shot.id);
    return { shotIds: shotIds.slice(shotIds.indexOf(firstShot.id)), period: nextPeriod };
}

/** Returns the one-based position in `game.shotEvents` of the next shot that is recorded in `period`. */
export function getNextShotNumber(game: GameWithShots, period: Period): number {
    return game.shotEvents.filter((shot) => PERIODS.indexOf(shot.period) <= PERIODS.indexOf(period)).length + 1;
}
