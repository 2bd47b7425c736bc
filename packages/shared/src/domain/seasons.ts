import { minBy } from 'es-toolkit';

import { sortSeasons } from './ordering';
import type { Season } from './types';

type DateRange = Pick<Season, 'startDate' | 'endDate'>;

/** Returns the milliseconds between the local calendar day of `date` and `range`, or 0 when the range contains it. */
function calculateDistanceToRange(range: DateRange, date: Date): number {
    // Date.parse reads a date-only string as midnight UTC, so the local day is converted to the same form.
    const calendarDay = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
    return Math.max(0, Date.parse(range.startDate) - calendarDay, calendarDay - Date.parse(range.endDate));
}

/** Compares the calendar day of `date` in the phone's time zone. Both end dates are included. */
export function isDateInSeason(season: DateRange, date: Date): boolean {
    return calculateDistanceToRange(season, date) === 0;
}

/** Returns the season that contains `today`, otherwise the nearest. Of several, it is the one that started last. */
export function findCurrentSeason<T extends DateRange & Pick<Season, 'id'>>(seasons: readonly T[], today: Date): T | undefined {
    return minBy(sortSeasons(seasons), (season) => calculateDistanceToRange(season, today));
}
