export { refreshInBackground } from './refreshInBackground';
export { selectStartupStatus } from './selectors';
export { startupReducer } from './slice';
export { startApp } from './startApp';
