import { DEFAULT_GAME_FORMAT, findCurrentSeason, type Game, isDateInSeason, type Season } from '@creasebook/shared';
import { deburr, maxBy, uniqBy } from 'es-toolkit';
import moment from 'moment';

import { toGameFormatValues } from './gameFormatSchema';
import type { GameFormValues } from './gameFormSchema';

const MAX_SUGGESTION_COUNT = 6;

/** Returns a blank game in the format of the most recently saved one of `games`. */
export function createNewGameValues(games: readonly Game[], season: Season, startAt: Date): GameFormValues {
    const lastFormat = maxBy(games, (game) => Date.parse(game.updatedAt)) ?? DEFAULT_GAME_FORMAT;
    return { opponent: '', homeAway: 'home', seasonId: season.id, startAt, ...toGameFormatValues(lastFormat) };
}

export function getNextFullHour(now: Date): Date {
    return moment(now).add(1, 'hour').startOf('hour').toDate();
}

/** Returns `date`, or the same time of day on the first day of `season` if the season does not contain it. */
export function moveDateIntoSeason(date: Date, season: Season): Date {
    return isDateInSeason(season, date) ? date : moment(season.startDate).hour(date.getHours()).minute(date.getMinutes()).toDate();
}

/** Returns the id of a season that contains `date`, preferring `selectedSeasonId`, which is also the result if none does. */
export function chooseSeasonId(seasons: readonly Season[], selectedSeasonId: string, date: Date): string {
    const candidates = seasons.filter((season) => isDateInSeason(season, date));
    const season = candidates.find(({ id }) => id === selectedSeasonId) ?? findCurrentSeason(candidates, date);
    return season?.id ?? selectedSeasonId;
}

/** Returns the distinct opponents of `games`, which are ordered oldest first, with the most recent first. */
export function listOpponents(games: readonly Game[]): string[] {
    return uniqBy(games.map((game) => game.opponent).reverse(), (opponent) => opponent.toLowerCase());
}

/** Returns the first few of `opponents` that contain `query`, ignoring letter case and accents. */
export function suggestOpponents(opponents: readonly string[], query: string): string[] {
    const searchText = normalizeSearchText(query);
    return opponents.filter((opponent) => normalizeSearchText(opponent).includes(searchText)).slice(0, MAX_SUGGESTION_COUNT);
}

function normalizeSearchText(text: string): string {
    return deburr(text).trim().toLowerCase();
}
