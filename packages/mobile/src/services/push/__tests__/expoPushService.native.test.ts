import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createExpoPushService } from '../expoPushService';
import type { NotificationContent } from '../types';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { LOW: 4, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<string, jest.Mock>;

const REMINDER_TIME = new Date('2027-01-16T21:30:00Z');
const REMINDER: NotificationContent = {
    title: 'Game day for Demo Goalie',
    body: 'Sat, Jan 16, 4:30 PM vs Northside Wolves',
    isSilent: false,
    target: { type: 'game', userId: 'user-1', gameId: 'game-1' },
};
const ALERT: NotificationContent = {
    ...REMINDER,
    target: { type: 'badge', userId: 'user-1', ownerId: 'user-1', badgeKey: 'shutout' },
};

/** Returns the notification that the system would create from the last scheduling call. */
function getScheduledNotification() {
    return { request: JSON.parse(JSON.stringify(library.scheduleNotificationAsync.mock.lastCall[0])) };
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
    it.each([
        [{ status: 'granted', canAskAgain: true }, 'granted'],
        [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
        [{ status: 'denied', canAskAgain: false }, 'denied'],
    ])('maps %j to %s', async (response, expectedPermission) => {
        library.getPermissionsAsync.mockResolvedValueOnce(response);

        expect(await createExpoPushService().getPermission()).toBe(expectedPermission);
    });

    it("treats Android 13's status before the first prompt as undetermined", async () => {
        library.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });

        expect(await createExpoPushService().getPermission()).toBe('undetermined');
    });

    it('returns denied when the prompt is refused', async () => {
        library.requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });

        expect(await createExpoPushService().requestPermission()).toBe('denied');
    });

    it('creates the channels before the prompt, on Android only', async () => {
        let channelIdsAtPrompt;
        library.requestPermissionsAsync.mockImplementationOnce(async () => {
            channelIdsAtPrompt = library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
            return { status: 'granted' };
        });

        await createExpoPushService().requestPermission();

        expect(channelIdsAtPrompt).toEqual(Platform.select({ ios: [], android: ['reminders', 'silent-reminders', 'badges'] }));
    });

    it("opens the app's page in the system settings", async () => {
        await createExpoPushService().openSystemSettings();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});

describe('reminders and alerts', () => {
    it('schedules a reminder with a per-game identifier and a date trigger', async () => {
        await createExpoPushService().scheduleLocal('game-1', REMINDER_TIME, REMINDER);

        expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
            identifier: 'reminder-game-1',
            content: expect.objectContaining({ title: REMINDER.title, body: REMINDER.body, sound: true }),
            trigger: { type: 'date', date: REMINDER_TIME, channelId: 'reminders' },
        });
    });

    it('makes a silent reminder passive, soundless and low in importance', async () => {
        await createExpoPushService().scheduleLocal('game-1', REMINDER_TIME, { ...REMINDER, isSilent: true });

        expect(getScheduledNotification().request).toMatchObject({
            content: { sound: false, interruptionLevel: 'passive' },
            trigger: { channelId: 'silent-reminders' },
        });
    });

    it('cancels a reminder by its identifier', async () => {
        await createExpoPushService().cancelLocal('game-1');

        expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-game-1');
    });

    it('reads back the reminders that it scheduled, and no other notification', async () => {
        const push = createExpoPushService();
        await push.scheduleLocal('game-1', REMINDER_TIME, REMINDER);
        library.getAllScheduledNotificationsAsync.mockResolvedValueOnce([getScheduledNotification().request, { content: {} }]);

        expect(await push.getScheduledReminders()).toEqual([{ gameId: 'game-1', at: REMINDER_TIME, content: REMINDER }]);
    });

    it('presents an alert at once on the badges channel', async () => {
        await createExpoPushService().presentNotification(ALERT);

        expect(getScheduledNotification().request.trigger).toEqual({ channelId: 'badges' });
    });

    it.each([false, true])('shows a banner in the foreground, and honours isSilent=%s', async (isSilent) => {
        await createExpoPushService().presentNotification({ ...REMINDER, isSilent });
        const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

        expect(await handleNotification(getScheduledNotification())).toMatchObject({
            shouldShowBanner: true,
            shouldPlaySound: !isSilent,
        });
    });
});

describe('taps', () => {
    it('reports the target of a tap', async () => {
        const push = createExpoPushService();
        const listener = jest.fn();
        await push.presentNotification(ALERT);
        push.addTapListener(listener);

        library.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: getScheduledNotification() });

        expect(listener.mock.calls).toEqual([[ALERT.target]]);
    });

    it('reports and clears the tap that launched the app', async () => {
        const push = createExpoPushService();
        const listener = jest.fn();
        await push.scheduleLocal('game-1', REMINDER_TIME, REMINDER);
        library.getLastNotificationResponse.mockReturnValueOnce({ notification: getScheduledNotification() });

        push.addTapListener(listener);

        expect(listener.mock.calls).toEqual([[REMINDER.target]]);
        expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
    });
});

describe('registration', () => {
    it("posts the device's native token and platform", async () => {
        const push = createExpoPushService();
        const sendRequest = jest.fn();
        library.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'native-token' });

        await push.register(await push.getDeviceToken(), sendRequest);

        expect(sendRequest).toHaveBeenCalledWith({
            method: 'POST',
            url: '/devices',
            data: { token: 'native-token', platform: Platform.OS },
        });
    });
});
