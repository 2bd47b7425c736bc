import { attempt } from 'es-toolkit';

import { reportError } from '../../services/crashReporting/reportError';
import type { AppStartListening, AppThunk } from '../types';
import { removeCredential } from './credentials';
import { saveSession } from './persistence';
import { refreshProfile } from './profile';
import { selectCurrentUserId, selectDeviceUsers } from './selectors';
import { profileEdited, signedOut } from './slice';

/** A failure leaves the edits pending for the next attempt. */
function attemptProfileRefresh(userId: string): AppThunk<Promise<void>> {
    return (dispatch, _getState, { crashReporter }) =>
        dispatch(refreshProfile(userId)).catch((error) => reportError(crashReporter, error));
}

export function addSessionListeners(startListening: AppStartListening): void {
    startListening({
        predicate: (_action, state, previousState) => previousState.session.isLoaded && state.session !== previousState.session,
        effect: (_action, { dispatch, extra }) => dispatch(saveSession()).catch((error) => reportError(extra.crashReporter, error)),
    });

    startListening({
        predicate: (_action, state, previousState) => selectCurrentUserId(state) !== selectCurrentUserId(previousState),
        effect: (_action, { extra, getState }) => {
            attempt(() => extra.crashReporter.setUserId(selectCurrentUserId(getState())));
        },
    });

    // A refused secret is kept: it is the only way back in if the refusal came from a temporary server fault.
    startListening({
        actionCreator: signedOut,
        effect: async ({ payload: { userId, reason } }, { extra, getState }) => {
            if (reason !== 'revoked' && !selectDeviceUsers(getState()).some((user) => user.id === userId)) {
                await removeCredential(extra.secureStorage, userId).catch((error) => reportError(extra.crashReporter, error));
            }
        },
    });

    startListening({
        actionCreator: profileEdited,
        effect: (action, { dispatch }) => dispatch(attemptProfileRefresh(action.payload.userId)),
    });
}
