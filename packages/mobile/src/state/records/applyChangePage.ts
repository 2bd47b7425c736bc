import type { GameWithShots } from '@creasebook/shared';
import { isEqual } from 'es-toolkit';

import { removeGame } from './changedGames';
import { attachShots, countGameChanges, countSeasonChanges } from './entries';
import type { ChangePage } from './types';
import { createSeasonEntry, type OwnerCache } from '../../storage';

/** Replaces the server versions with those of `page`. Local changes are kept. */
export function applyChangePage(cache: OwnerCache, page: ChangePage): void {
    for (const season of page.seasons) {
        const entry = (cache.seasons[season.id] ??= createSeasonEntry());
        entry.serverVersion = season;
        entry.isDeletedOnServer = false;
    }
    for (const game of page.games) {
        applyServerGame(cache, attachShots(game, game.shotEvents));
    }
    // A tombstone removes nothing from a record that has local changes, and does not cascade: each game has its own.
    for (const { type, id } of page.deletions) {
        if (type === 'season') {
            applySeasonTombstone(cache, id);
        } else {
            applyGameTombstone(cache, id);
        }
    }

    const cursor = { revision: page.cursor, hasReachedEnd: cache.cursor?.hasReachedEnd || !page.hasMore };
    if (!isEqual(cache.cursor, cursor)) {
        cache.cursor = cursor;
    }
}

function applyServerGame(cache: OwnerCache, game: GameWithShots): void {
    const entry = cache.changedGames[game.id];
    if (entry) {
        entry.serverVersion = game;
        entry.isDeletedOnServer = false;
    } else {
        cache.syncedGames[game.id] = game;
    }
}

function applySeasonTombstone(cache: OwnerCache, seasonId: string): void {
    const entry = cache.seasons[seasonId];
    if (entry && countSeasonChanges(entry) > 0) {
        entry.isDeletedOnServer = true;
    } else {
        delete cache.seasons[seasonId];
    }
}

function applyGameTombstone(cache: OwnerCache, gameId: string): void {
    const entry = cache.changedGames[gameId];
    if (entry && countGameChanges(entry) > 0) {
        entry.isDeletedOnServer = true;
    } else {
        removeGame(cache, gameId);
    }
}
