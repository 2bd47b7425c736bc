import { selectStartupStatus } from './selectors';
import { startupAttempted, startupFailed } from './slice';
import { reportError } from '../../services/crashReporting/reportError';
import { appBackgrounded, appForegrounded, appStarted, connectionLost, connectionRestored } from '../lifecycle';
import { loadStorage } from '../persistence';
import { selectIsOffline } from '../sync';
import type { AppThunk } from '../types';
import { USER_VALUES } from '../userValues';
import { waitForState } from '../waitForState';

/** The subscriptions last as long as the store, which lasts as long as the process. */
function subscribeToDeviceEvents(): AppThunk {
    return (dispatch, getState, { appLifecycle, network }) => {
        appLifecycle.addForegroundListener((isForeground) => dispatch(isForeground ? appForegrounded() : appBackgrounded()));
        network.addConnectivityListener((isConnected) => {
            if (!isConnected) {
                dispatch(connectionLost());
            } else if (selectIsOffline(getState())) {
                dispatch(connectionRestored());
            }
        });
    };
}

/**
 * Loads everything stored on the phone, without the network, and resolves when the status is `ready` or `failed`. After a
 * failure it tries again. Otherwise it loads only once, because the UI and the background task both dispatch it.
 */
export function startApp(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { crashReporter }) => {
        const { status } = getState().startup;
        if (status === 'loading' || status === 'ready') {
            await dispatch(waitForState((state) => selectStartupStatus(state) !== 'loading'));
            return;
        }
        dispatch(startupAttempted());
        try {
            await dispatch(loadStorage(USER_VALUES));
        } catch (error) {
            reportError(crashReporter, error);
            dispatch(startupFailed());
            return;
        }
        dispatch(appStarted());
        dispatch(subscribeToDeviceEvents());
    };
}
