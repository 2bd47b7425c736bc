import type { Session, User } from '@creasebook/shared';
import { compact, difference } from 'es-toolkit';

import { SessionEndedError } from '../../services/api';
import { reportError } from '../../services/crashReporting/reportError';
import type { Services } from '../../services/types';
import type { AppThunk } from '../types';
import { createSession, findSession } from './api';
import {
    createUnassignedSecret,
    getOrCreateUnassignedSecret,
    readCredentialUserIds,
    readDeviceSecret,
    writeCredential,
} from './credentials';
import { selectDeviceUsers, selectLastSignOut, selectSignedInUser, selectSignedInUsers } from './selectors';
import { profilesDiscovered, profileSwitched, signedIn, signedOut } from './slice';
import type { NewProfile } from './types';

type SignInResult = 'signedIn' | 'chooseProfile' | 'createProfile' | 'recoverAccount';

type DeviceSession = Session & { deviceSecret: string };

/** Stores the credential and makes its user the active profile. */
export function activateSession({ user, deviceSecret, accessToken }: DeviceSession): AppThunk<Promise<User>> {
    return async (dispatch, getState, { secureStorage }) => {
        await writeCredential(secureStorage, { userId: user.id, deviceSecret, accessToken });
        dispatch(selectSignedInUser(getState(), user.id) ? profileSwitched({ userId: user.id }) : signedIn({ user }));
        return user;
    };
}

/** Returns null when the keychain has no secret for `userId`, or the server refuses it. */
async function findStoredSession(services: Services, userId: string): Promise<DeviceSession | null> {
    const deviceSecret = await readDeviceSecret(services.secureStorage, userId);
    if (deviceSecret === null) {
        return null;
    }
    const session = await findSession(services, deviceSecret);
    return session && { ...session, deviceSecret };
}

/** Returns the keychain's accounts that the server accepts, other than `excludedUserIds`. */
async function listStoredSessions(services: Services, excludedUserIds: string[] = []): Promise<DeviceSession[]> {
    const userIds = difference(await readCredentialUserIds(services.secureStorage), excludedUserIds);
    return compact(await Promise.all(userIds.map((userId) => findStoredSession(services, userId))));
}

/** Adds a signed-out profile for each valid secret that has none, for example because its stored value was unreadable. */
export function discoverProfiles(): AppThunk<Promise<void>> {
    return async (dispatch, getState, services) => {
        try {
            const knownUserIds = selectDeviceUsers(getState()).map((user) => user.id);
            const sessions = await listStoredSessions(services, knownUserIds);
            dispatch(profilesDiscovered({ users: sessions.map((session) => session.user) }));
        } catch (error) {
            reportError(services.crashReporter, error);
        }
    };
}

/** Signs in if this device holds exactly one account. Otherwise returns the step that the user takes next. */
export function signIn(): AppThunk<Promise<SignInResult>> {
    return async (dispatch, getState, services) => {
        if (selectSignedInUsers(getState()).length > 0) {
            return 'chooseProfile';
        }

        const sessions = await listStoredSessions(services);
        const isRecoverySuggested = selectLastSignOut(getState())?.isRecoverable;
        if (sessions.length > 1 || (sessions.length === 1 && isRecoverySuggested)) {
            dispatch(profilesDiscovered({ users: sessions.map((session) => session.user) }));
            return 'chooseProfile';
        }
        if (sessions[0]) {
            await dispatch(activateSession(sessions[0]));
            return 'signedIn';
        }

        const deviceSecret = await getOrCreateUnassignedSecret(services);
        const session = await findSession(services, deviceSecret);
        if (session === null) {
            return isRecoverySuggested ? 'recoverAccount' : 'createProfile';
        }
        await dispatch(activateSession({ ...session, deviceSecret }));
        return 'signedIn';
    };
}

/** Signs in with a known `deviceSecret`. With `profile`, an unknown secret creates the account. */
export function signInWithSecret(deviceSecret: string, profile?: NewProfile): AppThunk<Promise<User>> {
    return async (dispatch, _getState, services) =>
        dispatch(activateSession({ ...(await createSession(services, deviceSecret, profile)), deviceSecret }));
}

export function createProfile(profile: NewProfile): AppThunk<Promise<User>> {
    return async (dispatch, _getState, services) => {
        const deviceSecret = await getOrCreateUnassignedSecret(services);
        const session = await createSession(services, deviceSecret, profile);
        if (session.user.role === profile.role && session.user.displayName === profile.displayName) {
            return dispatch(activateSession({ ...session, deviceSecret }));
        }
        // An earlier request, whose response was lost, assigned the secret to a different account.
        return dispatch(signInWithSecret(await createUnassignedSecret(services), profile));
    };
}

/** Activates the profile of `userId`. Needs the network only if that profile is signed out. */
export function switchProfile(userId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, services) => {
        if (selectSignedInUser(getState(), userId)) {
            dispatch(profileSwitched({ userId }));
            return;
        }
        const session = await findStoredSession(services, userId);
        if (session === null) {
            dispatch(signedOut({ userId, reason: 'revoked' }));
            throw new SessionEndedError(userId);
        }
        await dispatch(activateSession(session));
    };
}
