export { NotificationSettings } from './NotificationSettings';
export { NotificationTapHandler } from './NotificationTapHandler';
export { PermissionPrompt } from './PermissionPrompt';
