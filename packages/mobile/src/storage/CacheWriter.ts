import { isEqual, partition } from 'es-toolkit';

import { CURSOR_FORMAT, GAME_FORMAT, SEASONS_FORMAT } from './formats';
import { getCursorKey, getGameKey, getSeasonsKey } from './keys';
import type { Cursor, OwnerCache } from './types';
import { writeValue } from './valueFormat';
import type { KeyValueStorage } from '../services/types';

/** Writes the changed values of one cache, in an order that loses nothing if the app stops between any two writes. */
export class CacheWriter {
    /** What storage holds. It is updated after each write, so a failed `writeCache` resumes where it stopped. */
    readonly storedCache: OwnerCache;

    constructor(
        private readonly storage: KeyValueStorage,
        storedCache: OwnerCache
    ) {
        this.storedCache = { ...storedCache, games: { ...storedCache.games } };
    }

    /** Calls must not overlap. Rejects at the first write that fails. */
    async writeCache(cache: OwnerCache): Promise<void> {
        const stored = this.storedCache;
        const changedGameIds = Object.keys(cache.games).filter((id) => cache.games[id] !== stored.games[id]);
        const [updatedGameIds, addedGameIds] = partition(changedGameIds, (id) => id in stored.games);
        const removedGameIds = Object.keys(stored.games).filter((id) => !(id in cache.games));
        const addsSeason = Object.keys(cache.seasons).some((id) => !(id in stored.seasons));
        const removesRecord = removedGameIds.length > 0 || Object.keys(stored.seasons).some((id) => !(id in cache.seasons));

        // A cache that is being cleared must not keep a cursor that is past the removed records.
        if (removesRecord && (cache.cursor?.revision ?? 0) < (stored.cursor?.revision ?? 0)) {
            await this.writeCursor(null);
        }
        // A new season precedes its games, and a season's deletion follows theirs.
        if (addsSeason) {
            await this.writeSeasons(cache.seasons);
        }
        // The copy of a rejected game precedes the deletion of its original.
        await this.writeGames(cache, [...addedGameIds, ...updatedGameIds, ...removedGameIds]);
        await this.writeSeasons(cache.seasons);
        await this.writeCursor(cache.cursor);
    }

    private async writeGames(cache: OwnerCache, gameIds: string[]): Promise<void> {
        for (const gameId of gameIds) {
            const entry = cache.games[gameId];
            await writeValue(this.storage, getGameKey(cache, gameId), GAME_FORMAT, entry ?? null);
            if (entry) {
                this.storedCache.games[gameId] = entry;
            } else {
                delete this.storedCache.games[gameId];
            }
        }
    }

    private async writeSeasons(seasons: OwnerCache['seasons']): Promise<void> {
        if (!isEqual(seasons, this.storedCache.seasons)) {
            const value = Object.keys(seasons).length > 0 ? seasons : null;
            await writeValue(this.storage, getSeasonsKey(this.storedCache), SEASONS_FORMAT, value);
            this.storedCache.seasons = seasons;
        }
    }

    private async writeCursor(cursor: Cursor | null): Promise<void> {
        if (cursor !== this.storedCache.cursor) {
            await writeValue(this.storage, getCursorKey(this.storedCache), CURSOR_FORMAT, cursor);
            this.storedCache.cursor = cursor;
        }
    }
}
