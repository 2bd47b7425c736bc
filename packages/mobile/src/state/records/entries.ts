import { calculateShotTotals, type Game, type GameWithShots, type Season, type ShotEvent, sortShots } from '@creasebook/shared';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { keyBy, omit } from 'es-toolkit';

import type { GameEntry, SeasonEntry } from '../../storage';

export function attachShots(game: Game, shots: ShotEvent[]): GameWithShots {
    return { ...game, ...calculateShotTotals(shots), shotEvents: sortShots(shots) };
}

export function detachShots(game: GameWithShots): Game {
    return omit(game, ['shotEvents']);
}

export function countSeasonChanges(entry: SeasonEntry): number {
    return entry.isDeleted || entry.edit ? 1 : 0;
}

export function countGameChanges(entry: GameEntry): number {
    return entry.deletion ? 1 : (entry.edit ? 1 : 0) + Object.keys(entry.shotEdits).length + entry.deletedShotIds.length;
}

/** Applies the local edits and shot deletions to the server version. Ignores the deletion of the game itself. */
export function mergeGameEntry(entry: GameEntry): GameWithShots | undefined {
    const game = entry.edit ?? entry.serverVersion;
    if (!game || countGameChanges(entry) === 0) {
        return entry.serverVersion ?? undefined;
    }
    const shotsById = { ...keyBy(entry.serverVersion?.shotEvents ?? [], (shot) => shot.id), ...entry.shotEdits };
    return attachShots(game, Object.values(omit(shotsById, entry.deletedShotIds)));
}

/** A game that was deleted on another phone stays visible while it has local changes, so that logging can continue. */
export const getVisibleGame = weakMapMemoize((entry: GameEntry): GameWithShots | undefined =>
    entry.deletion ? undefined : mergeGameEntry(entry)
);

/** A season that was deleted on another phone is hidden at once, so that no new game is put in it. */
export function getVisibleSeason(entry: SeasonEntry): Season | undefined {
    return entry.isDeleted || entry.isDeletedOnServer ? undefined : (entry.edit ?? entry.serverVersion ?? undefined);
}
