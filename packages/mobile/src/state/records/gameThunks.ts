import { calculateShotTotals, type Game } from '@creasebook/shared';

import { detachShots } from './entries';
import { assertWithinLimit } from './limits';
import { selectGames, selectOwnGame } from './selectors';
import { gameDeleted, gameSaved } from './slice';
import type { GameEnding, GameFields } from './types';
import { createNextVersion, createTimestamp } from './versions';
import { requireCurrentUserId } from '../session';
import type { AppThunk } from '../types';

/** Throws `RecordLimitError` if the account has the maximum number of games. */
export function createGame(fields: GameFields, status: 'scheduled' | 'live' = 'scheduled'): AppThunk<Game> {
    return (dispatch, getState, { random }) => {
        const ownerId = requireCurrentUserId(getState());
        assertWithinLimit('game', selectGames(getState(), ownerId).length + 1);
        const game = {
            ...fields,
            ...calculateShotTotals([]),
            id: random.createUuid(),
            ownerId,
            status,
            result: null,
            minutesPlayed: null,
            updatedAt: createTimestamp(),
        };
        dispatch(gameSaved({ ownerId, game }));
        return game;
    };
}

function saveGameFields(gameId: string, fields: Partial<Game>): AppThunk {
    return (dispatch, getState) => {
        const game = selectOwnGame(getState(), gameId);
        if (game) {
            dispatch(gameSaved({ ownerId: game.ownerId, game: createNextVersion(detachShots(game), fields) }));
        }
    };
}

export function updateGame(gameId: string, fields: Partial<GameFields & GameEnding>): AppThunk {
    return saveGameFields(gameId, fields);
}

/** Does nothing unless the game is scheduled, because a status never moves backward. */
export function startGame(gameId: string): AppThunk {
    return (dispatch, getState) => {
        if (selectOwnGame(getState(), gameId)?.status === 'scheduled') {
            dispatch(saveGameFields(gameId, { status: 'live' }));
        }
    };
}

export function endGame(gameId: string, fields: GameEnding & Partial<GameFields>): AppThunk {
    return saveGameFields(gameId, { ...fields, status: 'final' });
}

export function deleteGame(gameId: string): AppThunk {
    return (dispatch, getState) => {
        dispatch(gameDeleted({ ownerId: requireCurrentUserId(getState()), gameId }));
    };
}
