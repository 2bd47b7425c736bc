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

export const GAME_STATUSES = ['scheduled', 'live', 'final'] as const;

export const profileSchema = z.object({ displayName: nameSchema, role: z.enum(['goaltender', 'viewer']) });

export const userFieldsSchema = z.object({
    displayName: nameSchema,
    pushEnabled: z.boolean(),
    reminderLeadHours: z.literal([0, 1, 3, 24]),
    achievementAlerts: z.boolean(),
    catchingHand: z.enum(['left', 'right']),
});

export const relationSchema = z.enum(['parent', 'coach', 'trainer']);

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
        homeAway: z.enum(['home', 'away']),
        periodLengthMin: z.int().min(1).max(30).default(15),
        periodCount: z.literal([2, 3]).default(3),
        status: z.enum(GAME_STATUSES).default('scheduled'),
        result: z.enum(['win', 'loss', 'tie', 'otl']).nullable().default(null),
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
        period: z.enum(['1', '2', '3', 'OT']),
        x: coordinateSchema,
        y: coordinateSchema,
        outcome: z.enum(['save', 'goal']),
        shotType: z
            .enum(['wrist', 'slap', 'snap', 'backhand', 'deflection', 'rebound', 'breakaway', 'penalty_shot'])
            .nullable()
            .default(null),
        netZone: z.enum(['glove_high', 'glove_low', 'blocker_high', 'blocker_low', 'five_hole']).nullable().default(null),
        deviceId: idSchema.nullable().default(null),
        createdAt: timeSchema,
        updatedAt: timeSchema,
    })
    .refine((shot) => (shot.x === null) === (shot.y === null), { path: ['x'], error: 'x and y must both be null or both be set.' });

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
