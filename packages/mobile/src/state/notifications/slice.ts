import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { difference, union, without } from 'es-toolkit';

import { type BadgeAlert, createEmptyHistory, getAlertKey, type NotificationHistory, type ReminderRecord } from './history';
import type { NotificationContent, NotificationPermission } from '../../services/push/types';
import { signedIn, signedOut } from '../session';

type UserAction<Payload> = PayloadAction<Payload & { userId: string }>;

interface NotificationsState {
    /** Null until the system has been asked for it. */
    systemPermission: NotificationPermission | null;
    isPermissionPromptRequested: boolean;
    /** Alerts that wait for the answer to the permission prompt. */
    queuedAlerts: NotificationContent[];
    /** Users whose device token has reached the server since the app started. */
    registeredUserIds: string[];
    historyByUserId: Record<string, NotificationHistory>;
}

const initialState: NotificationsState = {
    systemPermission: null,
    isPermissionPromptRequested: false,
    queuedAlerts: [],
    registeredUserIds: [],
    historyByUserId: {},
};

function getHistory(state: NotificationsState, userId: string): NotificationHistory {
    return (state.historyByUserId[userId] ??= createEmptyHistory());
}

function listBadgeKeys(alerts: BadgeAlert[]): string[] {
    return alerts.map((alert) => alert.badgeKey);
}

const notificationsSlice = createSlice({
    name: 'notifications',
    initialState,
    reducers: {
        historyLoaded(state, { payload }: PayloadAction<Record<string, NotificationHistory>>) {
            state.historyByUserId = payload;
        },
        permissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
            state.systemPermission = payload;
        },
        permissionPromptRequested(state) {
            state.isPermissionPromptRequested = true;
        },
        permissionPromptAnswered(state, { payload }: UserAction<{ refusal: NotificationHistory['permissionRefusal'] }>) {
            state.isPermissionPromptRequested = false;
            state.queuedAlerts = [];
            getHistory(state, payload.userId).permissionRefusal = payload.refusal;
        },
        deviceRegistered(state, { payload }: PayloadAction<{ userId: string }>) {
            state.registeredUserIds.push(payload.userId);
        },
        alertQueued(state, { payload }: PayloadAction<NotificationContent>) {
            state.queuedAlerts.push(payload);
        },
        localAlertsHandled(state, { payload }: UserAction<{ alerts: BadgeAlert[] }>) {
            const history = getHistory(state, payload.userId);
            history.handledAlertKeys = union(history.handledAlertKeys, payload.alerts.map(getAlertKey));
            history.badgeKeysAwaitingServerAlert = union(history.badgeKeysAwaitingServerAlert, listBadgeKeys(payload.alerts));
        },
        /** Nothing more is expected for these alerts: the server has sent them, or their badges are lost. */
        alertsSettled(state, { payload: { userId, alerts } }: UserAction<{ alerts: BadgeAlert[] }>) {
            const history = getHistory(state, userId);
            const ownBadgeKeys = listBadgeKeys(alerts.filter((alert) => alert.ownerId === userId));
            history.handledAlertKeys = union(history.handledAlertKeys, alerts.map(getAlertKey));
            history.badgeKeysAwaitingServerAlert = difference(history.badgeKeysAwaitingServerAlert, ownBadgeKeys);
        },
        alertBaselineSet(state, { payload }: PayloadAction<{ userId: string }>) {
            getHistory(state, payload.userId).hasAlertBaseline = true;
        },
        reminderRecorded(state, { payload }: UserAction<{ record: ReminderRecord; nowMs: number }>) {
            const history = getHistory(state, payload.userId);
            history.reminders = [...history.reminders.filter(({ startAtMs }) => startAtMs > payload.nowMs), payload.record];
        },
        reminderCancelled(state, { payload }: UserAction<Pick<ReminderRecord, 'gameId' | 'remindAtMs'>>) {
            // A deleted account has no history, and must not get a new one.
            const history = state.historyByUserId[payload.userId];
            if (history) {
                history.reminders = history.reminders.filter(
                    ({ gameId, remindAtMs }) => gameId !== payload.gameId || remindAtMs !== payload.remindAtMs
                );
            }
        },
    },
    extraReducers: (builder) => {
        builder.addCase(signedIn, (state, { payload }) => {
            getHistory(state, payload.user.id).hasAlertBaseline = false;
        });
        builder.addCase(signedOut, (state, { payload }) => {
            state.registeredUserIds = without(state.registeredUserIds, payload.userId);
            state.queuedAlerts = state.queuedAlerts.filter(({ target }) => target.userId !== payload.userId);
        });
    },
});

export const notificationsReducer = notificationsSlice.reducer;
export const {
    alertBaselineSet,
    alertQueued,
    alertsSettled,
    deviceRegistered,
    historyLoaded,
    localAlertsHandled,
    permissionPromptAnswered,
    permissionPromptRequested,
    permissionRead,
    reminderCancelled,
    reminderRecorded,
} = notificationsSlice.actions;
