import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationContent, NotificationTarget, PushService, ScheduledReminder } from './types';

const ANDROID_CHANNELS = {
    reminders: { name: 'Game reminders', importance: Notifications.AndroidImportance.HIGH },
    'silent-reminders': { name: 'Overnight game reminders', importance: Notifications.AndroidImportance.LOW },
    badges: { name: 'Achievement alerts', importance: Notifications.AndroidImportance.HIGH },
};

const contentSchema = z.object({
    title: z.string(),
    body: z.string(),
    isSilent: z.boolean(),
    target: z.discriminatedUnion('type', [
        z.object({ type: z.literal('game'), userId: z.string(), gameId: z.string() }),
        z.object({ type: z.literal('badge'), userId: z.string(), ownerId: z.string(), badgeKey: z.string() }),
    ]),
});

// A notification's data repeats its content and time, because iOS and Android return sounds and triggers in different forms.
const notificationDataSchema = z.object({ content: contentSchema });
const reminderDataSchema = notificationDataSchema.extend({ gameId: z.string(), at: z.coerce.date() });

function getReminderIdentifier(gameId: string): string {
    return `reminder-${gameId}`;
}

function readContent(notification: Notifications.Notification): NotificationContent | undefined {
    return notificationDataSchema.safeParse(notification.request.content.data).data?.content;
}

/** Android drops a notification whose channel does not exist, and prompts for permission only once a channel exists. */
async function createAndroidChannels(): Promise<void> {
    if (Platform.OS === 'android') {
        await Promise.all(
            Object.entries(ANDROID_CHANNELS).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel))
        );
    }
}

function getChannelId({ target, isSilent }: NotificationContent): keyof typeof ANDROID_CHANNELS {
    if (target.type === 'badge') {
        return 'badges';
    }
    return isSilent ? 'silent-reminders' : 'reminders';
}

function createContentInput(
    content: NotificationContent,
    reminderData?: { gameId: string; at: string }
): Notifications.NotificationContentInput {
    return {
        title: content.title,
        body: content.body,
        sound: !content.isSilent,
        // A passive notification does not light the screen on iOS.
        interruptionLevel: content.isSilent ? 'passive' : 'active',
        data: { content, ...reminderData },
    };
}

async function getScheduledReminders(): Promise<ScheduledReminder[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap((request) => reminderDataSchema.safeParse(request.content.data).data ?? []);
}

function addTapListener(listener: (target: NotificationTarget) => void): () => void {
    function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise a later listener would take this response for the tap that launched the app.
        Notifications.clearLastNotificationResponse();
        const content = readContent(response.notification);
        if (content) {
            listener(content.target);
        }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
        handleResponse(launchResponse);
    }
    return () => subscription.remove();
}

/** Also installs the handler without which the system hides notifications while the app is in the foreground. */
export function createExpoPushService(): PushService {
    Notifications.setNotificationHandler({
        handleNotification: async (notification) => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: !readContent(notification)?.isSilent,
            shouldSetBadge: false,
        }),
    });

    return {
        async getPermission() {
            // Android 13 reports the status `denied` before the first prompt, so only canAskAgain identifies a refusal.
            const { status, canAskAgain } = await Notifications.getPermissionsAsync();
            if (status === 'granted') {
                return 'granted';
            }
            return canAskAgain ? 'undetermined' : 'denied';
        },
        async requestPermission() {
            await createAndroidChannels();
            const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
            return status === 'granted' ? 'granted' : 'denied';
        },
        openSystemSettings: () => Linking.openSettings(),
        async getDeviceToken() {
            const { type, data } = await Notifications.getDevicePushTokenAsync();
            return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
        },
        register: (token, sendRequest) => sendRequest({ method: 'POST', url: '/devices', data: token }),
        async scheduleLocal(gameId, at, content) {
            await createAndroidChannels();
            await Notifications.scheduleNotificationAsync({
                identifier: getReminderIdentifier(gameId),
                content: createContentInput(content, { gameId, at: at.toISOString() }),
                trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: getChannelId(content) },
            });
        },
        cancelLocal: (gameId) => Notifications.cancelScheduledNotificationAsync(getReminderIdentifier(gameId)),
        getScheduledReminders,
        async presentNotification(content) {
            await createAndroidChannels();
            await Notifications.scheduleNotificationAsync({
                content: createContentInput(content),
                trigger: { channelId: getChannelId(content) },
            });
        },
        addTapListener,
    };
}
