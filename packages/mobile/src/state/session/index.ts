export { SessionEndedError } from './errors';
export { addSessionListeners } from './listeners';
export { loadSession } from './persistence';
export { refreshProfile, updateProfile } from './profile';
export { getAccessToken, renewAccessToken, requestApi } from './requests';
export {
    requireCurrentUserId,
    selectCurrentUser,
    selectCurrentUserId,
    selectDeviceUsers,
    selectLastSignOut,
    selectPendingProfileEdits,
    selectSessionStatus,
    selectSignedInUser,
    selectSignedInUsers,
} from './selectors';
export { createProfile, discardCredential, signIn, type SignInResult, signInWithSecret, switchProfile } from './signIn';
export { profileEdited, profileReceived, profileSwitched, sessionLoaded, sessionReducer, signedIn, signedOut } from './slice';
export type { NewProfile, ProfileEdits, SessionStatus, SignOutReason } from './types';
