import { requireCurrentUserId } from '../session';
import type { AppThunk } from '../types';
import { detachShots } from './entries';
import { updateGame } from './gameThunks';
import { selectSyncProblems } from './problems';
import { gameReplaced, problemCleared, rejectionsDiscarded } from './slice';
import { createNextVersion } from './versions';

/** Moves a rejected game to `seasonId`. Deleted ids are never accepted again, so a game that the server lacks gets new ids. */
export function keepRejectedGame(gameId: string, seasonId: string): AppThunk {
    return (dispatch, getState, { random }) => {
        const problem = selectSyncProblems(getState()).find(({ record }) => record.id === gameId);
        if (problem?.recordType !== 'game') {
            return;
        }
        if (problem.isOnServer && problem.cause !== 'idConflict') {
            dispatch(updateGame(gameId, { seasonId }));
            return;
        }
        const game = createNextVersion(detachShots(problem.record), { id: random.createUuid(), seasonId });
        const shots = problem.record.shotEvents.map((shot) => ({ ...shot, id: random.createUuid(), gameId: game.id }));
        dispatch(gameReplaced({ ownerId: game.ownerId, originalGameId: gameId, game, shots }));
    };
}

/** Drops the rejected changes of the season or game `recordId`. */
export function discardRejectedChanges(recordId: string): AppThunk {
    return (dispatch, getState) => {
        dispatch(rejectionsDiscarded({ ownerId: requireCurrentUserId(getState()), recordId }));
    };
}

/** Uploads the rejected changes of the season or game `recordId` again, or dismisses the notice that it was restored. */
export function clearProblem(recordId: string): AppThunk {
    return (dispatch, getState) => {
        dispatch(problemCleared({ ownerId: requireCurrentUserId(getState()), recordId }));
    };
}
