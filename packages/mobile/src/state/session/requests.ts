import type { AxiosRequestConfig } from 'axios';

import { ApiError, sendRequest, SessionEndedError } from '../../services/api';
import { reportError } from '../../services/crashReporting/reportError';
import type { AppThunk, RootState } from '../types';
import { findSession } from './api';
import { createSingleFlight } from './createSingleFlight';
import { readAccessToken, readDeviceSecret, writeAccessToken } from './credentials';
import { selectPendingSignOutReason, selectSessionId } from './selectors';
import { signedOut } from './slice';

const runRenewal = createSingleFlight<string>();

/** Captures the current session of `userId`. The returned function throws once that session has ended. */
function captureSession(getState: () => RootState, userId: string): { sessionId: string; assertActive: () => void } {
    const sessionId = selectSessionId(getState(), userId);
    if (sessionId === null) {
        throw new SessionEndedError(userId);
    }
    const assertActive = (): void => {
        if (selectSessionId(getState(), userId) !== sessionId) {
            throw new SessionEndedError(userId);
        }
    };
    return { sessionId, assertActive };
}

/**
 * Exchanges the device secret for a token that replaces `rejectedToken`. Concurrent callers share one request. The user is
 * signed out only if the secret is missing or refused; a network or keychain failure just rejects.
 */
export function renewAccessToken(userId: string, rejectedToken: string | null): AppThunk<Promise<string>> {
    return async (dispatch, getState, services) => {
        const { crashReporter, secureStorage } = services;
        const { sessionId, assertActive } = captureSession(getState, userId);
        return runRenewal(sessionId, async () => {
            const storedToken = await readAccessToken(secureStorage, userId);
            if (storedToken !== null && storedToken !== rejectedToken) {
                return storedToken;
            }
            const deviceSecret = await readDeviceSecret(secureStorage, userId);
            const session = deviceSecret === null ? null : await findSession(services, deviceSecret);
            assertActive();
            if (session === null) {
                dispatch(signedOut({ userId, reason: selectPendingSignOutReason(getState(), userId) ?? 'revoked' }));
                throw new SessionEndedError(userId);
            }
            await writeAccessToken(secureStorage, userId, session.accessToken).catch((error) => reportError(crashReporter, error));
            return session.accessToken;
        });
    };
}

export function getAccessToken(userId: string): AppThunk<Promise<string>> {
    return async (dispatch, _getState, { secureStorage }) =>
        (await readAccessToken(secureStorage, userId)) ?? dispatch(renewAccessToken(userId, null));
}

/**
 * Sends `request` as `userId` and returns the response body. A 401 is retried once with a new token. Rejects with
 * `SessionEndedError`, whatever the response was, if the user signed out in the meantime.
 */
export function requestApi<Body = void>(userId: string, request: AxiosRequestConfig): AppThunk<Promise<Body>> {
    return async (dispatch, getState, { network }) => {
        const { assertActive } = captureSession(getState, userId);
        const sendWithToken = (accessToken: string): Promise<Body> => {
            assertActive();
            const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
            return sendRequest<Body>(network, { ...request, headers }).finally(assertActive);
        };

        const accessToken = await dispatch(getAccessToken(userId));
        try {
            return await sendWithToken(accessToken);
        } catch (error) {
            if (error instanceof ApiError && error.status === 401) {
                return sendWithToken(await dispatch(renewAccessToken(userId, accessToken)));
            }
            throw error;
        }
    };
}

/** Returns every page of the list at `url`. Only the query of each `next` link is used, so the token goes to no other origin. */
export function requestList<Item>(userId: string, url: string): AppThunk<Promise<Item[]>> {
    return async (dispatch) => {
        const { results, next } = await dispatch(requestApi<{ results: Item[]; next: string | null }>(userId, { url }));
        if (next === null) {
            return results;
        }
        const nextUrl = `${url.split('?')[0]}${new URL(next).search}`;
        return [...results, ...(await dispatch(requestList<Item>(userId, nextUrl)))];
    };
}
