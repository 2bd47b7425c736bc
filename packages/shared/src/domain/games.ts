import { PERIODS } from './constants';
import type { Game, GameFormat, GameWithShots, Period, PeriodCount } from './types';

const LIVE_GAME_TIMEOUT_MS = 2 * 60 * 60 * 1000;

export function getRegulationMinutes(format: GameFormat): number {
    return format.periodLengthMin * format.periodCount;
}

export function getRegulationPeriods(periodCount: PeriodCount): Period[] {
    return PERIODS.slice(0, periodCount);
}

/** Returns the periods in which a shot can be recorded: the regulation periods and overtime. */
export function getSelectablePeriods(periodCount: PeriodCount): Period[] {
    return [...getRegulationPeriods(periodCount), 'OT'];
}

/** `minutesPlayed` may exceed the regulation length, so that a 1–0 overtime win counts. */
export function isShutout(game: GameFormat & Pick<Game, 'status' | 'shots' | 'goalsAgainst' | 'minutesPlayed'>): boolean {
    return (
        game.status === 'final' &&
        game.shots > 0 &&
        game.goalsAgainst === 0 &&
        (game.minutesPlayed ?? 0) >= getRegulationMinutes(game)
    );
}

/** Returns the latest `updatedAt` of the game and its shots. Recording a shot does not change the game's own. */
function getLastChangeTime(game: GameWithShots): Date {
    return new Date(Math.max(Date.parse(game.updatedAt), ...game.shotEvents.map((shot) => Date.parse(shot.updatedAt))));
}

/** A live game is stale outside its own local calendar day, or two hours after its last change. */
export function isGameStale(game: GameWithShots, now: Date): boolean {
    if (game.status !== 'live') {
        return false;
    }
    const isGameDay = new Date(game.startAt).toDateString() === now.toDateString();
    return !isGameDay || now.getTime() - getLastChangeTime(game).getTime() > LIVE_GAME_TIMEOUT_MS;
}
