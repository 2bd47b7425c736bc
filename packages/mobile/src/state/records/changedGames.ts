import { current, isDraft } from '@reduxjs/toolkit';

import { createGameEntry, type GameEntry, getSyncedGame, type OwnerCache } from '../../storage';

// These functions move games between `syncedGames` and `changedGames` of `cache`, which is an Immer draft.

/** Returns the entry of `gameId`, after creating it if the game is synced. Returns undefined for an unknown game. */
export function getEditableGameEntry(cache: OwnerCache, gameId: string): GameEntry | undefined {
    // Reading a game through the draft would make Immer copy the whole of `syncedGames`.
    const syncedGames = isDraft(cache.syncedGames) ? current(cache.syncedGames) : cache.syncedGames;
    if (syncedGames[gameId]) {
        cache.changedGames[gameId] ??= createGameEntry(syncedGames[gameId]);
    }
    return cache.changedGames[gameId];
}

/** Replaces each entry that holds nothing but a server version with that version. */
export function pruneChangedGames(cache: OwnerCache): void {
    for (const [gameId, entry] of Object.entries(cache.changedGames)) {
        const game = getSyncedGame(entry);
        if (game) {
            cache.syncedGames[gameId] = game;
            delete cache.changedGames[gameId];
        }
    }
}

export function removeGame(cache: OwnerCache, gameId: string): void {
    delete cache.syncedGames[gameId];
    delete cache.changedGames[gameId];
}
