import type { ShotEvent } from '@creasebook/shared';

import type { ChangePage } from '../../src/state/records';
import type { GameEntry, SeasonEntry } from '../../src/storage';
import { parseKey } from '../../src/storage/keys';

/** The simulation gives each shot a unique `x`, which identifies it even after its game is copied under new ids. */
export function getShotMarker(shot: Pick<ShotEvent, 'x'>) {
    return shot.x!;
}

/** The facts that the invariants are checked against: what users did, what reached storage, and what the server refused. */
export class SimulationLog {
    readonly storedShotMarkers = new Set<number>();
    /** The shots that were on screen when a user deleted or discarded them, their game or their season. */
    readonly userDeletedShotMarkers = new Set<number>();
    /** One element for each time that a user kept the shot's game. */
    readonly keptShotMarkers: number[] = [];
    readonly storedDeletionIds = new Set<string>();
    readonly refusedDeletionIds = new Set<string>();
    readonly latestStoredUpdateByShotId = new Map<string, string>();

    recordUserDeletion(shots: ShotEvent[]) {
        shots.forEach((shot) => this.userDeletedShotMarkers.add(getShotMarker(shot)));
    }

    recordResponse(body: unknown) {
        for (const { code, id } of (body as Partial<ChangePage> | undefined)?.rejections ?? []) {
            if (code === 'deletion_conflict') {
                this.refusedDeletionIds.add(id);
            }
        }
    }

    recordStorageWrite(key: string, json: string) {
        const parsedKey = parseKey(key);
        if (parsedKey?.kind === 'game') {
            this.recordStoredGame(parsedKey.gameId, JSON.parse(json).value);
        } else if (parsedKey?.kind === 'seasons') {
            for (const [seasonId, entry] of Object.entries<SeasonEntry>(JSON.parse(json).value)) {
                if (entry.isDeleted) {
                    this.storedDeletionIds.add(seasonId);
                }
            }
        }
    }

    recordStorageRemoval(key: string) {
        const parsedKey = parseKey(key);
        if (parsedKey?.kind === 'game') {
            this.storedDeletionIds.add(parsedKey.gameId);
        }
    }

    private recordStoredGame(gameId: string, entry: GameEntry) {
        for (const shot of [...(entry.serverVersion?.shotEvents ?? []), ...Object.values(entry.shotEdits)]) {
            this.storedShotMarkers.add(getShotMarker(shot));
            if (shot.updatedAt > (this.latestStoredUpdateByShotId.get(shot.id) ?? '')) {
                this.latestStoredUpdateByShotId.set(shot.id, shot.updatedAt);
            }
        }
        entry.deletedShotIds.forEach((shotId) => this.storedDeletionIds.add(shotId));
        if (entry.deletion) {
            this.storedDeletionIds.add(gameId);
        }
    }
}
