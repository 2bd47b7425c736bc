import type { GameWithShots } from '@creasebook/shared';
import { isEqual, partition } from 'es-toolkit';

import { createGameEntry } from './entries';
import { CURSOR_FORMAT, GAME_FORMAT, SEASONS_FORMAT } from './formats';
import { getCursorKey, getGameKey, getSeasonsKey } from './keys';
import type { CacheScope, Cursor, GameEntry, OwnerCache } from './types';
import { writeValue } from './valueFormat';
import type { KeyValueStorage } from '../services/types';

type CachedGame = GameEntry | GameWithShots;

function getCachedGame(cache: OwnerCache, gameId: string): CachedGame | undefined {
    return cache.changedGames[gameId] ?? cache.syncedGames[gameId];
}

/** Writes the changed values of one cache, in an order that loses nothing if the app stops between any two writes. */
export class CacheWriter {
    readonly scope: CacheScope;
    /** What storage holds. It is updated after each write, so a failed `writeCache` resumes where it stopped. */
    private readonly stored: Pick<OwnerCache, 'seasons' | 'cursor'> & { games: Record<string, CachedGame> };
    /** The cache that storage matches. Null while a `writeCache` is running and after one has failed. */
    private lastWrittenCache: OwnerCache | null;

    constructor(
        private readonly storage: KeyValueStorage,
        storedCache: OwnerCache
    ) {
        const { userId, ownerId, seasons, syncedGames, changedGames, cursor } = storedCache;
        this.scope = { userId, ownerId };
        this.stored = { seasons, cursor, games: { ...syncedGames, ...changedGames } };
        this.lastWrittenCache = storedCache;
    }

    /** Calls must not overlap. Rejects at the first write that fails. */
    async writeCache(cache: OwnerCache): Promise<void> {
        const { stored } = this;
        const [presentGameIds, removedGameIds] = partition(
            this.listUnwrittenGameIds(cache),
            (id) => getCachedGame(cache, id) !== undefined
        );
        const [updatedGameIds, addedGameIds] = partition(presentGameIds, (id) => id in stored.games);
        const addsSeason = Object.keys(cache.seasons).some((id) => !(id in stored.seasons));
        const removesRecord = removedGameIds.length > 0 || Object.keys(stored.seasons).some((id) => !(id in cache.seasons));
        this.lastWrittenCache = null;

        // A cache that is being cleared must not keep a cursor that is past the removed records.
        if (removesRecord && (cache.cursor?.revision ?? 0) < (stored.cursor?.revision ?? 0)) {
            await this.writeCursor(null);
        }
        // A new season precedes its games, and a season's deletion follows theirs.
        if (addsSeason) {
            await this.writeSeasons(cache.seasons);
        }
        // The copy of a rejected game precedes the deletion of its original.
        for (const gameId of [...addedGameIds, ...updatedGameIds, ...removedGameIds]) {
            await this.writeGame(cache, gameId);
        }
        await this.writeSeasons(cache.seasons);
        await this.writeCursor(cache.cursor);
        this.lastWrittenCache = cache;
    }

    /** A local edit keeps the reference of `syncedGames`, so recording a shot compares only the changed games. */
    private listUnwrittenGameIds(cache: OwnerCache): string[] {
        const candidates =
            cache.syncedGames === this.lastWrittenCache?.syncedGames
                ? { ...this.lastWrittenCache.changedGames, ...cache.changedGames }
                : { ...this.stored.games, ...cache.syncedGames, ...cache.changedGames };
        return Object.keys(candidates).filter((id) => getCachedGame(cache, id) !== this.stored.games[id]);
    }

    private async writeGame(cache: OwnerCache, gameId: string): Promise<void> {
        const key = getGameKey(this.scope, gameId);
        const game = getCachedGame(cache, gameId);
        if (game) {
            await writeValue(this.storage, key, GAME_FORMAT, 'serverVersion' in game ? game : createGameEntry(game));
            this.stored.games[gameId] = game;
        } else {
            await this.storage.removeItem(key);
            delete this.stored.games[gameId];
        }
    }

    private async writeSeasons(seasons: OwnerCache['seasons']): Promise<void> {
        if (!isEqual(seasons, this.stored.seasons)) {
            const value = Object.keys(seasons).length > 0 ? seasons : null;
            await writeValue(this.storage, getSeasonsKey(this.scope), SEASONS_FORMAT, value);
            this.stored.seasons = seasons;
        }
    }

    private async writeCursor(cursor: Cursor | null): Promise<void> {
        if (cursor !== this.stored.cursor) {
            await writeValue(this.storage, getCursorKey(this.scope), CURSOR_FORMAT, cursor);
            this.stored.cursor = cursor;
        }
    }
}
