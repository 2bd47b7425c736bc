import type { User } from '@creasebook/shared';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { omitBy } from 'es-toolkit';

import type { Profile, ProfileEdits, SessionState, SignOut, SignOutReason } from './types';

const initialState: SessionState = { isLoaded: false, profilesByUserId: {}, lastSignOutByUserId: {} };

function setCurrentProfile(state: SessionState, userId: string): void {
    for (const profile of Object.values(state.profilesByUserId)) {
        profile.isCurrent = profile.user.id === userId;
    }
    state.lastSignOutByUserId = {};
}

/** A field stops being pending only if it is unchanged since it was sent. */
function removePendingEdits(profile: Profile, sentEdits: ProfileEdits): void {
    profile.pendingEdits = omitBy(profile.pendingEdits, (value, field) => value === sentEdits[field]);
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
            },
        },
        signOutStarted(state, action: PayloadAction<{ userId: string; reason: SignOutReason }>) {
            const profile = state.profilesByUserId[action.payload.userId];
            if (profile) {
                profile.pendingSignOutReason = action.payload.reason;
            }
        },
        signOutRefused(state, action: PayloadAction<{ userId: string }>) {
            delete state.profilesByUserId[action.payload.userId]?.pendingSignOutReason;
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
        /** The keychain persists across a reinstall on iOS, so it can hold accounts that have no stored profile. */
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
        profileEditsRejected(state, action: PayloadAction<{ userId: string; edits: ProfileEdits }>) {
            const profile = state.profilesByUserId[action.payload.userId];
            if (profile) {
                removePendingEdits(profile, action.payload.edits);
            }
        },
        profileReceived(state, action: PayloadAction<{ user: User; uploadedEdits?: ProfileEdits }>) {
            const { user, uploadedEdits } = action.payload;
            const profile = state.profilesByUserId[user.id];
            if (profile) {
                Object.assign(profile.user, user);
                delete profile.pendingSignOutReason;
                if (uploadedEdits) {
                    removePendingEdits(profile, uploadedEdits);
                }
            }
        },
    },
});

export const sessionReducer = sessionSlice.reducer;
export const {
    profileEdited,
    profileEditsRejected,
    profileReceived,
    profilesDiscovered,
    profilesLoaded,
    profileSwitched,
    signedIn,
    signedOut,
    signOutRefused,
    signOutsLoaded,
    signOutStarted,
} = sessionSlice.actions;
