import { listBadgeAwards, type User } from '@creasebook/shared';
import { differenceBy, groupBy } from 'es-toolkit';

import { createAlertContent } from './content';
import { type BadgeAlert, getAlertKey } from './history';
import { selectHistory, selectNotificationPermission } from './selectors';
import { alertBaselineSet, alertQueued, alertsSettled, localAlertsHandled } from './slice';
import { celebrationQueued, selectBadgeStatuses } from '../achievements';
import { requestList, selectCurrentUser, selectSignedInUsers } from '../session';
import type { AppThunk, RootState } from '../types';

function listOwnBadgeAlerts(state: RootState, user: User): BadgeAlert[] {
    return listBadgeAwards(selectBadgeStatuses(state, user.id)).map(({ badge, gameId }) => ({
        ownerId: user.id,
        ownerName: user.displayName,
        badgeKey: badge.key,
        gameId,
    }));
}

function filterUnhandledAlerts(state: RootState, userId: string, alerts: BadgeAlert[]): BadgeAlert[] {
    const { handledAlertKeys, badgeKeysAwaitingServerAlert } = selectHistory(state, userId);
    return alerts
        .filter((alert) => !handledAlertKeys.includes(getAlertKey(alert)))
        .filter((alert) => alert.ownerId !== userId || !badgeKeysAwaitingServerAlert.includes(alert.badgeKey));
}

/** Queues one celebration per game, and presents one notification per game if `user` has alerts on. */
function announceAlerts(user: User, alerts: BadgeAlert[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, { push }) => {
        const alertsByGameId = groupBy(alerts, (alert) => alert.gameId);
        Object.keys(alertsByGameId).forEach((gameId) => dispatch(celebrationQueued({ gameId })));
        if (!user.achievementAlerts) {
            return;
        }
        const contents = Object.values(alertsByGameId).flatMap((gameAlerts) => createAlertContent(user.id, gameAlerts) ?? []);
        const permission = selectNotificationPermission(getState());
        if (permission === 'undetermined') {
            contents.forEach((content) => dispatch(alertQueued(content)));
        } else if (permission !== 'denied') {
            await Promise.all(contents.map((content) => push.presentNotification(content)));
        }
    };
}

/** Announces the badges that the active profile earned by an edit to `previousState`. It needs no connection. */
export function announceLocalBadges(previousState: RootState): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const user = selectCurrentUser(getState());
        if (!user) {
            return;
        }
        const previousAlerts = listOwnBadgeAlerts(previousState, user);
        const currentAlerts = listOwnBadgeAlerts(getState(), user);
        const lostAlerts = differenceBy(previousAlerts, currentAlerts, (alert) => alert.badgeKey);
        const earnedAlerts = differenceBy(currentAlerts, previousAlerts, (alert) => alert.badgeKey);
        const newAlerts = filterUnhandledAlerts(getState(), user.id, earnedAlerts);
        // A lost badge counts as handled, so that undoing the edit is silent on a phone that never announced it.
        dispatch(alertsSettled({ userId: user.id, alerts: lostAlerts }));
        dispatch(localAlertsHandled({ userId: user.id, alerts: newAlerts }));
        await dispatch(announceAlerts(user, newAlerts));
    };
}

function announceServerAlertsOfUser(user: User): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const alerts = await dispatch(requestList<BadgeAlert>(user.id, '/alerts'));
        const newAlerts = selectHistory(getState(), user.id).hasAlertBaseline
            ? filterUnhandledAlerts(getState(), user.id, alerts)
            : [];
        dispatch(alertsSettled({ userId: user.id, alerts }));
        dispatch(alertBaselineSet({ userId: user.id }));
        await dispatch(announceAlerts(user, newAlerts));
    };
}

/** Downloads the alerts of every signed-in profile, and announces those that this phone has not handled. */
export function announceServerAlerts(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        await Promise.all(selectSignedInUsers(getState()).map((user) => dispatch(announceServerAlertsOfUser(user))));
    };
}
