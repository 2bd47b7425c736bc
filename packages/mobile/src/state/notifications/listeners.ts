import { type Action, isAnyOf } from '@reduxjs/toolkit';

import { announceLocalBadges, announceServerAlerts } from './alerts';
import { offerPermissionPrompt, registerDevice } from './permission';
import { reconcileReminders } from './reconcileReminders';
import { refreshNotifications } from './refreshNotifications';
import { haveReminderInputsChanged } from './reminderPlan';
import { permissionPromptRequested, permissionRead } from './slice';
import type { CacheScope } from '../../storage';
import { celebrationEnded } from '../achievements';
import { appForegrounded, appStarted, connectionRestored } from '../lifecycle';
import { isLocalChange, pageReceived, selectGame, selectProfileFinalGames, shotsChanged } from '../records';
import { profileEdited, signedIn } from '../session';
import { syncSucceeded } from '../sync';
import type { AppStartListening, RootState } from '../types';

function haveFinalGamesChanged(state: RootState, previousState: RootState, { userId, ownerId }: CacheScope): boolean {
    // The selector reuses its latest result, so the previous state is read first.
    return selectProfileFinalGames(previousState, userId, ownerId) !== selectProfileFinalGames(state, userId, ownerId);
}

function isFinalGameEdit(action: Action, state: RootState, previousState: RootState): boolean {
    // Listing the final games sorts the whole career, which would delay every recorded shot.
    if (shotsChanged.match(action)) {
        return selectGame(state, action.payload.ownerId, action.payload.gameId)?.status === 'final';
    }
    return (
        isLocalChange(action) &&
        haveFinalGamesChanged(state, previousState, { userId: action.payload.ownerId, ownerId: action.payload.ownerId })
    );
}

function addPermissionListeners(startListening: AppStartListening): void {
    startListening({
        actionCreator: permissionRead,
        effect: (_action, { dispatch }) => dispatch(registerDevice()),
    });

    // Turning a setting on asks again after "Not now".
    startListening({
        actionCreator: profileEdited,
        effect: ({ payload: { fields } }, { dispatch }) => {
            if (fields.achievementAlerts || fields.reminderLeadHours) {
                dispatch(permissionPromptRequested());
            }
        },
    });

    // The prompt for a first badge waits for its celebration, so that it does not cover it.
    startListening({
        predicate: (action, state) => celebrationEnded.match(action) && state.notifications.queuedAlerts.length > 0,
        effect: (_action, { dispatch }) => dispatch(offerPermissionPrompt()),
    });
}

function addAlertListeners(startListening: AppStartListening): void {
    startListening({
        predicate: isFinalGameEdit,
        effect: async (_action, { dispatch, getOriginalState, subscribe, unsubscribe }) => {
            const previousState = getOriginalState();
            // One gesture can dispatch several edits, such as removing a goal and adding another. Only their result counts.
            unsubscribe();
            await Promise.resolve();
            subscribe();
            await dispatch(announceLocalBadges(previousState));
        },
    });

    // The server creates alerts only when a final game changes. One request follows the download's last page.
    startListening({
        predicate: (action, state, previousState) =>
            pageReceived.match(action) && haveFinalGamesChanged(state, previousState, action.payload),
        effect: async (_action, { cancelActiveListeners, dispatch, take }) => {
            cancelActiveListeners();
            await take(syncSucceeded.match);
            await dispatch(announceServerAlerts());
        },
    });
}

/** The listener middleware reports an effect's error, so a failing PushService never interrupts logging. */
export function addNotificationListeners(startListening: AppStartListening): void {
    startListening({
        matcher: isAnyOf(appStarted, appForegrounded, connectionRestored, signedIn),
        effect: (_action, { dispatch }) => dispatch(refreshNotifications()),
    });

    startListening({
        predicate: (action, state, previousState) =>
            state.notifications.systemPermission !== previousState.notifications.systemPermission ||
            (!shotsChanged.match(action) && haveReminderInputsChanged(state, previousState)),
        effect: (_action, { dispatch }) => dispatch(reconcileReminders()),
    });

    addPermissionListeners(startListening);
    addAlertListeners(startListening);
}
