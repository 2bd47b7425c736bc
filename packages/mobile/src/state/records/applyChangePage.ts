import { isEqual } from 'es-toolkit';

import { attachShots, countGameChanges, countSeasonChanges } from './entries';
import type { ChangePage } from './types';
import { createGameEntry, createSeasonEntry, type OwnerCache } from '../../storage';

/** Replaces the server versions with those of `page`. Local changes stay on top. */
export function applyChangePage(cache: OwnerCache, page: ChangePage): void {
    for (const season of page.seasons) {
        const entry = (cache.seasons[season.id] ??= createSeasonEntry());
        entry.serverVersion = season;
        entry.isDeletedOnServer = false;
    }
    for (const game of page.games) {
        const entry = (cache.games[game.id] ??= createGameEntry());
        entry.serverVersion = attachShots(game, game.shotEvents);
        entry.isDeletedOnServer = false;
    }
    for (const { type, id } of page.deletions) {
        if (type === 'season') {
            applyTombstone(cache.seasons, id, countSeasonChanges);
        } else {
            applyTombstone(cache.games, id, countGameChanges);
        }
    }

    const cursor = { revision: page.cursor, hasReachedEnd: cache.cursor?.hasReachedEnd || !page.hasMore };
    if (!isEqual(cache.cursor, cursor)) {
        cache.cursor = cursor;
    }
}

/** A tombstone removes nothing from an entry that has local changes, and does not cascade: each game has its own. */
function applyTombstone<Entry extends { isDeletedOnServer: boolean }>(
    entries: Record<string, Entry>,
    id: string,
    countChanges: (entry: Entry) => number
): void {
    const entry = entries[id];
    if (entry && countChanges(entry) > 0) {
        entry.isDeletedOnServer = true;
    } else {
        delete entries[id];
    }
}
