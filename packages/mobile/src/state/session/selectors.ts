import type { User } from '@creasebook/shared';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';

import type { RootState } from '../types';
import type { Profile, ProfileEdits, SessionStatus, SignOut, SignOutReason } from './types';

const applyPendingEdits = weakMapMemoize((profile: Profile): User => ({ ...profile.user, ...profile.pendingEdits }));

const selectProfiles = createSelector([(state: RootState) => state.session.profilesByUserId], (profilesByUserId) =>
    sortBy(Object.values(profilesByUserId), [(profile) => profile.user.createdAt])
);

/** Every account on this device, including those that are signed out but whose secret is kept. */
export const selectDeviceUsers = createSelector([selectProfiles], (profiles) =>
    profiles.map((profile) => applyPendingEdits(profile))
);

export const selectSignedInUsers = createSelector([selectProfiles], (profiles) =>
    profiles.filter((profile) => profile.sessionId !== null).map((profile) => applyPendingEdits(profile))
);

export function selectSignedInUser(state: RootState, userId: string): User | null {
    const profile = state.session.profilesByUserId[userId];
    return profile?.sessionId ? applyPendingEdits(profile) : null;
}

export function selectCurrentUserId(state: RootState): string | null {
    return selectProfiles(state).find((profile) => profile.isCurrent)?.user.id ?? null;
}

export function requireCurrentUserId(state: RootState): string {
    const userId = selectCurrentUserId(state);
    if (userId === null) {
        throw new Error('No profile has isCurrent set; this operation requires a signed-in user');
    }
    return userId;
}

export function selectCurrentUser(state: RootState): User | null {
    const userId = selectCurrentUserId(state);
    return userId === null ? null : selectSignedInUser(state, userId);
}

export function selectSessionStatus(state: RootState): SessionStatus {
    if (!state.session.isLoaded) {
        return 'loading';
    }
    return selectCurrentUserId(state) === null ? 'signedOut' : 'signedIn';
}

export function selectSessionId(state: RootState, userId: string): string | null {
    return state.session.profilesByUserId[userId]?.sessionId ?? null;
}

/** Returns undefined when the server has every edit. */
export function selectPendingProfileEdits(state: RootState, userId: string): ProfileEdits | undefined {
    const pendingEdits = state.session.profilesByUserId[userId]?.pendingEdits ?? {};
    return Object.keys(pendingEdits).length > 0 ? pendingEdits : undefined;
}

export function selectPendingSignOutReason(state: RootState, userId: string): SignOutReason | undefined {
    return state.session.profilesByUserId[userId]?.pendingSignOutReason;
}

export function selectLastSignOut(state: RootState): SignOut | undefined {
    return Object.values(state.session.lastSignOutByUserId)[0];
}
