export { addSessionListeners } from './listeners';
export { refreshProfile, updateProfile } from './profile';
export { recoverAccount, requestRecoveryCode } from './recovery';
export { getAccessToken, renewAccessToken, requestApi, requestList } from './requests';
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
export { createProfile, discoverProfiles, signIn, signInWithSecret, switchProfile } from './signIn';
export { deleteServerCredential } from './signOut';
export { profileEdited, profileReceived, sessionReducer, signedIn, signedOut } from './slice';
export { storedProfiles, storedSignOuts } from './storedValues';
export type { NewProfile } from './types';
