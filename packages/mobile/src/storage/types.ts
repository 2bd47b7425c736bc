import type { Game, GameWithShots, Season, ShotEvent } from '@creasebook/shared';

/** Identifies the records of `ownerId` as held for the account `userId`. The ids are equal for a goaltender's own records. */
export interface CacheScope {
    userId: string;
    ownerId: string;
}

/** Why the server refused a record. `code` is not an enum, so that a code added to the server later still loads. */
export interface Rejection {
    code: string;
    fieldNames: string[];
}

/** The last version that the server sent, and the local changes to it. */
interface RecordEntry<ServerVersion, Edit> {
    serverVersion: ServerVersion | null;
    edit: Edit | null;
    /** The server has a tombstone for this id. The entry remains only while it has local changes. */
    isDeletedOnServer: boolean;
    /** The server refused this phone's deletion, and the user has not dismissed the notice. */
    hasDeletionConflict: boolean;
}

export interface SeasonEntry extends RecordEntry<Season, Season> {
    isDeleted: boolean;
    rejection: Rejection | null;
}

export interface GameEntry extends RecordEntry<GameWithShots, Game> {
    /** New and edited shots, by shot id. */
    shotEdits: Record<string, ShotEvent>;
    deletedShotIds: string[];
    /** `shotIds` are the shots that the game had when the user confirmed its deletion. */
    deletion: { shotIds: string[] } | null;
    /** By game or shot id. A rejected edit is not uploaded again until it changes. */
    rejections: Record<string, Rejection>;
}

export interface Cursor {
    revision: number;
    /** False until the last page of the first download has arrived. */
    hasReachedEnd: boolean;
}

export interface OwnerCache extends CacheScope {
    seasons: Record<string, SeasonEntry>;
    /** Server versions, by game id. A local edit never modifies this map, so its cost does not depend on the number of games. */
    syncedGames: Record<string, GameWithShots>;
    /** The games that have local changes or a deletion conflict. An entry overrides the same id in `syncedGames`. */
    changedGames: Record<string, GameEntry>;
    cursor: Cursor | null;
}

/** Keyed by `getCacheKey`. */
export type OwnerCaches = Record<string, OwnerCache>;
