import type { AxiosRequestConfig } from 'axios';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The screen that a tap opens, in the profile of `userId`. */
export type NotificationTarget =
    { type: 'game'; userId: string; gameId: string } | { type: 'badge'; userId: string; ownerId: string; badgeKey: string };

export interface NotificationContent {
    title: string;
    body: string;
    isSilent: boolean;
    target: NotificationTarget;
}

export interface ScheduledReminder {
    gameId: string;
    at: Date;
    content: NotificationContent;
}

export interface DeviceToken {
    token: string;
    platform: 'ios' | 'android';
}

export type SendRequest = (request: AxiosRequestConfig) => Promise<void>;

export interface PushService {
    /** Returns `undetermined` while the system would still prompt, which on Android includes after a first denial. */
    getPermission(): Promise<NotificationPermission>;
    /** Shows the system prompt, and returns `granted` or `denied`. */
    requestPermission(): Promise<NotificationPermission>;
    openSystemSettings(): Promise<void>;
    getDeviceToken(): Promise<DeviceToken>;
    /** Stores `token` on the server for the user that `sendRequest` authenticates. */
    register(token: DeviceToken, sendRequest: SendRequest): Promise<void>;
    /** Replaces any reminder that is scheduled for `gameId`. `at` must be in the future. */
    scheduleLocal(gameId: string, at: Date, content: NotificationContent): Promise<void>;
    cancelLocal(gameId: string): Promise<void>;
    /** Returns the reminders that are scheduled and not yet delivered. */
    getScheduledReminders(): Promise<ScheduledReminder[]>;
    presentNotification(content: NotificationContent): Promise<void>;
    /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
    addTapListener(listener: (target: NotificationTarget) => void): () => void;
}
