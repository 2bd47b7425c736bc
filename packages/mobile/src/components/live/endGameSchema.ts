import {
    GAME_RESULTS,
    type GameFormat,
    type GameResult,
    LIMITS,
    type MinutesError,
    parseMinutes,
    type ShotEvent,
} from '@creasebook/shared';
import { z } from 'zod';

import type { GameEnding } from '../../state/records';
import { createGameFormatSchema, type GameFormatValues } from '../games';

export type EndGameValues = GameFormatValues & { result: GameResult | null; minutesPlayed: string };

const MINUTES_ERROR_MESSAGES: Record<MinutesError, string> = {
    empty: 'Enter the minutes played',
    invalid_format: 'Enter minutes like 45, 22.5 or 22:30',
    negative: 'Minutes can’t be negative',
    too_large: `Minutes can’t be more than ${LIMITS.maxMinutesPlayed}`,
};

const resultSchema = z.enum(GAME_RESULTS, 'Choose the team’s result');

const minutesSchema = z.string().transform((text, context) => {
    const parseResult = parseMinutes(text);
    if (!parseResult.isValid) {
        context.addIssue(MINUTES_ERROR_MESSAGES[parseResult.error]);
        return z.NEVER;
    }
    return parseResult.minutes;
});

export function createEndGameSchema(shots: readonly ShotEvent[]): z.ZodType<GameFormat & GameEnding, EndGameValues> {
    return createGameFormatSchema(shots).extend({
        result: resultSchema.nullable().pipe(resultSchema),
        minutesPlayed: minutesSchema,
    });
}
