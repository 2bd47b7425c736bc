import type { User } from '@creasebook/shared';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { omitBy } from 'es-toolkit';

import type { Profile, ProfileEdits, SessionState, SignOut, SignOutReason } from './types';

const initialState: SessionState = { isLoaded: false, profilesByUserId: {}, lastSignOutByUserId: {} };

function setCurrentProfile(state: SessionState, userId: string): void {
    for (const profile of Object.values(state.profilesByUserId)) {
        profile.isCurrent = profile.user.id === userId;
    }
}

const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        profilesLoaded(state, action: PayloadAction<Record<string, Profile>>) {
            state.profilesByUserId = action.payload;
            state.isLoaded = true;
        },
        signOutsLoaded(state, action: PayloadAction<Record<string, SignOut>>) {
            state.lastSignOutByUserId = action.payload;
        },
        signedIn: {
            prepare: ({ user }: { user: User }) => ({ payload: { user, sessionId: nanoid() } }),
            reducer(state, action: PayloadAction<{ user: User; sessionId: string }>) {
                const { user, sessionId } = action.payload;
                const pendingEdits = state.profilesByUserId[user.id]?.pendingEdits ?? {};
                state.profilesByUserId[user.id] = { user, pendingEdits, sessionId, isCurrent: true };
                setCurrentProfile(state, user.id);
                state.lastSignOutByUserId = {};
            },
        },
        signOutStarted(state, action: PayloadAction<{ userId: string; reason: SignOutReason }>) {
            const profile = state.profilesByUserId[action.payload.userId];
            if (profile) {
                profile.pendingSignOutReason = action.payload.reason;
            }
        },
        signedOut(state, action: PayloadAction<{ userId: string; reason: SignOutReason }>) {
            const { userId, reason } = action.payload;
            const profile = state.profilesByUserId[userId];
            if (!profile) {
                return;
            }
            const hasEmail = profile.user.email !== null;
            if (reason === 'requested' && !hasEmail) {
                profile.sessionId = null;
                profile.isCurrent = false;
            } else {
                delete state.profilesByUserId[userId];
            }
            state.lastSignOutByUserId = { [userId]: { reason, isRecoverable: hasEmail && reason !== 'deleted' } };
        },
        /** The keychain outlives a reinstall on iOS, so it can hold accounts that the stored session does not list. */
        profilesDiscovered(state, action: PayloadAction<{ users: User[] }>) {
            for (const user of action.payload.users) {
                state.profilesByUserId[user.id] ??= { user, pendingEdits: {}, sessionId: null, isCurrent: false };
            }
        },
        profileSwitched(state, action: PayloadAction<{ userId: string }>) {
            setCurrentProfile(state, action.payload.userId);
        },
        profileEdited(state, action: PayloadAction<{ userId: string; fields: ProfileEdits }>) {
            const profile = state.profilesByUserId[action.payload.userId];
            if (profile) {
                Object.assign(profile.pendingEdits, action.payload.fields);
            }
        },
        /** A field of `uploadedEdits` stops being pending only if it is unchanged since it was sent. */
        profileReceived(state, action: PayloadAction<{ user: User; uploadedEdits?: ProfileEdits }>) {
            const { user, uploadedEdits } = action.payload;
            const profile = state.profilesByUserId[user.id];
            if (profile) {
                Object.assign(profile.user, user);
                delete profile.pendingSignOutReason;
                if (uploadedEdits) {
                    profile.pendingEdits = omitBy(profile.pendingEdits, (value, field) => value === uploadedEdits[field]);
                }
            }
        },
    },
});

export const sessionReducer = sessionSlice.reducer;
export const {
    profileEdited,
    profileReceived,
    profilesDiscovered,
    profilesLoaded,
    profileSwitched,
    signedIn,
    signedOut,
    signOutsLoaded,
    signOutStarted,
} = sessionSlice.actions;
