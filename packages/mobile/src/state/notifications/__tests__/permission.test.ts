import { postponePermissionPrompt, requestNotificationPermission, selectIsPermissionPromptVisible } from '..';
import { addGame, installFakeClock, logShutout, startSignedInApp } from './support';
import { TestPhone } from '../../../../test/TestPhone';
import type { NotificationPermission } from '../../../services/push/types';
import { updateProfile } from '../../session';

beforeEach(installFakeClock);

async function startAppWithPermission(permission: NotificationPermission) {
    const phone = new TestPhone();
    phone.push.permission = permission;
    const { app, account } = await startSignedInApp(phone);
    return { app, phone, account, isPromptVisible: () => selectIsPermissionPromptVisible(app.store.getState()) };
}

describe('the permission prompt', () => {
    it('opens for the first reminder, and not before', async () => {
        const { app, isPromptVisible } = await startAppWithPermission('undetermined');
        expect(isPromptVisible()).toBe(false);

        await app.runThunk(addGame('2027-01-16T16:30'));

        expect(isPromptVisible()).toBe(true);
    });

    it('does not open by itself after it was postponed', async () => {
        const { app, isPromptVisible } = await startAppWithPermission('undetermined');
        await app.runThunk(addGame('2027-01-16T16:30'));
        await app.runThunk(postponePermissionPrompt());

        await app.restartProcess();

        expect(isPromptVisible()).toBe(false);
    });

    it('opens again when a setting is turned on after it was postponed', async () => {
        const { app, isPromptVisible } = await startAppWithPermission('undetermined');
        await app.runThunk(postponePermissionPrompt());

        await app.runThunk(updateProfile({ reminderLeadHours: 1 }));

        expect(isPromptVisible()).toBe(true);
    });

    it('never opens after a denial, although Android would prompt again', async () => {
        const { app, phone, isPromptVisible } = await startAppWithPermission('undetermined');
        phone.push.promptAnswer = 'denied';
        await app.runThunk(requestNotificationPermission());
        phone.push.permission = 'undetermined';

        await app.restartProcess();
        await app.runThunk(addGame('2027-01-16T16:30'));
        await app.runThunk(updateProfile({ reminderLeadHours: 1 }));

        expect(isPromptVisible()).toBe(false);
    });
});

describe('device registration', () => {
    it('stores the token and pushEnabled on the server once permission is granted', async () => {
        const { app, phone, account } = await startAppWithPermission('undetermined');
        expect(phone.server.database.deviceTokens).toEqual([]);

        await app.runThunk(requestNotificationPermission());

        expect(phone.server.database.deviceTokens).toEqual([
            { userId: account.user.id, token: 'fake-device-token', platform: 'ios' },
        ]);
        expect(account.user.pushEnabled).toBe(true);
    });

    it('is retried on foreground until it succeeds', async () => {
        const { app, phone } = await startAppWithPermission('undetermined');
        phone.network.failNextRequest('POST /devices', { status: 503 });
        await app.runThunk(requestNotificationPermission());

        await app.enterForeground();
        await app.enterForeground();

        expect(phone.network.listRequests('POST /devices')).toHaveLength(2);
    });

    it('clears pushEnabled when the permission is withdrawn in the system settings', async () => {
        const { app, phone, account } = await startAppWithPermission('granted');
        phone.push.permission = 'denied';

        await app.enterForeground();

        expect(account.user.pushEnabled).toBe(false);
    });
});

describe('a PushService that throws', () => {
    const failure = new Error('Notifications are unavailable');

    it('is reported, and logging continues', async () => {
        const { app, phone, account } = await startSignedInApp();
        phone.push.failure = failure;

        await app.restartProcess();
        await app.runThunk(logShutout());

        expect(phone.server.listGames(account.user.id)).toMatchObject([{ status: 'final', saves: 3 }]);
        expect(phone.crashReporter.recordError).toHaveBeenCalledWith(failure);
    });

    it('gets the missed reminder on the next foreground', async () => {
        const { app, phone } = await startSignedInApp();
        phone.push.failure = failure;
        await app.runThunk(addGame('2027-01-16T16:30'));
        phone.push.failure = null;

        await app.enterForeground();

        expect(app.listScheduledTimes()).toEqual([new Date('2027-01-16T13:30')]);
    });
});
