import type { ShareLink, User } from '@creasebook/shared';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Goaltender } from './types';
import { selectCurrentUser } from '../session';
import type { RootState } from '../types';

const NO_LINKS: ShareLink[] = [];

const toGoaltender = weakMapMemoize(({ id, displayName, catchingHand }: User): Goaltender => ({
    ownerId: id,
    displayName,
    catchingHand,
}));

export function selectShareLinks(state: RootState, userId: string): ShareLink[] {
    return state.sharing.byUserId[userId]?.links ?? NO_LINKS;
}

export function selectLostLinks(state: RootState, userId: string): ShareLink[] {
    return state.sharing.byUserId[userId]?.lostLinks ?? NO_LINKS;
}

/** Stays `loaded` when a later refresh fails. Until then, an empty list does not mean that `userId` has no links. */
export function selectShareLinkStatus(state: RootState, userId: string): 'loading' | 'failed' | 'loaded' {
    if (state.sharing.byUserId[userId]) {
        return 'loaded';
    }
    return state.sharing.hasRefreshFailed[userId] ? 'failed' : 'loading';
}

export const selectViewedGoaltendersOfUser = createSelector(
    [selectShareLinks, (_state: RootState, userId: string) => userId],
    (links, userId): Goaltender[] =>
        links
            .filter((link) => link.viewerId === userId)
            .map((link) => ({ ownerId: link.ownerId, displayName: link.ownerName, catchingHand: link.ownerCatchingHand }))
);

export function selectViewedGoaltender(state: RootState, userId: string, ownerId: string): Goaltender | undefined {
    return selectViewedGoaltendersOfUser(state, userId).find((goaltender) => goaltender.ownerId === ownerId);
}

/** Returns the active profile itself or a goaltender linked to it, or undefined if it has no access to `ownerId`. */
export function selectGoaltender(state: RootState, ownerId: string): Goaltender | undefined {
    const user = selectCurrentUser(state);
    if (user === null) {
        return undefined;
    }
    return user.id === ownerId ? toGoaltender(user) : selectViewedGoaltender(state, user.id, ownerId);
}
