import type { Game } from '@creasebook/shared';
import { differenceWith, isEqual, Mutex } from 'es-toolkit';

import { createReminderContent } from './content';
import { offerPermissionPrompt } from './permission';
import { type PlannedReminder, planReminders } from './reminderPlan';
import { selectNotificationPermission } from './selectors';
import { reminderCancelled, reminderRecorded } from './slice';
import type { AppThunk, RootState } from '../types';

/** iOS truncates a trigger to the second and rejects one in the past, so a nearer reminder is presented at once. */
const MIN_SCHEDULING_DELAY_MS = 5_000;

const reconciliationMutex = new Mutex();

function wasReminderDelivered(state: RootState, game: Game, now: Date): boolean {
    return Object.values(state.notifications.historyByUserId)
        .flatMap((history) => history.reminders)
        .some(
            (record) =>
                record.gameId === game.id && record.startAtMs === Date.parse(game.startAt) && record.remindAtMs <= now.getTime()
        );
}

function addReminder({ reminder, ...subject }: PlannedReminder): AppThunk<Promise<void>> {
    return async (dispatch, getState, { push }) => {
        const { userId, game } = subject;
        const now = new Date();

        function recordReminder(deliveryTime: Date): void {
            const record = { gameId: game.id, startAtMs: Date.parse(game.startAt), remindAtMs: deliveryTime.getTime() };
            dispatch(reminderRecorded({ userId, record, nowMs: now.getTime() }));
        }

        if (reminder.at.getTime() - now.getTime() > MIN_SCHEDULING_DELAY_MS) {
            await push.scheduleLocal(game.id, reminder.at, reminder.content);
            recordReminder(reminder.at);
        } else if (!wasReminderDelivered(getState(), game, now)) {
            await push.presentNotification(createReminderContent(subject, now));
            recordReminder(now);
        }
    };
}

function applyReminderPlan(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { push }) => {
        const scheduledReminders = await push.getScheduledReminders();
        const plan = planReminders(getState(), new Date());
        const obsoleteReminders = differenceWith(scheduledReminders, plan, (scheduled, { reminder }) =>
            isEqual(scheduled, reminder)
        );
        const missingReminders = differenceWith(plan, scheduledReminders, ({ reminder }, scheduled) =>
            isEqual(scheduled, reminder)
        );

        for (const { gameId, at, content } of obsoleteReminders) {
            await push.cancelLocal(gameId);
            dispatch(reminderCancelled({ userId: content.target.userId, gameId, remindAtMs: at.getTime() }));
        }
        if (selectNotificationPermission(getState()) === 'granted') {
            for (const plannedReminder of missingReminders) {
                await dispatch(addReminder(plannedReminder));
            }
        } else if (missingReminders.length > 0) {
            dispatch(offerPermissionPrompt());
        }
    };
}

/** Makes the system's scheduled notifications match the scheduled games of every signed-in profile. Runs are sequential. */
export function reconcileReminders(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await reconciliationMutex.acquire();
        try {
            await dispatch(applyReminderPlan());
        } finally {
            reconciliationMutex.release();
        }
    };
}
