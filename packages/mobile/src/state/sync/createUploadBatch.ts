import { LIMITS } from '@creasebook/shared';
import { sumBy } from 'es-toolkit';

import type { GameEntry, OwnerCache, SeasonEntry } from '../../storage';
import type { UploadBatch } from '../records';

/** About 100 KB, which a weak signal can upload within the request timeout. One large game can exceed it. */
const TARGET_BATCH_SIZE = 300;

function createEmptyBatch(): UploadBatch {
    return { seasons: [], games: [], shots: [], deletions: [] };
}

/** Counts records and deletions, and also the shot ids of game deletions, which add to the size of the body. */
export function getBatchSize({ seasons, games, shots, deletions }: UploadBatch): number {
    const deletionSize = sumBy(deletions, (deletion) => 1 + (deletion.type === 'game' ? deletion.shotIds.length : 0));
    return seasons.length + games.length + shots.length + deletionSize;
}

/** Returns the next changes to upload: seasons, then whole games, and season deletions only once every game has been sent. */
export function createUploadBatch(cache: OwnerCache | undefined): UploadBatch {
    const batch = createEmptyBatch();
    if (!cache) {
        return batch;
    }

    for (const { edit, isDeleted, rejection } of Object.values(cache.seasons)) {
        if (edit && !isDeleted && !rejection) {
            batch.seasons.push(edit);
        }
    }

    for (const [gameId, entry] of Object.entries(cache.changedGames)) {
        const changes = collectGameChanges(cache, gameId, entry);
        if (getBatchSize(batch) > 0 && getBatchSize(batch) + getBatchSize(changes) > TARGET_BATCH_SIZE) {
            return batch;
        }
        batch.games.push(...changes.games);
        batch.shots.push(...changes.shots);
        batch.deletions.push(...changes.deletions);
    }

    for (const [id, { isDeleted }] of Object.entries(cache.seasons)) {
        if (isDeleted && getBatchSize(batch) < TARGET_BATCH_SIZE) {
            batch.deletions.push({ type: 'season', id });
        }
    }
    return batch;
}

/**
 * A game and its shot changes are never split, or the server could see a final game without its goals and award a shutout.
 * A rejected edit is left out, and so are the children of a rejected record that the server does not have.
 */
function collectGameChanges(cache: OwnerCache, gameId: string, entry: GameEntry): UploadBatch {
    const changes = createEmptyBatch();
    changes.deletions = entry.deletedShotIds.map((id) => ({ type: 'shot', id, gameId }));

    if (entry.deletion) {
        changes.deletions.push({ type: 'game', id: gameId, shotIds: entry.deletion.shotIds });
    } else {
        if (entry.edit && !entry.rejections[gameId] && !isUnsentAndRejected(cache.seasons[entry.edit.seasonId])) {
            changes.games = [entry.edit];
        }
        if (entry.serverVersion || changes.games.length > 0) {
            changes.shots = Object.values(entry.shotEdits).filter((shot) => !entry.rejections[shot.id]);
        }
    }

    // Only shot deletions are unbounded. If they make the game too large for any request, they are sent ahead of it.
    if (changes.games.length + changes.shots.length + changes.deletions.length > LIMITS.maxRecordsPerSync) {
        return { ...createEmptyBatch(), deletions: changes.deletions.slice(0, TARGET_BATCH_SIZE) };
    }
    return changes;
}

function isUnsentAndRejected(entry: SeasonEntry | undefined): boolean {
    return entry !== undefined && entry.serverVersion === null && entry.rejection !== null && !entry.isDeletedOnServer;
}
