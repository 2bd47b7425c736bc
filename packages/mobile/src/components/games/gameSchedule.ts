import { type Game, type GameWithShots, getRegulationMinutes, isGameStale } from '@creasebook/shared';
import { groupBy } from 'es-toolkit';
import moment from 'moment';

type GamePhase = 'upcoming' | 'overdue' | 'live' | 'stale' | 'final';

/** A scheduled game is overdue once its regulation length has passed since `startAt`. Until then it can start late. */
export function isGameOverdue(game: Game, now: Date): boolean {
    return game.status === 'scheduled' && moment(now).diff(game.startAt, 'minutes') >= getRegulationMinutes(game);
}

/** Compares calendar days in the phone's time zone. */
export function isGameToday(game: Game, now: Date): boolean {
    return moment(game.startAt).isSame(now, 'day');
}

function getGamePhase(game: GameWithShots, now: Date): GamePhase {
    if (game.status === 'scheduled') {
        return isGameOverdue(game, now) ? 'overdue' : 'upcoming';
    }
    return isGameStale(game, now) ? 'stale' : game.status;
}

/** Groups `games`, which are ordered oldest first. Each group starts with its game that is nearest to `now`. */
export function groupGamesByPhase(games: readonly GameWithShots[], now: Date): Record<GamePhase, GameWithShots[]> {
    const { upcoming = [], overdue = [], live = [], stale = [], final = [] } = groupBy(games, (game) => getGamePhase(game, now));
    return { upcoming, overdue: overdue.reverse(), live: live.reverse(), stale: stale.reverse(), final: final.reverse() };
}
