import type { Season } from '@creasebook/shared';

import { assertWithinLimit } from './limits';
import { selectGames, selectSeason, selectSeasons } from './selectors';
import { seasonDeleted, seasonSaved } from './slice';
import type { SeasonFields } from './types';
import { createNextVersion, createTimestamp } from './versions';
import { requireCurrentUserId } from '../session';
import type { AppThunk } from '../types';

/** Throws `RecordLimitError` if the account has the maximum number of seasons. */
export function createSeason(fields: SeasonFields): AppThunk<Season> {
    return (dispatch, getState, { random }) => {
        const ownerId = requireCurrentUserId(getState());
        assertWithinLimit('season', selectSeasons(getState(), ownerId).length + 1);
        const createdAt = createTimestamp();
        const season = { ...fields, id: random.createUuid(), ownerId, createdAt, updatedAt: createdAt };
        dispatch(seasonSaved({ ownerId, season }));
        return season;
    };
}

export function updateSeason(seasonId: string, fields: Partial<SeasonFields>): AppThunk {
    return (dispatch, getState) => {
        const ownerId = requireCurrentUserId(getState());
        const season = selectSeason(getState(), ownerId, seasonId);
        if (season) {
            dispatch(seasonSaved({ ownerId, season: createNextVersion(season, fields) }));
        }
    };
}

/** Deletes the season and the games that this phone shows in it. */
export function deleteSeason(seasonId: string): AppThunk {
    return (dispatch, getState) => {
        const ownerId = requireCurrentUserId(getState());
        const games = selectGames(getState(), ownerId).filter((game) => game.seasonId === seasonId);
        dispatch(seasonDeleted({ ownerId, seasonId, gameIds: games.map((game) => game.id) }));
    };
}
