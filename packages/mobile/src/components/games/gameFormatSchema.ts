import { type GameFormat, LIMITS, PERIOD_COUNTS, type ShotEvent } from '@creasebook/shared';
import { z } from 'zod';

import { formatCount } from '../../formatting';

const PERIOD_LENGTH_ERROR = `Enter a whole number from ${LIMITS.minPeriodLengthMin} to ${LIMITS.maxPeriodLengthMin}`;

const gameFormatSchema = z.object({
    periodCount: z.string().transform(Number).pipe(z.literal(PERIOD_COUNTS)),
    periodLengthMin: z
        .string()
        .trim()
        .regex(/^\d{1,3}$/, PERIOD_LENGTH_ERROR)
        .transform(Number)
        .pipe(z.number().min(LIMITS.minPeriodLengthMin, PERIOD_LENGTH_ERROR).max(LIMITS.maxPeriodLengthMin, PERIOD_LENGTH_ERROR)),
});

export type GameFormatValues = z.input<typeof gameFormatSchema>;

/** Returns the rules of `GameFormatFields`. A `periodCount` of 2 is invalid while `shotEvents` has a third-period shot. */
export function createGameFormatSchema(shotEvents: readonly Pick<ShotEvent, 'period'>[]): typeof gameFormatSchema {
    const thirdPeriodShotCount = shotEvents.filter((shot) => shot.period === '3').length;
    return gameFormatSchema.extend({
        periodCount: gameFormatSchema.shape.periodCount.refine(
            (periodCount) => periodCount === 3 || thirdPeriodShotCount === 0,
            `Move or delete the ${formatCount(thirdPeriodShotCount, 'shot')} in P3 first`
        ),
    });
}

export function toGameFormatValues({ periodCount, periodLengthMin }: GameFormat): GameFormatValues {
    return { periodCount: String(periodCount), periodLengthMin: String(periodLengthMin) };
}
