import { refreshProfile, selectPendingProfileEdits, signedOut } from '../session';
import { syncSucceeded } from '../sync';
import type { AppStartListening } from '../types';

export function addAccountListeners(startListening: AppStartListening): void {
    // Sync retries with backoff, so its success is the signal that a server outage is over.
    startListening({
        actionCreator: syncSucceeded,
        effect: async ({ payload: { userId } }, { dispatch, getState }) => {
            if (selectPendingProfileEdits(getState(), userId)) {
                await dispatch(refreshProfile(userId));
            }
        },
    });

    startListening({
        actionCreator: signedOut,
        effect: (_action, { extra }) => extra.share.deleteSharedFiles(),
    });
}
