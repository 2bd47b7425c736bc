import type { User } from '@creasebook/shared';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { omitBy } from 'es-toolkit';

import type { ProfileEdits, SessionState, SignOutReason } from './types';

const initialState: SessionState = { isLoaded: false, profilesByUserId: {}, currentUserId: null, lastSignOut: null };

const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        sessionLoaded(_state, action: PayloadAction<Omit<SessionState, 'isLoaded'> | null>) {
            return { ...initialState, ...action.payload, isLoaded: true };
        },
        signedIn: {
            prepare: ({ user }: { user: User }) => ({ payload: { user, sessionId: nanoid() } }),
            reducer(state, action: PayloadAction<{ user: User; sessionId: string }>) {
                const { user, sessionId } = action.payload;
                state.profilesByUserId[user.id] = { pendingEdits: {}, ...state.profilesByUserId[user.id], user, sessionId };
                state.currentUserId = user.id;
                state.lastSignOut = null;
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
            } else {
                delete state.profilesByUserId[userId];
            }
            if (state.currentUserId === userId) {
                state.currentUserId = null;
            }
            state.lastSignOut = { reason, isRecoverable: hasEmail && reason !== 'deleted' };
        },
        /** The keychain outlives a reinstall on iOS, so it can hold accounts that the stored session does not list. */
        profilesDiscovered(state, action: PayloadAction<{ users: User[] }>) {
            for (const user of action.payload.users) {
                state.profilesByUserId[user.id] ??= { user, pendingEdits: {}, sessionId: null };
            }
        },
        profileSwitched(state, action: PayloadAction<{ userId: string }>) {
            state.currentUserId = action.payload.userId;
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
    profileSwitched,
    sessionLoaded,
    signedIn,
    signedOut,
    signOutStarted,
} = sessionSlice.actions;
