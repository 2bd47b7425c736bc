import { selectIsWriting } from './selectors';
import { storageLoaded, writeRequested } from './slice';
import type { UserValue } from './userValue';
import { reportError } from '../../services/crashReporting/reportError';
import { moveValueToBackup, StorageSnapshot } from '../../storage';
import { deviceIdCreated, recordsLoaded } from '../records';
import type { AppThunk } from '../types';
import { waitForState } from '../waitForState';

/** Loads the records and `userValues` of every account on this phone. Rejects, and loads nothing, if storage fails. */
export function loadStorage(userValues: UserValue[]): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { crashReporter, keyValueStorage, random }) => {
        const snapshot = await StorageSnapshot.read(keyValueStorage);
        const deviceId = snapshot.parseDeviceId();
        const loadedActions = [
            recordsLoaded({ deviceId, caches: snapshot.parseCaches() }),
            ...userValues.map((value) => value.createLoadedAction(snapshot.parseUserValues(value.name, value))),
        ];

        for (const [key, json] of snapshot.unreadableValues) {
            reportError(crashReporter, new Error(`The stored value of key=${key} is unreadable`));
            await moveValueToBackup(keyValueStorage, key, json);
        }

        loadedActions.forEach((action) => dispatch(action));
        dispatch(storageLoaded());
        if (deviceId === null) {
            dispatch(deviceIdCreated(random.createUuid()));
        }
    };
}

/** Resolves when every change so far has been written or has failed. Retries earlier failures at once. */
export function flushStorage(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        dispatch(writeRequested());
        await dispatch(waitForState((state) => !selectIsWriting(state)));
    };
}
