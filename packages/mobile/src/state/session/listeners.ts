import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, appStarted, connectionRestored } from '../lifecycle';
import type { AppStartListening } from '../types';
import { removeCredential } from './credentials';
import { refreshProfile } from './profile';
import { selectCurrentUserId, selectDeviceUsers, selectSignedInUsers } from './selectors';
import { profileEdited, signedOut } from './slice';

/** The store reports an effect that rejects. A failed refresh leaves the profile's edits pending for the next one. */
export function addSessionListeners(startListening: AppStartListening): void {
    startListening({
        predicate: (_action, state, previousState) => selectCurrentUserId(state) !== selectCurrentUserId(previousState),
        effect: (_action, { extra, getState }) => extra.crashReporter.setUserId(selectCurrentUserId(getState())),
    });

    // A refused secret is kept: the refusal can be a temporary server fault, and the account may have no other credential.
    startListening({
        actionCreator: signedOut,
        effect: async ({ payload: { userId, reason } }, { extra, getState }) => {
            const isProfileKept = selectDeviceUsers(getState()).some((user) => user.id === userId);
            if (reason !== 'revoked' && !isProfileKept) {
                await removeCredential(extra.secureStorage, userId);
            }
        },
    });

    startListening({
        actionCreator: profileEdited,
        effect: (action, { dispatch }) => dispatch(refreshProfile(action.payload.userId)),
    });

    startListening({
        matcher: isAnyOf(appStarted, appForegrounded, connectionRestored),
        effect: async (_action, { dispatch, getState }) => {
            await Promise.all(selectSignedInUsers(getState()).map((user) => dispatch(refreshProfile(user.id))));
        },
    });
}
