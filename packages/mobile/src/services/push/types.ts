import type { AxiosInstance } from 'axios';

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

export interface PushService {
    getPermission(): Promise<NotificationPermission>;
    /** Shows the system prompt. After a denial it returns `denied` without prompting. */
    requestPermission(): Promise<NotificationPermission>;
    openSystemSettings(): Promise<void>;
    getDeviceToken(): Promise<DeviceToken>;
    /** Stores `token` on the server for the user that `apiClient` authenticates. */
    register(token: DeviceToken, apiClient: AxiosInstance): Promise<void>;
    /** Replaces any reminder that is scheduled for `gameId`. `at` must be in the future. */
    scheduleLocal(gameId: string, at: Date, content: NotificationContent): Promise<void>;
    cancelLocal(gameId: string): Promise<void>;
    /** Returns the reminders that are scheduled and not yet delivered. */
    getScheduledReminders(): Promise<ScheduledReminder[]>;
    presentNotification(content: NotificationContent): Promise<void>;
    /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
    addTapListener(listener: (target: NotificationTarget) => void): () => void;
}
