import { attempt } from 'es-toolkit';

import { reportError } from '../../services/crashReporting/reportError';
import type { AppStartListening, AppThunk } from '../types';
import { SessionEndedError } from './errors';
import { saveSession } from './persistence';
import { refreshProfile } from './profile';
import { selectCurrentUserId } from './selectors';
import { profileEdited } from './slice';

/** A failure leaves the edits pending for the next attempt. */
function attemptProfileRefresh(userId: string): AppThunk<Promise<void>> {
    return (dispatch, _getState, { crashReporter }) =>
        dispatch(refreshProfile(userId)).catch((error: unknown) => {
            if (!(error instanceof SessionEndedError)) {
                reportError(crashReporter, error);
            }
        });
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

    startListening({
        actionCreator: profileEdited,
        effect: (action, { dispatch }) => dispatch(attemptProfileRefresh(action.payload.userId)),
    });
}
