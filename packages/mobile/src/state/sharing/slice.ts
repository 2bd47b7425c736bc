import type { ShareLink } from '@creasebook/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { differenceBy, isEqual } from 'es-toolkit';

import type { UserSharing } from './types';
import { signedOut } from '../session';
import { accessDenied } from '../sync';

interface SharingState {
    /** A user has no entry until their links have been read once. */
    byUserId: Record<string, UserSharing>;
    hasRefreshFailed: Record<string, boolean>;
}

type UserAction<Payload = unknown> = PayloadAction<{ userId: string } & Payload>;

const initialState: SharingState = { byUserId: {}, hasRefreshFailed: {} };

function getOrCreateUserSharing(state: SharingState, userId: string): UserSharing {
    return (state.byUserId[userId] ??= { links: [], lostLinks: [] });
}

/** Replaces the links of `userId`, and records each viewed goaltender that `links` no longer includes. */
function replaceLinks(state: SharingState, userId: string, links: ShareLink[]): void {
    const sharing = getOrCreateUserSharing(state, userId);
    if (isEqual(sharing.links, links)) {
        return;
    }
    const viewedLinks = sharing.links.filter((link) => link.viewerId === userId);
    sharing.lostLinks = differenceBy([...sharing.lostLinks, ...viewedLinks], links, (link) => link.ownerId);
    sharing.links = links;
}

const sharingSlice = createSlice({
    name: 'sharing',
    initialState,
    reducers: {
        sharingLoaded(state, { payload }: PayloadAction<Record<string, UserSharing>>) {
            state.byUserId = payload;
        },
        linksReceived(state, { payload: { userId, links } }: UserAction<{ links: ShareLink[] }>) {
            replaceLinks(state, userId, links);
            state.hasRefreshFailed[userId] = false;
        },
        linkRefreshFailed(state, { payload: { userId } }: UserAction) {
            state.hasRefreshFailed[userId] = true;
        },
        inviteCreated(state, { payload: { userId, link } }: UserAction<{ link: ShareLink }>) {
            const otherLinks = getOrCreateUserSharing(state, userId).links.filter(({ id }) => id !== link.id);
            replaceLinks(state, userId, [link, ...otherLinks]);
        },
        inviteRedeemed(state, { payload: { userId, link } }: UserAction<{ link: ShareLink }>) {
            const otherLinks = getOrCreateUserSharing(state, userId).links.filter(({ ownerId }) => ownerId !== link.ownerId);
            replaceLinks(state, userId, [link, ...otherLinks]);
        },
        linkRevoked(state, { payload: { userId, linkId } }: UserAction<{ linkId: string }>) {
            const link = getOrCreateUserSharing(state, userId).links.find(({ id }) => id === linkId);
            if (link) {
                link.status = 'revoked';
            }
        },
        linkLeft(state, { payload: { userId, linkId } }: UserAction<{ linkId: string }>) {
            const sharing = getOrCreateUserSharing(state, userId);
            sharing.links = sharing.links.filter(({ id }) => id !== linkId);
            // The socket's notification can arrive before the response, in which case the link is already recorded as lost.
            sharing.lostLinks = sharing.lostLinks.filter(({ id }) => id !== linkId);
        },
        lostLinkDismissed(state, { payload: { userId, linkId } }: UserAction<{ linkId: string }>) {
            const sharing = getOrCreateUserSharing(state, userId);
            sharing.lostLinks = sharing.lostLinks.filter(({ id }) => id !== linkId);
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(accessDenied, (state, { payload: { userId, ownerId } }) => {
                const otherLinks = getOrCreateUserSharing(state, userId).links.filter((link) => link.ownerId !== ownerId);
                replaceLinks(state, userId, otherLinks);
            })
            .addCase(signedOut, (state, { payload: { userId } }) => {
                delete state.byUserId[userId];
                delete state.hasRefreshFailed[userId];
            });
    },
});

export const sharingReducer = sharingSlice.reducer;
export const {
    inviteCreated,
    inviteRedeemed,
    linkLeft,
    linkRefreshFailed,
    linkRevoked,
    linksReceived,
    lostLinkDismissed,
    sharingLoaded,
} = sharingSlice.actions;
