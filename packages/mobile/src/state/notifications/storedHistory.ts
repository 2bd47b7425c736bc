import { notificationHistorySchema } from './history';
import { historyLoaded } from './slice';
import { defineUserValue } from '../persistence';

export const storedNotificationHistory = defineUserValue({
    name: 'notifications',
    version: 1,
    schema: notificationHistorySchema,
    selectValues: (state) => state.notifications.historyByUserId,
    createLoadedAction: historyLoaded,
});
