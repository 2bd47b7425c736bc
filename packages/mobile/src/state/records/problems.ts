import type { GameWithShots, Season } from '@creasebook/shared';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compact, uniq } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import type { GameEntry, Rejection, SeasonEntry } from '../../storage';
import { selectCurrentUserId } from '../session';
import type { RootState } from '../types';
import { getVisibleGame } from './entries';
import { selectCurrentUserCache } from './selectors';

export type ProblemCause = 'recordDeleted' | 'seasonDeleted' | 'idConflict' | 'limitExceeded' | 'invalid' | 'deletionConflict';

interface ProblemDetails {
    cause: ProblemCause;
    /** The fields that failed validation. */
    fieldNames: string[];
    /** Whether discarding restores a server version. If not, it deletes the record. */
    isOnServer: boolean;
}

/** A season or game with a change that the server refused. */
export type SyncProblem = ProblemDetails &
    ({ recordType: 'season'; record: Season } | { recordType: 'game'; record: GameWithShots; rejectedShotCount: number });

const CAUSES_BY_CODE: Partial<Record<string, ProblemCause>> = {
    id_conflict: 'idConflict',
    limit_exceeded: 'limitExceeded',
    parent_deleted: 'seasonDeleted',
};

function getProblemDetails(entry: GameEntry | SeasonEntry, rejections: Rejection[]): ProblemDetails | undefined {
    const isOnServer = entry.serverVersion !== null && !entry.isDeletedOnServer;
    if (!rejections[0]) {
        return entry.hasDeletionConflict ? { cause: 'deletionConflict', fieldNames: [], isOnServer } : undefined;
    }
    return {
        cause: entry.isDeletedOnServer ? 'recordDeleted' : (CAUSES_BY_CODE[rejections[0].code] ?? 'invalid'),
        fieldNames: uniq(rejections.flatMap((rejection) => rejection.fieldNames)),
        isOnServer,
    };
}

function getSeasonProblem(entry: SeasonEntry): SyncProblem | undefined {
    const record = entry.edit ?? entry.serverVersion;
    const details = getProblemDetails(entry, compact([entry.rejection]));
    return record && details && !entry.isDeleted ? { ...details, recordType: 'season', record } : undefined;
}

const getGameProblem = weakMapMemoize((entry: GameEntry): SyncProblem | undefined => {
    const record = getVisibleGame(entry);
    const details = getProblemDetails(entry, Object.values(entry.rejections));
    if (!record || !details) {
        return undefined;
    }
    const rejectedShotCount = Object.keys(entry.rejections).filter((id) => id !== record.id).length;
    return { ...details, recordType: 'game', record, rejectedShotCount };
});

/** The active profile's problems, seasons first. */
export const selectSyncProblems = createSelector(
    [(state: RootState) => selectCurrentUserCache(state, selectCurrentUserId(state) ?? '')],
    (cache): SyncProblem[] =>
        compact([
            ...Object.values(cache?.seasons ?? {}).map(getSeasonProblem),
            ...Object.values(cache?.changedGames ?? {}).map((entry) => getGameProblem(entry)),
        ]),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } }
);
