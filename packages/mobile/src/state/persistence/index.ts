export { addPersistenceListeners } from './listeners';
export { selectHasWriteFailed } from './selectors';
export { persistenceReducer } from './slice';
export { flushStorage, loadStorage } from './thunks';
export { defineUserValue, type UserValue } from './userValue';
