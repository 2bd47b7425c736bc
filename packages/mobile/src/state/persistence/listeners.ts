import { omit } from 'es-toolkit';

import { selectHasWriteFailed, selectIsWriting } from './selectors';
import { storageLoaded, writeFinished, writeRequested, writeStarted } from './slice';
import type { UserValue } from './userValue';
import { reportError } from '../../services/crashReporting/reportError';
import { DEVICE_ID_FORMAT, DEVICE_ID_KEY, getUserValueKey, removeBackups, type StorageContent, StorageWriter } from '../../storage';
import { signedOut } from '../session';
import type { AppStartListening, RootState } from '../types';

const WRITE_RETRY_DELAY_MS = 5_000;

function getStorageContent(state: RootState, userValues: UserValue[]): StorageContent {
    const values: StorageContent['values'] = { [DEVICE_ID_KEY]: { format: DEVICE_ID_FORMAT, value: state.records.deviceId } };
    for (const userValue of userValues) {
        for (const [userId, value] of Object.entries(userValue.selectValues(state))) {
            values[getUserValueKey(userId, userValue.name)] = { format: userValue, value };
        }
    }
    return { caches: state.records.caches, values };
}

/** One write loop runs at a time. Changes that arrive during an iteration are written together by the next one. */
function addWriteListener(startListening: AppStartListening, userValues: UserValue[], writer: StorageWriter): void {
    let hasUnwrittenChanges = false;

    startListening({
        predicate: (action, state, previousState) =>
            writeRequested.match(action) ||
            state.records !== previousState.records ||
            userValues.some((value) => value.selectValues(state) !== value.selectValues(previousState)),
        effect: async (_action, { dispatch, extra, getState }) => {
            hasUnwrittenChanges = true;
            if (selectIsWriting(getState())) {
                return;
            }
            dispatch(writeStarted());
            let errors: unknown[] = [];
            while (hasUnwrittenChanges) {
                hasUnwrittenChanges = false;
                errors = await writer.writeContent(getStorageContent(getState(), userValues));
            }
            if (errors.length > 0 && !selectHasWriteFailed(getState())) {
                reportError(extra.crashReporter, errors[0]);
            }
            dispatch(writeFinished({ hasFailed: errors.length > 0 }));
        },
    });
}

export function addPersistenceListeners(startListening: AppStartListening, userValues: UserValue[]): void {
    // The write listener exists only after a successful load, so an empty store can never overwrite stored data.
    startListening({
        actionCreator: storageLoaded,
        effect: (_action, { extra, getState }) => {
            const writer = new StorageWriter(extra.keyValueStorage, getStorageContent(getState(), userValues));
            addWriteListener(startListening, userValues, writer);
        },
    });

    startListening({
        actionCreator: writeFinished,
        effect: async (action, { cancelActiveListeners, delay, dispatch }) => {
            cancelActiveListeners();
            if (action.payload.hasFailed) {
                await delay(WRITE_RETRY_DELAY_MS);
                dispatch(writeRequested());
            }
        },
    });

    startListening({
        actionCreator: signedOut,
        effect: async ({ payload: { userId, reason } }, { dispatch, extra, getState }) => {
            if (reason === 'deleted') {
                userValues.forEach((value) => dispatch(value.createLoadedAction(omit(value.selectValues(getState()), [userId]))));
                await removeBackups(extra.keyValueStorage, userId);
            }
        },
    });
}
