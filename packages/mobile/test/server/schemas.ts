import {
    CATCHING_HANDS,
    GAME_RESULTS,
    GAME_STATUSES,
    HOME_AWAY_VALUES,
    NET_ZONES,
    OUTCOMES,
    PERIOD_COUNTS,
    PERIODS,
    RELATIONS,
    REMINDER_LEAD_HOURS,
    ROLES,
    SHOT_TYPES,
} from '@creasebook/shared';
import { round } from 'es-toolkit';
import { z } from 'zod';

const isInSupportedYears = (value: string): boolean => value >= '1970' && value < '2201';

export const idSchema = z.guid();
const nameSchema = z
    .string()
    .trim()
    .refine((value) => value.length > 0 && [...value].length <= 40 && !value.includes('\0'));
const dateSchema = z.iso.date().refine(isInSupportedYears);
const timeSchema = z.iso
    .datetime({ offset: true })
    .refine((value) => isInSupportedYears(value) && !/\.\d{4}/.test(value))
    .transform((value) => new Date(value).toISOString());
const coordinateSchema = z
    .number()
    .min(0)
    .max(1)
    .transform((value) => round(value, 4))
    .nullable();

export const profileSchema = z.object({ displayName: nameSchema, role: z.enum(ROLES) });

export const userFieldsSchema = z.object({
    displayName: nameSchema,
    pushEnabled: z.boolean(),
    reminderLeadHours: z.literal(REMINDER_LEAD_HOURS),
    achievementAlerts: z.boolean(),
    catchingHand: z.enum(CATCHING_HANDS),
});

export const relationSchema = z.enum(RELATIONS);

export const seasonSchema = z
    .object({
        id: idSchema,
        name: nameSchema,
        startDate: dateSchema,
        endDate: dateSchema,
        createdAt: timeSchema,
        updatedAt: timeSchema,
    })
    .refine((season) => season.startDate < season.endDate, { path: ['endDate'], error: 'endDate must be after startDate.' });

export const gameSchema = z
    .object({
        id: idSchema,
        seasonId: idSchema,
        opponent: nameSchema,
        startAt: timeSchema,
        homeAway: z.enum(HOME_AWAY_VALUES),
        periodLengthMin: z.int().min(1).max(30).default(15),
        periodCount: z.literal(PERIOD_COUNTS).default(3),
        status: z.enum(GAME_STATUSES).default('scheduled'),
        result: z.enum(GAME_RESULTS).nullable().default(null),
        minutesPlayed: z.number().min(0).max(240).nullable().default(null),
        updatedAt: timeSchema,
    })
    .refine((game) => game.status !== 'final' || game.result !== null, { path: ['result'], error: 'A final game needs result.' })
    .refine((game) => game.status !== 'final' || game.minutesPlayed !== null, {
        path: ['minutesPlayed'],
        error: 'A final game needs minutesPlayed.',
    });

export const shotSchema = z
    .object({
        id: idSchema,
        gameId: idSchema,
        period: z.enum(PERIODS),
        x: coordinateSchema,
        y: coordinateSchema,
        outcome: z.enum(OUTCOMES),
        shotType: z.enum(SHOT_TYPES).nullable().default(null),
        netZone: z.enum(NET_ZONES).nullable().default(null),
        deviceId: idSchema.nullable().default(null),
        createdAt: timeSchema,
        updatedAt: timeSchema,
    })
    .refine((shot) => (shot.x === null) === (shot.y === null), { path: ['x'], error: 'x and y must both be null or both be set.' })
    .refine((shot) => shot.netZone === null || shot.outcome === 'goal', { path: ['netZone'], error: 'Only a goal has netZone.' });

export const deletionSchema = z.object({
    type: z.enum(['season', 'game', 'shot']),
    id: idSchema,
    shotIds: z.array(idSchema).default([]),
});

export type Profile = z.infer<typeof profileSchema>;
export type UserFields = z.infer<typeof userFieldsSchema>;
export type Relation = z.infer<typeof relationSchema>;
export type SeasonInput = z.infer<typeof seasonSchema>;
export type GameInput = z.infer<typeof gameSchema>;
export type ShotInput = z.infer<typeof shotSchema>;
export type Deletion = z.infer<typeof deletionSchema>;
export type RecordType = Deletion['type'];
