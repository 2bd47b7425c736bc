export { addNotificationListeners } from './listeners';
export { postponePermissionPrompt, requestNotificationPermission } from './permission';
export { refreshNotifications } from './refreshNotifications';
export { getReminderTime } from './reminderPlan';
export { selectIsPermissionPromptVisible, selectNotificationPermission } from './selectors';
export { notificationsReducer } from './slice';
export { storedNotificationHistory } from './storedHistory';
