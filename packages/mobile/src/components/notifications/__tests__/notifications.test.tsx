import { buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, chooseOption, enterText, pickDateTime, pressButton, renderApp, restartApp } from '../../../../test/renderApp';
import { SCHEDULED_GAME } from '../../../../test/singleGameCareer';
import type { TestPhone } from '../../../../test/TestPhone';
import { seedGoaltender } from '../../../screens/achievements/__tests__/seedGoaltender';
import type { NotificationTarget } from '../../../services/push/types';
import { selectCurrentUserId } from '../../../state/session';

/** The game starts at noon on the next day. */
function seedScheduledGame() {
    return seedGoaltender([buildGame([], SCHEDULED_GAME)], '2026-09-30T09:00');
}

async function tapNotification(phone: TestPhone, target: NotificationTarget) {
    await act(async () => phone.push.tapNotification({ title: '', body: '', isSilent: false, target }));
    await advanceTime();
}

describe('acceptance check 11', () => {
    it('delivers a game-day reminder for a game that is saved 3 hours ahead', async () => {
        const { phone, deviceSecret } = seedGoaltender([], '2026-10-01T13:00');
        await renderApp(phone, { deviceSecret, url: '/game/new' });

        await enterText('Opponent', 'Northside Wolves');
        await pickDateTime('Time', '2026-10-01T16:00');
        await pressButton('Save game');
        await advanceTime(1000);

        expect(phone.push.deliverDueNotifications()).toMatchObject([
            { title: 'Game day for Demo Goalie', body: 'Thu, Oct 1, 4:00 PM vs Northside Wolves' },
        ]);
    });
});

describe('tapping a notification', () => {
    it("opens a reminder's game", async () => {
        const { phone, deviceSecret, user, games } = seedScheduledGame();
        const { getPathname } = await renderApp(phone, { deviceSecret });

        await tapNotification(phone, { type: 'game', userId: user.id, gameId: games[0].id });

        expect(getPathname()).toBe(`/game/${games[0].id}`);
    });

    it("opens an alert's badge from a cold start, above Home", async () => {
        const { phone, deviceSecret, user } = seedGoaltender([buildGame(buildShots(3, 0))]);
        await tapNotification(phone, { type: 'badge', userId: user.id, ownerId: user.id, badgeKey: 'shutout' });

        const { getPathname } = await renderApp(phone, { deviceSecret });
        expect(getPathname()).toBe(`/badge/${user.id}/shutout`);

        await pressButton('Close');
        expect(getPathname()).toBe('/home');
    });

    describe.each(['goaltender', 'viewer'] as const)('while another %s profile is active', (role) => {
        async function renderSecondProfile() {
            const { phone, deviceSecret, user, games } = seedScheduledGame();
            await renderApp(phone, { deviceSecret });
            screen.unmount();
            const app = await renderApp(phone, { deviceSecret: phone.server.seedAccount({ role }).deviceSecret, url: '/settings' });
            return { ...app, phone, target: { type: 'game', userId: user.id, gameId: games[0].id } as const };
        }

        it('switches profile and opens the game above Home', async () => {
            const { phone, target, store, getPathname } = await renderSecondProfile();

            await tapNotification(phone, target);
            expect([selectCurrentUserId(store.getState()), getPathname()]).toEqual([target.userId, `/game/${target.gameId}`]);

            await pressButton('Back');
            expect(getPathname()).toBe('/home');
        });

        it('switches profile and opens the game from a cold start', async () => {
            const { phone, target } = await renderSecondProfile();
            screen.unmount();
            await tapNotification(phone, target);

            const { store, getPathname } = await renderApp(phone);

            expect([selectCurrentUserId(store.getState()), getPathname()]).toEqual([target.userId, `/game/${target.gameId}`]);
        });
    });

    it('does nothing for a profile that is no longer signed in', async () => {
        const { phone, deviceSecret, games } = seedScheduledGame();
        const { getPathname } = await renderApp(phone, { deviceSecret });

        await tapNotification(phone, { type: 'game', userId: 'signed-out-user', gameId: games[0].id });

        expect(getPathname()).toBe('/home');
    });
});

describe('the permission prompt', () => {
    async function renderPrompt() {
        const { phone, deviceSecret } = seedScheduledGame();
        phone.push.permission = 'undetermined';
        await renderApp(phone, { deviceSecret });
        return phone;
    }

    it('schedules the reminder once notifications are allowed', async () => {
        const phone = await renderPrompt();

        await pressButton('Turn on notifications');

        expect(phone.push.scheduledReminders.size).toBe(1);
    });

    it('leaves the request to Settings after "Not now"', async () => {
        const phone = await renderPrompt();
        await pressButton('Not now');
        await restartApp(phone, { url: '/settings' });
        expect(phone.push.permission).toBe('undetermined');

        await pressButton('Allow notifications');

        expect(phone.push.scheduledReminders.size).toBe(1);
    });
});

describe('Settings', () => {
    async function renderSettings(permission: 'granted' | 'denied') {
        const { phone, deviceSecret, user } = seedScheduledGame();
        phone.push.permission = permission;
        await renderApp(phone, { deviceSecret, url: '/settings' });
        return { phone, user };
    }

    it('moves the reminder when the lead time changes', async () => {
        const { phone } = await renderSettings('granted');

        await chooseOption('Reminder lead time', '24 hours');

        expect([...phone.push.scheduledReminders.values()]).toMatchObject([{ at: new Date('2026-09-30T12:00') }]);
    });

    it('stores the achievement alerts switch on the server', async () => {
        const { user } = await renderSettings('granted');

        fireEvent(screen.getByLabelText('Achievement alerts'), 'valueChange', false);
        await advanceTime();

        expect(user.achievementAlerts).toBe(false);
    });

    it('links to the system settings after a denial, and requests nothing', async () => {
        const { phone } = await renderSettings('denied');

        await pressButton('Open system settings');

        const methods = phone.push.calls.map((call) => call.method);
        expect(methods).toContain('openSystemSettings');
        expect(methods).not.toContain('requestPermission');
    });

    it('clears the notice and schedules reminders once permission is granted there', async () => {
        const { phone } = await renderSettings('denied');
        expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

        phone.push.permission = 'granted';
        await act(async () => phone.foreground.setValue(true));

        expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
        expect(phone.push.scheduledReminders.size).toBe(1);
    });
});
