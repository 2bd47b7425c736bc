import type {
    DeviceToken,
    NotificationContent,
    NotificationPermission,
    NotificationTarget,
    PushService,
    ScheduledReminder,
    SendRequest,
} from '../../src/services/push/types';

const TIMER_INTERVAL_MS = 500;

export interface PushCall {
    method: keyof PushService;
    args: unknown[];
}

/** Stands in for the operating system's notification centre, so one instance outlives an app restart. */
export class FakePushService implements PushService {
    permission: NotificationPermission = 'granted';
    /** The user's answer to the system prompt. */
    promptAnswer: NotificationPermission = 'granted';
    /** When set, every asynchronous method rejects with this error. */
    failure: Error | null = null;
    readonly calls: PushCall[] = [];
    readonly scheduledReminders = new Map<string, ScheduledReminder>();
    readonly deliveredNotifications: NotificationContent[] = [];

    private readonly immediateNotifications: NotificationContent[] = [];
    private readonly unhandledTaps: NotificationTarget[] = [];
    private tapListener: ((target: NotificationTarget) => void) | null = null;

    async getPermission(): Promise<NotificationPermission> {
        this.recordCall('getPermission');
        return this.permission;
    }

    async requestPermission(): Promise<NotificationPermission> {
        this.recordCall('requestPermission');
        if (this.permission === 'undetermined') {
            this.permission = this.promptAnswer;
        }
        return this.permission;
    }

    async openSystemSettings(): Promise<void> {
        this.recordCall('openSystemSettings');
    }

    async getDeviceToken(): Promise<DeviceToken> {
        this.recordCall('getDeviceToken');
        return { token: 'fake-device-token', platform: 'ios' };
    }

    async register(token: DeviceToken, sendRequest: SendRequest): Promise<void> {
        this.recordCall('register', token);
        await sendRequest({ method: 'POST', url: '/devices', data: token });
    }

    async scheduleLocal(gameId: string, at: Date, content: NotificationContent): Promise<void> {
        this.recordCall('scheduleLocal', gameId, at, content);
        this.scheduledReminders.set(gameId, { gameId, at, content });
    }

    async cancelLocal(gameId: string): Promise<void> {
        this.recordCall('cancelLocal', gameId);
        this.scheduledReminders.delete(gameId);
    }

    async getScheduledReminders(): Promise<ScheduledReminder[]> {
        this.recordCall('getScheduledReminders');
        return [...this.scheduledReminders.values()];
    }

    async presentNotification(content: NotificationContent): Promise<void> {
        this.recordCall('presentNotification', content);
        this.immediateNotifications.push(content);
    }

    addTapListener(listener: (target: NotificationTarget) => void): () => void {
        this.tapListener = listener;
        this.unhandledTaps.splice(0).forEach((target) => listener(target));
        return () => {
            this.tapListener = null;
        };
    }

    /** A tap with no listener waits for one, like the tap that launches the app. */
    tapNotification({ target }: NotificationContent): void {
        if (this.tapListener) {
            this.tapListener(target);
        } else {
            this.unhandledTaps.push(target);
        }
    }

    /** Delivers the presented notifications and the reminders whose time has come, and returns them. */
    deliverDueNotifications(): NotificationContent[] {
        const dueReminders = [...this.scheduledReminders.values()].filter((reminder) => reminder.at.getTime() <= Date.now());
        dueReminders.forEach((reminder) => this.scheduledReminders.delete(reminder.gameId));
        const dueNotifications = [...this.immediateNotifications.splice(0), ...dueReminders.map((reminder) => reminder.content)];
        this.deliveredNotifications.push(...dueNotifications);
        return dueNotifications;
    }

    /** Calls `onDeliver` for each notification as it becomes due. */
    startTimer(onDeliver: (content: NotificationContent) => void): void {
        setInterval(() => this.deliverDueNotifications().forEach((content) => onDeliver(content)), TIMER_INTERVAL_MS);
    }

    private recordCall(method: keyof PushService, ...args: unknown[]): void {
        this.calls.push({ method, args });
        if (this.failure) {
            throw this.failure;
        }
    }
}
