import { HOME_AWAY_VALUES, type HomeAway, type ShotEvent } from '@creasebook/shared';
import { z } from 'zod';

import { createGameFormatSchema, type GameFormatValues, toGameFormatValues } from './gameFormatSchema';
import type { GameFields } from '../../state/records';
import { createNameSchema, dateSchema } from '../../validation/fieldRules';

export interface GameFormValues extends GameFormatValues {
    opponent: string;
    startAt: Date;
    homeAway: HomeAway;
    seasonId: string;
}

export function createGameFormSchema(shotEvents: readonly ShotEvent[]): z.ZodType<GameFields, GameFormValues> {
    return createGameFormatSchema(shotEvents).extend({
        opponent: createNameSchema('Enter the opponent’s name'),
        startAt: dateSchema.transform((date) => date.toISOString()),
        homeAway: z.enum(HOME_AWAY_VALUES),
        seasonId: z.string(),
    });
}

export function toGameFormValues(game: GameFields): GameFormValues {
    const { opponent, homeAway, seasonId } = game;
    return { opponent, homeAway, seasonId, startAt: new Date(game.startAt), ...toGameFormatValues(game) };
}
