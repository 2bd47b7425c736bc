import {
    type Game,
    GAME_RESULTS,
    GAME_STATUSES,
    type GameWithShots,
    HOME_AWAY_VALUES,
    NET_ZONES,
    OUTCOMES,
    PERIOD_COUNTS,
    PERIODS,
    type Season,
    SHOT_TYPES,
    type ShotEvent,
} from '@creasebook/shared';
import { z } from 'zod';

// These schemas check types, not ranges or lengths: a record that the server refuses must still load, so that it can be fixed.

export const seasonSchema = z.object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    createdAt: z.string(),
    updatedAt: z.string(),
}) satisfies z.ZodType<Season>;

export const gameSchema = z.object({
    id: z.string(),
    ownerId: z.string(),
    seasonId: z.string(),
    opponent: z.string(),
    startAt: z.string(),
    homeAway: z.enum(HOME_AWAY_VALUES),
    periodLengthMin: z.number(),
    periodCount: z.literal(PERIOD_COUNTS),
    status: z.enum(GAME_STATUSES),
    result: z.enum(GAME_RESULTS).nullable(),
    minutesPlayed: z.number().nullable(),
    shots: z.number(),
    saves: z.number(),
    goalsAgainst: z.number(),
    updatedAt: z.string(),
}) satisfies z.ZodType<Game>;

export const shotSchema = z.object({
    id: z.string(),
    gameId: z.string(),
    ownerId: z.string(),
    period: z.enum(PERIODS),
    x: z.number().nullable(),
    y: z.number().nullable(),
    outcome: z.enum(OUTCOMES),
    shotType: z.enum(SHOT_TYPES).nullable(),
    netZone: z.enum(NET_ZONES).nullable().default(null),
    deviceId: z.string().nullable(),
    createdAt: z.string(),
    updatedAt: z.string(),
}) satisfies z.ZodType<ShotEvent>;

export const gameWithShotsSchema = gameSchema.extend({ shotEvents: z.array(shotSchema) }) satisfies z.ZodType<GameWithShots>;
