import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { addAccountListeners } from './account';
import { addLiveUpdateListeners } from './liveUpdates';
import { addNotificationListeners } from './notifications';
import { addPersistenceListeners } from './persistence';
import { rootReducer } from './rootReducer';
import { addSessionListeners } from './session';
import { addSharingListeners } from './sharing';
import { addSyncListeners } from './sync';
import type { AppDispatch, AppStore, RootState } from './types';
import { USER_VALUES } from './userValues';
import { reportError } from '../services/crashReporting/reportError';
import type { Services } from '../services/types';

export function createAppStore(services: Services): AppStore {
    const { middleware: listenerMiddleware, startListening } = createListenerMiddleware<RootState, AppDispatch, Services>({
        extra: services,
        onError: (error) => reportError(services.crashReporter, error),
    });

    addAccountListeners(startListening);
    addLiveUpdateListeners(startListening);
    addNotificationListeners(startListening);
    addPersistenceListeners(startListening, USER_VALUES);
    addSessionListeners(startListening);
    addSharingListeners(startListening);
    addSyncListeners(startListening);

    return configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // These development checks visit every shot of every cached career after each action.
                immutableCheck: false,
                serializableCheck: false,
            }).prepend(listenerMiddleware),
    });
}
