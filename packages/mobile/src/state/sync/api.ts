import type { SyncRequest } from '@creasebook/shared';
import { isPlainObject, omit } from 'es-toolkit';
import { z } from 'zod';

import { OfflineError } from '../../services/api';
import { type CacheScope, gameWithShotsSchema, seasonSchema } from '../../storage';
import type { ChangePage, UploadBatch } from '../records';
import { requestApi } from '../session';
import type { AppThunk } from '../types';

const rejectionSchema = z.object({
    type: z.enum(['season', 'game', 'shot']),
    id: z.string(),
    code: z.string(),
    fields: z.record(z.string(), z.unknown()).optional(),
});

const feedSchema = z.object({
    cursor: z.int().nonnegative(),
    hasMore: z.boolean(),
    seasons: z.array(seasonSchema),
    games: z.array(gameWithShotsSchema),
    deletions: z.array(z.object({ type: z.enum(['season', 'game']), id: z.string() })),
});

const syncResponseSchema = feedSchema.extend({
    rejections: z.array(rejectionSchema),
});

/** A response marks changes as synced and is then stored, so it is validated first. */
function parseResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
    if (!isPlainObject(body) || !('cursor' in body)) {
        throw new OfflineError('The response has no cursor, so it is not from the API');
    }
    return schema.parse(body);
}

/** Uploads `batch` for the goaltender `userId` and returns the page after `cursor`. */
export function postSync(userId: string, cursor: number, batch: UploadBatch): AppThunk<Promise<ChangePage>> {
    return async (dispatch) => {
        const deletions = batch.deletions.map((deletion) => (deletion.type === 'shot' ? omit(deletion, ['gameId']) : deletion));
        const data: SyncRequest = { ...batch, deletions, cursor };
        return parseResponse(
            syncResponseSchema,
            await dispatch(requestApi<unknown>(userId, { method: 'POST', url: '/sync', data }))
        );
    };
}

export function getChanges({ userId, ownerId }: CacheScope, cursor: number): AppThunk<Promise<ChangePage>> {
    return async (dispatch) => {
        const body = await dispatch(requestApi<unknown>(userId, { method: 'GET', url: '/changes', params: { ownerId, cursor } }));
        return { ...parseResponse(feedSchema, body), rejections: [] };
    };
}
