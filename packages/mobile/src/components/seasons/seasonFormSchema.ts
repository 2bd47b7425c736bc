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

/** Returns the September-to-August season that contains `today`, named like "2026–27", or the next one if that name is in use. */
export function createNewSeasonValues(today: Date, existingNames: readonly string[]): SeasonFormValues {
    const startYear = today.getMonth() >= SEPTEMBER ? today.getFullYear() : today.getFullYear() - 1;
    const values = createValuesForYear(startYear);
    return existingNames.some((name) => name.startsWith(values.name)) ? createValuesForYear(startYear + 1) : values;
}

function createValuesForYear(startYear: number): SeasonFormValues {
    return {
        name: `${startYear}–${String(startYear + 1).slice(-2)}`,
        startDate: new Date(startYear, SEPTEMBER, 1),
        endDate: new Date(startYear + 1, AUGUST, 31),
    };
}
