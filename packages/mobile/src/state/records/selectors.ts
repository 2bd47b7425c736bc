import { type GameWithShots, type Season, sortGames, sortSeasons } from '@creasebook/shared';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { compact, mapValues, memoize, sumBy } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import { countGameChanges, countSeasonChanges, getVisibleGame, getVisibleSeason } from './entries';
import { type CacheScope, getCacheKey, type OwnerCache } from '../../storage';
import { requireCurrentUserId, selectCurrentUserId } from '../session';
import type { RootState } from '../types';

const NO_ENTRIES = {};

const listSeasons = weakMapMemoize((entries: OwnerCache['seasons']): Season[] =>
    sortSeasons(compact(Object.values(entries).map(getVisibleSeason))).reverse()
);

const mergeGames = weakMapMemoize(
    (syncedGames: OwnerCache['syncedGames'], changedGames: OwnerCache['changedGames']): GameWithShots[] => {
        const gamesById = { ...syncedGames, ...mapValues(changedGames, (entry) => getVisibleGame(entry)) };
        return sortGames(compact(Object.values(gamesById)));
    }
);

function listGames(cache: OwnerCache | undefined): GameWithShots[] {
    return mergeGames(cache?.syncedGames ?? NO_ENTRIES, cache?.changedGames ?? NO_ENTRIES);
}

/** One filter per cache, which returns its previous array while only unfinished games change, so statistics are not recalculated. */
const getFinalGameFilter = memoize((_cacheKey: string | undefined) =>
    lruMemoize((games: GameWithShots[]) => games.filter((game) => game.status === 'final'), { resultEqualityCheck: shallowEqual })
);

function listFinalGames(cache: OwnerCache | undefined): GameWithShots[] {
    return getFinalGameFilter(cache && getCacheKey(cache))(listGames(cache));
}

const countChanges = weakMapMemoize(
    (cache: OwnerCache): number =>
        sumBy(Object.values(cache.seasons), countSeasonChanges) + sumBy(Object.values(cache.changedGames), countGameChanges)
);

/** An `id` that comes from a link can be the name of an inherited property, such as `constructor`. */
function getOwnProperty<Value>(valuesById: Record<string, Value> | undefined, id: string): Value | undefined {
    return valuesById && Object.hasOwn(valuesById, id) ? valuesById[id] : undefined;
}

export function selectDeviceId(state: RootState): string | null {
    return state.records.deviceId;
}

export function selectCache(state: RootState, scope: CacheScope): OwnerCache | undefined {
    return state.records.caches[getCacheKey(scope)];
}

export function selectCurrentUserCache(state: RootState, ownerId: string): OwnerCache | undefined {
    const userId = selectCurrentUserId(state);
    return userId === null ? undefined : selectCache(state, { userId, ownerId });
}

/** Oldest first. */
export function selectSeasons(state: RootState, ownerId: string): Season[] {
    return listSeasons(selectCurrentUserCache(state, ownerId)?.seasons ?? NO_ENTRIES);
}

export function selectSeason(state: RootState, ownerId: string, seasonId: string): Season | undefined {
    return selectSeasons(state, ownerId).find((season) => season.id === seasonId);
}

/** Oldest first. A game keeps its reference until it changes. */
export function selectGames(state: RootState, ownerId: string): GameWithShots[] {
    return listGames(selectCurrentUserCache(state, ownerId));
}

export function selectFinalGames(state: RootState, ownerId: string): GameWithShots[] {
    return listFinalGames(selectCurrentUserCache(state, ownerId));
}

export function selectGame(state: RootState, ownerId: string, gameId: string): GameWithShots | undefined {
    const cache = selectCurrentUserCache(state, ownerId);
    const entry = getOwnProperty(cache?.changedGames, gameId);
    return entry ? getVisibleGame(entry) : getOwnProperty(cache?.syncedGames, gameId);
}

export function selectOwnerIdOfGame(state: RootState, gameId: string): string | undefined {
    return Object.values(state.records.caches).find(({ ownerId }) => selectGame(state, ownerId, gameId))?.ownerId;
}

/** `selectGames` for any profile, active or not. */
export function selectProfileGames(state: RootState, userId: string, ownerId: string): GameWithShots[] {
    return listGames(selectCache(state, { userId, ownerId }));
}

export function selectProfileFinalGames(state: RootState, userId: string, ownerId: string): GameWithShots[] {
    return listFinalGames(selectCache(state, { userId, ownerId }));
}

export const selectCachedOwnerIds = createSelector(
    [(state: RootState) => state.records.caches, (_state: RootState, userId: string) => userId],
    (caches, userId) => Object.values(caches).flatMap((cache) => (cache.userId === userId ? [cache.ownerId] : []))
);

/** The number of changes by `userId` that the server does not have, rejected ones included. */
export function selectPendingCount(state: RootState, userId: string): number {
    const cache = selectCache(state, { userId, ownerId: userId });
    return cache ? countChanges(cache) : 0;
}

/** A game of the active profile's own records. Throws if nobody is signed in. */
export function selectOwnGame(state: RootState, gameId: string): GameWithShots | undefined {
    return selectGame(state, requireCurrentUserId(state), gameId);
}
