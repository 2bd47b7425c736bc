import { type Game, getRegulationMinutes } from '@creasebook/shared';
import moment from 'moment';

/** A scheduled game is overdue once its regulation length has passed since `startAt`. Until then it can start late. */
export function isGameOverdue(game: Game, now: Date): boolean {
    return game.status === 'scheduled' && moment(now).diff(game.startAt, 'minutes') >= getRegulationMinutes(game);
}

export function isGameUpcoming(game: Game, now: Date): boolean {
    return game.status === 'scheduled' && !isGameOverdue(game, now);
}

/** Compares calendar days in the phone's time zone. */
export function isGameToday(game: Game, now: Date): boolean {
    return moment(game.startAt).isSame(now, 'day');
}
