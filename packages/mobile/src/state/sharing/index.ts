export { addSharingListeners } from './listeners';
export * from './selectors';
export { lostLinkDismissed, sharingReducer } from './slice';
export { storedSharing } from './storedSharing';
export * from './thunks';
export type { Goaltender } from './types';
