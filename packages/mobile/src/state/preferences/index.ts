export { selectCurrentPeriod, selectPreferences } from './selectors';
export { preferencesReducer } from './slice';
export { storedPreferences } from './storedPreferences';
export { setCurrentPeriod, updatePreferences } from './thunks';
