import type { User } from '@creasebook/shared';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '../types';
import type { Profile, ProfileEdits, SessionState, SessionStatus, SignOutReason } from './types';

const applyPendingEdits = weakMapMemoize((profile: Profile): User => ({ ...profile.user, ...profile.pendingEdits }));

const selectProfiles = createSelector([(state: RootState) => state.session.profilesByUserId], (profilesByUserId) =>
    Object.values(profilesByUserId)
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
    return state.session.currentUserId;
}

export function requireCurrentUserId(state: RootState): string {
    const userId = selectCurrentUserId(state);
    if (userId === null) {
        throw new Error('session.currentUserId is null; this operation requires a signed-in user');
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
    return state.session.currentUserId === null ? 'signedOut' : 'signedIn';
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

export function selectLastSignOut(state: RootState): SessionState['lastSignOut'] {
    return state.session.lastSignOut;
}
