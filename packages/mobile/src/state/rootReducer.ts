import { combineReducers } from '@reduxjs/toolkit';

import { achievementsReducer } from './achievements';
import { notificationsReducer } from './notifications';
import { persistenceReducer } from './persistence';
import { preferencesReducer } from './preferences';
import { recordsReducer } from './records';
import { sessionReducer } from './session';
import { sharingReducer } from './sharing';
import { startupReducer } from './startup';
import { syncReducer } from './sync';

export const rootReducer = combineReducers({
    achievements: achievementsReducer,
    notifications: notificationsReducer,
    persistence: persistenceReducer,
    preferences: preferencesReducer,
    records: recordsReducer,
    session: sessionReducer,
    sharing: sharingReducer,
    startup: startupReducer,
    sync: syncReducer,
});
