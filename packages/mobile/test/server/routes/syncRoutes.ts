import { LIMITS } from '@creasebook/shared';
import { z } from 'zod';

import { requireAccess } from '../access';
import { applyUpload, type Upload, uploadSchema } from '../applyUpload';
import { HttpError, parseInput } from '../http';
import type { InMemoryDatabase } from '../InMemoryDatabase';
import { readChanges, requireValidCursor } from '../recordReads';
import { requireReadableOwnerId } from './requireReadableOwnerId';
import type { Routes } from './types';

const changesQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });

/** Returns the ids that `upload` names, directly or through a shot. */
function collectNamedIds(database: InMemoryDatabase, { seasons, games, shots, deletions }: Upload): Set<unknown> {
    return new Set([
        ...[...seasons, ...games, ...deletions].map((record) => record.id),
        ...shots.map((shot) => shot.gameId),
        ...deletions.map((deletion) => database.shots.get(String(deletion.id))?.fields.gameId),
    ]);
}

export const syncRoutes: Routes = {
    'POST /sync': ({ database, request, user }) => {
        requireAccess(user.role === 'goaltender');
        const upload = parseInput(uploadSchema, request.body);
        const recordCount = upload.seasons.length + upload.games.length + upload.shots.length + upload.deletions.length;
        if (recordCount > LIMITS.maxRecordsPerSync) {
            throw new HttpError(400, 'limit_exceeded', `${recordCount} records exceed the limit of ${LIMITS.maxRecordsPerSync}.`);
        }
        requireValidCursor(database, user.id, upload.cursor);
        const namedIds = collectNamedIds(database, upload);
        const rejections = applyUpload(database, user.id, upload);
        return { status: 200, body: { ...readChanges(database, user.id, upload.cursor, namedIds), rejections } };
    },

    'GET /changes': (context) => {
        const ownerId = requireReadableOwnerId(context);
        const { cursor } = parseInput(changesQuerySchema, context.request.query);
        requireValidCursor(context.database, ownerId, cursor);
        return { status: 200, body: readChanges(context.database, ownerId, cursor, new Set()) };
    },
};
