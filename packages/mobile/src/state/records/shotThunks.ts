import { findLatestShot, type ShotEvent } from '@creasebook/shared';
import { invariant } from 'es-toolkit';

import { assertWithinLimit } from './limits';
import { selectDeviceId, selectOwnGame } from './selectors';
import { shotsChanged } from './slice';
import type { ShotFields } from './types';
import { createNextVersion, createTimestamp } from './versions';
import { requireCurrentUserId } from '../session';
import type { AppThunk } from '../types';

/** Deletes and records shots as one change. Throws `RecordLimitError`, and changes nothing, if too many would remain. */
export function replaceShots(gameId: string, deletedShotIds: string[], fieldsList: ShotFields[]): AppThunk<ShotEvent[]> {
    return (dispatch, getState, { random }) => {
        const game = selectOwnGame(getState(), gameId);
        invariant(game, `The current user has no game with gameId=${gameId}`);
        const keptShots = game.shotEvents.filter((shot) => !deletedShotIds.includes(shot.id));
        assertWithinLimit('shot', keptShots.length + fieldsList.length);

        const shots: ShotEvent[] = [];
        for (const fields of fieldsList) {
            const previousShot = shots.at(-1) ?? findLatestShot(game.shotEvents);
            const createdAt = createTimestamp(previousShot?.createdAt);
            shots.push({
                ...fields,
                id: random.createUuid(),
                gameId,
                ownerId: game.ownerId,
                shotType: fields.shotType ?? null,
                netZone: fields.netZone ?? null,
                deviceId: selectDeviceId(getState()),
                createdAt,
                updatedAt: createdAt,
            });
        }
        dispatch(shotsChanged({ ownerId: game.ownerId, gameId, shots, deletedShotIds }));
        return shots;
    };
}

export function recordShots(gameId: string, fieldsList: ShotFields[]): AppThunk<ShotEvent[]> {
    return replaceShots(gameId, [], fieldsList);
}

export function recordShot(gameId: string, fields: ShotFields): AppThunk<ShotEvent> {
    return (dispatch) => {
        const [shot] = dispatch(recordShots(gameId, [fields]));
        invariant(shot, 'recordShots returns one shot for each element of fieldsList');
        return shot;
    };
}

export function updateShots(gameId: string, shotIds: string[], fields: Partial<ShotFields>): AppThunk {
    return (dispatch, getState) => {
        const game = selectOwnGame(getState(), gameId);
        if (game) {
            const shots = game.shotEvents
                .filter((shot) => shotIds.includes(shot.id))
                .map((shot) => createNextVersion(shot, fields))
                .map((shot) => (shot.outcome === 'goal' ? shot : { ...shot, netZone: null }));
            dispatch(shotsChanged({ ownerId: game.ownerId, gameId, shots, deletedShotIds: [] }));
        }
    };
}

export function deleteShots(gameId: string, shotIds: string[]): AppThunk {
    return (dispatch, getState) => {
        dispatch(shotsChanged({ ownerId: requireCurrentUserId(getState()), gameId, shots: [], deletedShotIds: shotIds }));
    };
}

/** Deletes and returns the shot with the latest `createdAt`. */
export function undoLastShot(gameId: string): AppThunk<ShotEvent | undefined> {
    return (dispatch, getState) => {
        const shot = findLatestShot(selectOwnGame(getState(), gameId)?.shotEvents ?? []);
        if (shot) {
            dispatch(deleteShots(gameId, [shot.id]));
        }
        return shot;
    };
}
