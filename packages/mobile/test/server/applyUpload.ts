import { z } from 'zod';

import { type FieldErrors, HttpError, parseInput } from './http';
import type { InMemoryDatabase } from './InMemoryDatabase';
import {
    deleteGame,
    deleteSeason,
    deleteShot,
    listSeasonGames,
    mergeGame,
    mergeSeason,
    mergeShot,
    rejectForeignRow,
    rejectUnless,
} from './recordWrites';
import { type Deletion, deletionSchema, gameSchema, type RecordType, seasonSchema, shotSchema } from './schemas';

const recordListSchema = z.array(z.record(z.string(), z.unknown())).default([]);

export const uploadSchema = z.object({
    cursor: z.int().min(0).default(0),
    seasons: recordListSchema,
    games: recordListSchema,
    shots: recordListSchema,
    deletions: z.array(z.looseObject({ type: deletionSchema.shape.type })).default([]),
});

export type Upload = z.infer<typeof uploadSchema>;

export interface Rejection {
    type: RecordType;
    id: string;
    code: string;
    message: string;
    fields?: FieldErrors;
}

function applyDeletion(database: InMemoryDatabase, ownerId: string, { type, id, shotIds }: Deletion): void {
    if (type === 'shot') {
        rejectForeignRow(database.shots.get(id), ownerId, id);
        deleteShot(database, ownerId, id);
    } else if (type === 'game') {
        const gameRow = database.games.get(id);
        const unseenShotIds = [...(gameRow?.shots.keys() ?? [])].filter((shotId) => !shotIds.includes(shotId));
        rejectForeignRow(gameRow, ownerId, id);
        rejectUnless(unseenShotIds.length === 0, 'deletion_conflict', id);
        deleteGame(database, ownerId, id);
    } else {
        rejectForeignRow(database.seasons.get(id), ownerId, id);
        rejectUnless(listSeasonGames(database, id).length === 0, 'deletion_conflict', id);
        deleteSeason(database, ownerId, id);
    }
}

/** Applies each record of `upload` alone, and returns the rejected ones. */
export function applyUpload(database: InMemoryDatabase, ownerId: string, upload: Upload): Rejection[] {
    const rejections: Rejection[] = [];

    function applyRecords<Input>(
        type: RecordType,
        records: Record<string, unknown>[],
        schema: z.ZodType<Input>,
        applyRecord: (database: InMemoryDatabase, ownerId: string, input: Input) => void
    ): void {
        for (const record of records) {
            try {
                applyRecord(database, ownerId, parseInput(schema, record));
            } catch (error) {
                if (!(error instanceof HttpError)) {
                    throw error;
                }
                const id = typeof record.id === 'string' ? record.id : '';
                rejections.push({ type, id, code: error.code, message: error.message, fields: error.details.fields });
            }
        }
    }

    function applyDeletions(type: RecordType): void {
        const deletions = upload.deletions.filter((deletion) => deletion.type === type);
        applyRecords(type, deletions, deletionSchema, applyDeletion);
    }

    applyDeletions('shot');
    applyRecords('season', upload.seasons, seasonSchema, mergeSeason);
    applyRecords('game', upload.games, gameSchema, mergeGame);
    applyRecords('shot', upload.shots, shotSchema, mergeShot);
    applyDeletions('game');
    applyDeletions('season');
    return rejections;
}
