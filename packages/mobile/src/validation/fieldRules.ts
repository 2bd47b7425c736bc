import { LIMITS } from '@creasebook/shared';
import { z } from 'zod';

/** Returns the rule for a name: trimmed, and 1 to 40 code points long. `emptyMessage` is shown for a blank value. */
export function createNameSchema(emptyMessage: string): z.ZodString {
    return z
        .string()
        .trim()
        .min(1, emptyMessage)
        .refine((name) => Array.from(name).length <= LIMITS.maxNameLength, `Use ${LIMITS.maxNameLength} characters or fewer`);
}

/** Checks the local year, which a calendar date stores, and the UTC year, which an instant stores. */
export const dateSchema = z
    .date()
    .refine(
        (date) => [date.getFullYear(), date.getUTCFullYear()].every((year) => year >= LIMITS.minYear && year <= LIMITS.maxYear),
        `Choose a year from ${LIMITS.minYear} to ${LIMITS.maxYear}`
    );
