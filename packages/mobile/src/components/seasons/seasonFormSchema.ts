import moment from 'moment';
import { z } from 'zod';

import type { SeasonFields } from '../../state/records';
import { createNameSchema, dateSchema } from '../../validation/fieldRules';

const SEPTEMBER = 8;
const AUGUST = 7;

/** Uses the phone's calendar day: `toISOString` would shift an evening west of UTC to the next day. */
function toCalendarDate(date: Date): string {
    return moment(date).format('YYYY-MM-DD');
}

export const seasonFormSchema = z
    .object({ name: createNameSchema('Enter a name for the season'), startDate: dateSchema, endDate: dateSchema })
    .refine(({ startDate, endDate }) => moment(startDate).isBefore(endDate, 'day'), {
        path: ['endDate'],
        error: 'The end date must be after the start date',
    })
    .transform(({ name, startDate, endDate }) => ({
        name,
        startDate: toCalendarDate(startDate),
        endDate: toCalendarDate(endDate),
    }));

export type SeasonFormValues = z.input<typeof seasonFormSchema>;

export function toSeasonFormValues({ name, startDate, endDate }: SeasonFields): SeasonFormValues {
    return { name, startDate: moment(startDate).toDate(), endDate: moment(endDate).toDate() };
}

/** Returns the September-to-August season that contains `today`, named like "2026–27", or the next one whose name is unused. */
export function createNewSeasonValues(today: Date, existingNames: readonly string[]): SeasonFormValues {
    let startYear = today.getMonth() >= SEPTEMBER ? today.getFullYear() : today.getFullYear() - 1;
    while (existingNames.some((name) => name.includes(formatSeasonName(startYear)))) {
        startYear += 1;
    }
    return {
        name: formatSeasonName(startYear),
        startDate: new Date(startYear, SEPTEMBER, 1),
        endDate: new Date(startYear + 1, AUGUST, 31),
    };
}

function formatSeasonName(startYear: number): string {
    return `${startYear}–${String(startYear + 1).slice(-2)}`;
}
