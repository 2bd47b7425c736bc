import type { Relation, ShareLink } from '@creasebook/shared';
import { difference, union } from 'es-toolkit';

import { deleteShareLink, getShareLinks, postRedemption, postShareLink } from './api';
import { selectShareLinks, selectViewedGoaltendersOfUser } from './selectors';
import { inviteCreated, inviteRedeemed, linkLeft, linkRefreshFailed, linkRevoked, linksReceived } from './slice';
import { reportError } from '../../services/crashReporting/reportError';
import { ownerCacheRemoved, selectCachedOwnerIds } from '../records';
import { requireCurrentUserId, selectSignedInUsers } from '../session';
import { syncOwner, syncProfile } from '../sync';
import type { AppThunk, RootState } from '../types';

function listViewedOwnerIds(state: RootState, userId: string): string[] {
    return selectViewedGoaltendersOfUser(state, userId).map(({ ownerId }) => ownerId);
}

/** Stores `links`, removes the cache of each goaltender that is no longer linked, and downloads each new one. */
function applyShareLinks(userId: string, links: ShareLink[]): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const cachedOwnerIds = selectCachedOwnerIds(getState(), userId);
        // A goaltender whose first page is still in flight has a link but no cache.
        const previousOwnerIds = union(cachedOwnerIds, listViewedOwnerIds(getState(), userId));
        dispatch(linksReceived({ userId, links }));

        const viewedOwnerIds = listViewedOwnerIds(getState(), userId);
        for (const ownerId of difference(previousOwnerIds, [userId, ...viewedOwnerIds])) {
            dispatch(ownerCacheRemoved({ userId, ownerId }));
        }
        await Promise.all(difference(viewedOwnerIds, cachedOwnerIds).map((ownerId) => dispatch(syncOwner({ userId, ownerId }))));
    };
}

/** Never rejects. After a failure the stored links stay in use. */
export function refreshShareLinks(userId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { crashReporter }) => {
        const linksBeforeRequest = selectShareLinks(getState(), userId);
        try {
            const links = await dispatch(getShareLinks(userId));
            // The response may predate a change that was stored while it was in flight.
            const isOutdated = selectShareLinks(getState(), userId) !== linksBeforeRequest;
            await dispatch(isOutdated ? refreshShareLinks(userId) : applyShareLinks(userId, links));
        } catch (error) {
            reportError(crashReporter, error);
            dispatch(linkRefreshFailed({ userId }));
        }
    };
}

export function refreshAllShareLinks(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        await Promise.all(selectSignedInUsers(getState()).map((user) => dispatch(refreshShareLinks(user.id))));
    };
}

export function refreshLinksAndRecords(userId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await Promise.all([dispatch(refreshShareLinks(userId)), dispatch(syncProfile(userId))]);
    };
}

export function createInvite(relation: Relation): AppThunk<Promise<ShareLink>> {
    return async (dispatch, getState) => {
        const userId = requireCurrentUserId(getState());
        const link = await dispatch(postShareLink(userId, relation));
        dispatch(inviteCreated({ userId, link }));
        return link;
    };
}

export function revokeShareLink(linkId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const userId = requireCurrentUserId(getState());
        await dispatch(deleteShareLink(userId, linkId));
        dispatch(linkRevoked({ userId, linkId }));
    };
}

/** Resolves once the link exists. The goaltender's history downloads afterwards. */
export function redeemInvite(code: string): AppThunk<Promise<ShareLink>> {
    return async (dispatch, getState) => {
        const userId = requireCurrentUserId(getState());
        const link = await dispatch(postRedemption(userId, code));
        dispatch(inviteRedeemed({ userId, link }));
        void dispatch(syncOwner({ userId, ownerId: link.ownerId }));
        return link;
    };
}

export function leaveGoaltender(ownerId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const userId = requireCurrentUserId(getState());
        const link = selectShareLinks(getState(), userId).find((candidate) => candidate.ownerId === ownerId);
        if (link) {
            await dispatch(deleteShareLink(userId, link.id));
            dispatch(linkLeft({ userId, linkId: link.id }));
            dispatch(ownerCacheRemoved({ userId, ownerId }));
        }
    };
}
