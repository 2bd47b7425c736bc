import { selectHasRefusal, selectNotificationPermission } from './selectors';
import { deviceRegistered, permissionPromptAnswered, permissionPromptRequested, permissionRead } from './slice';
import { requestApi, requireCurrentUserId, selectSignedInUsers, updateProfile } from '../session';
import type { AppThunk } from '../types';

export function refreshPermission(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { push }) => {
        dispatch(permissionRead(await push.getPermission()));
    };
}

/** Opens the explanation that precedes the system prompt, unless the user has already answered or postponed it. */
export function offerPermissionPrompt(): AppThunk {
    return (dispatch, getState) => {
        if (selectNotificationPermission(getState()) === 'undetermined' && !selectHasRefusal(getState(), 'postponed')) {
            dispatch(permissionPromptRequested());
        }
    };
}

export function postponePermissionPrompt(): AppThunk {
    return (dispatch, getState) => {
        dispatch(permissionPromptAnswered({ userId: requireCurrentUserId(getState()), refusal: 'postponed' }));
    };
}

/** Shows the system prompt, and presents the queued alerts if the user allows notifications. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { push }) => {
        const userId = requireCurrentUserId(getState());
        const { queuedAlerts } = getState().notifications;
        // The explanation closes first, so that it does not stay open if the request fails.
        dispatch(postponePermissionPrompt());
        const permission = await push.requestPermission();
        dispatch(permissionPromptAnswered({ userId, refusal: permission === 'granted' ? null : 'denied' }));
        dispatch(permissionRead(permission));
        if (permission === 'granted') {
            await Promise.all(queuedAlerts.map((content) => push.presentNotification(content)));
        }
    };
}

/** Records the permission in each signed-in user's `pushEnabled`, and uploads the device token if it is granted. */
export function registerDevice(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { push }) => {
        const pushEnabled = selectNotificationPermission(getState()) === 'granted';
        const users = selectSignedInUsers(getState());
        users
            .filter((user) => user.pushEnabled !== pushEnabled)
            .forEach((user) => dispatch(updateProfile({ pushEnabled }, user.id)));

        for (const { id: userId } of users) {
            if (pushEnabled && !getState().notifications.registeredUserIds.includes(userId)) {
                await push.register(await push.getDeviceToken(), (request) => dispatch(requestApi(userId, request)));
                dispatch(deviceRegistered({ userId }));
            }
        }
    };
}
