export { SessionEndedError } from '../../services/api';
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
export { createProfile, signIn, type SignInResult, signInWithSecret, switchProfile } from './signIn';
export { deleteServerCredential } from './signOut';
export { profileEdited, profileReceived, profileSwitched, sessionReducer, signedIn, signedOut } from './slice';
export { storedProfiles, storedSignOuts } from './storedValues';
export type { NewProfile, ProfileEdits, SessionStatus, SignOutReason } from './types';
