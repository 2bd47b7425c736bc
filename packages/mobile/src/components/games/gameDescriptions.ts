import { type Game, type GameFormat, isShutout } from '@creasebook/shared';
import moment from 'moment';

import { formatSaveCount } from '../../charts';
import { formatDate, formatMonthDay, formatRelativeDateTime } from '../../formatting';

/** "Jan 9", or "Jan 9, 2025" for a date that is at least a year from now. */
export function formatGameDate(startAt: string): string {
    return moment().diff(startAt, 'years') === 0 ? formatMonthDay(startAt) : formatDate(startAt);
}

/** "today, 4:30 PM" or "Sunday, 9:00 AM", for the middle of a sentence. */
export function formatInlineStartTime(game: Pick<Game, 'startAt'>, now: Date): string {
    return formatRelativeDateTime(game.startAt, now).replace(/^(Today|Tomorrow|Yesterday)/, (day) => day.toLowerCase());
}

/** "3 × 15 min" */
export function formatGameFormat({ periodCount, periodLengthMin }: GameFormat): string {
    return `${periodCount} × ${periodLengthMin} min`;
}

/** "Jan 9 · 27 of 27 · Shutout" */
export function describeFinalGame(game: Game): string {
    const description = `${formatGameDate(game.startAt)} · ${formatSaveCount(game)}`;
    return isShutout(game) ? `${description} · Shutout` : description;
}
