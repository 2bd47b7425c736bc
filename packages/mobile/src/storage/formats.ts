import { z } from 'zod';

import { gameSchema, gameWithShotsSchema, seasonSchema, shotSchema } from './recordSchemas';
import type { Cursor, GameEntry, SeasonEntry } from './types';
import type { ValueFormat } from './valueFormat';

const rejectionSchema = z.object({ code: z.string(), fieldNames: z.array(z.string()) });

const entrySchema = z.object({ isDeletedOnServer: z.boolean(), hasDeletionConflict: z.boolean() });

export const SEASONS_FORMAT: ValueFormat<Record<string, SeasonEntry>> = {
    version: 1,
    schema: z.record(
        z.string(),
        entrySchema.extend({
            serverVersion: seasonSchema.nullable(),
            edit: seasonSchema.nullable(),
            isDeleted: z.boolean(),
            rejection: rejectionSchema.nullable(),
        })
    ),
};

/** In version 1, a shot always has `x` and `y` and has no `netZone`, which `shotSchema` defaults to null. */
export const GAME_FORMAT: ValueFormat<GameEntry> = {
    version: 2,
    schema: entrySchema.extend({
        serverVersion: gameWithShotsSchema.nullable(),
        edit: gameSchema.nullable(),
        shotEdits: z.record(z.string(), shotSchema),
        deletedShotIds: z.array(z.string()),
        deletion: z.object({ shotIds: z.array(z.string()) }).nullable(),
        rejections: z.record(z.string(), rejectionSchema),
    }),
};

export const CURSOR_FORMAT: ValueFormat<Cursor> = {
    version: 1,
    schema: z.object({ revision: z.int().nonnegative(), hasReachedEnd: z.boolean() }),
};

export const DEVICE_ID_FORMAT: ValueFormat<string> = { version: 1, schema: z.guid() };
