import { keyBy } from 'es-toolkit';

import { detachShots, mergeGameEntry } from './entries';
import { createGameEntry, type GameEntry, type OwnerCache, type SeasonEntry } from '../../storage';

// These functions turn server versions back into local changes, for a server that no longer has them. Timestamps are kept,
// so a later version on the server or on another phone still wins.

export function requeueSeason(entry: SeasonEntry): void {
    entry.edit ??= entry.serverVersion;
    entry.serverVersion = null;
}

export function requeueGame(entry: GameEntry): void {
    const game = mergeGameEntry(entry);
    if (game && entry.serverVersion) {
        entry.edit = detachShots(game);
        entry.shotEdits = keyBy(game.shotEvents, (shot) => shot.id);
        entry.serverVersion = null;
    }
}

export function requeueCache(cache: OwnerCache): void {
    Object.values(cache.seasons).forEach(requeueSeason);
    for (const game of Object.values(cache.syncedGames)) {
        cache.changedGames[game.id] ??= createGameEntry(game);
    }
    cache.syncedGames = {};
    Object.values(cache.changedGames).forEach(requeueGame);
    if (cache.cursor) {
        cache.cursor.revision = 0;
    }
}
