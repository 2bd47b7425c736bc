import { range } from 'es-toolkit';
import moment from 'moment';

import { addGame, flushEffects, HOUR_MS, installFakeClock, SAVE, startSignedInApp, startViewerApp } from './support';
import { deleteGame, recordShot, startGame, updateGame } from '../../records';
import { signedOut, signInWithSecret, updateProfile } from '../../session';

beforeEach(installFakeClock);

describe('a scheduled game', () => {
    it('gets a reminder 3 hours ahead that names the start time', async () => {
        const { app, phone, account } = await startSignedInApp();

        const gameId = await app.runThunk(addGame('2027-01-16T16:30'));

        expect(phone.push.scheduledReminders.get(gameId)).toEqual({
            gameId,
            at: new Date('2027-01-16T13:30'),
            content: {
                title: 'Game day for Demo Goalie',
                body: 'Sat, Jan 16, 4:30 PM vs Northside Wolves',
                isSilent: false,
                target: { type: 'game', userId: account.user.id, gameId },
            },
        });
    });

    it('is scheduled once across three restarts', async () => {
        const { app, phone } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-16T16:30'));

        await app.restartProcess();
        await app.restartProcess();
        await app.restartProcess();

        expect(app.listScheduledTimes()).toEqual([new Date('2027-01-16T13:30')]);
        expect(phone.push.calls.filter((call) => call.method === 'scheduleLocal')).toHaveLength(1);
    });

    it('has one reminder after it moves', async () => {
        const { app } = await startSignedInApp();
        const gameId = await app.runThunk(addGame('2027-01-16T16:30'));

        await app.runThunk(updateGame(gameId, { startAt: new Date('2027-01-17T18:00').toISOString() }));

        expect(app.listScheduledTimes()).toEqual([new Date('2027-01-17T15:00')]);
    });

    it('has one reminder after the lead time changes', async () => {
        const { app } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-16T16:30'));

        await app.runThunk(updateProfile({ reminderLeadHours: 1 }));

        expect(app.listScheduledTimes()).toEqual([new Date('2027-01-16T15:30')]);
    });

    it.each([
        ['it is deleted', deleteGame],
        ['it starts', startGame],
        ['reminders are turned off', () => updateProfile({ reminderLeadHours: 0 })],
    ])('has no reminder after %s', async (_description, createThunk) => {
        const { app } = await startSignedInApp();
        const gameId = await app.runThunk(addGame('2027-01-16T16:30'));

        await app.runThunk(createThunk(gameId));

        expect(app.listScheduledTimes()).toEqual([]);
    });

    it.each([
        ['2027-01-17T09:59', true],
        ['2027-01-17T10:00', false],
        ['2027-01-17T23:59', false],
        ['2027-01-18T00:00', true],
    ])('that starts at %s has a reminder with isSilent=%s', async (localStartTime, isSilent) => {
        const { app, phone } = await startSignedInApp();

        const gameId = await app.runThunk(addGame(localStartTime));

        expect(phone.push.scheduledReminders.get(gameId)?.content.isSilent).toBe(isSilent);
    });
});

describe('a reminder whose time has passed', () => {
    it('is delivered now, and not again after a restart or a longer lead time', async () => {
        const { app } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-16T11:00'));
        expect(app.listDeliveredNotifications()).toHaveLength(1);

        await app.restartProcess();
        await app.runThunk(updateProfile({ reminderLeadHours: 24 }));

        expect(app.listDeliveredNotifications()).toHaveLength(1);
    });

    it('is not repeated after the system has delivered it', async () => {
        const { app } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-16T13:00'));
        jest.setSystemTime(Date.now() + 2 * HOUR_MS);
        expect(app.listDeliveredNotifications()).toHaveLength(1);

        await app.restartProcess();

        expect(app.listDeliveredNotifications()).toHaveLength(1);
    });

    it('stays scheduled while the system is late', async () => {
        const { app } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-16T13:00'));
        jest.setSystemTime(new Date('2027-01-16T10:05'));

        await app.enterForeground();

        expect(app.listScheduledTimes()).toEqual([new Date('2027-01-16T10:00')]);
    });

    it('is delivered if reminders were off at its time and are turned on again', async () => {
        const { app } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-16T13:00'));
        await app.runThunk(updateProfile({ reminderLeadHours: 0 }));
        jest.setSystemTime(Date.now() + 2 * HOUR_MS);

        await app.runThunk(updateProfile({ reminderLeadHours: 3 }));

        expect(app.listDeliveredNotifications()).toHaveLength(1);
    });

    it.each([
        ['a game whose start has passed', addGame('2027-01-16T08:00')],
        ['a game that is created live', addGame('2027-01-16T09:30', 'live')],
    ])('is not delivered for %s', async (_description, thunk) => {
        const { app } = await startSignedInApp();

        await app.runThunk(thunk);

        expect(app.listDeliveredNotifications()).toEqual([]);
    });
});

describe('70 scheduled games', () => {
    async function startAppWithDailyGames() {
        const { app } = await startSignedInApp();
        const startTimes = range(70).map((dayIndex) => moment('2027-01-17T16:00').add(dayIndex, 'days').format());
        await app.runThunk((dispatch) => startTimes.reverse().forEach((startTime) => dispatch(addGame(startTime))));
        return app;
    }

    it('have reminders for the nearest 50', async () => {
        const app = await startAppWithDailyGames();

        expect(app.listScheduledTimes()).toHaveLength(50);
        expect(app.listScheduledTimes().at(-1)).toEqual(new Date('2027-03-07T13:00'));
    });

    it('are refilled on foreground', async () => {
        const app = await startAppWithDailyGames();
        jest.setSystemTime(new Date('2027-01-22T09:00'));
        expect(app.listDeliveredNotifications()).toHaveLength(5);

        await app.enterForeground();

        expect(app.listScheduledTimes()).toHaveLength(50);
        expect(app.listScheduledTimes().at(-1)).toEqual(new Date('2027-03-12T13:00'));
    });
});

describe('several profiles', () => {
    it('all keep their reminders', async () => {
        const { app, phone } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-16T16:30'));

        await app.runThunk(signInWithSecret(phone.server.seedAccount({ reminderLeadHours: 1 }).deviceSecret));
        await app.runThunk(addGame('2027-01-16T18:00'));

        expect(app.listScheduledTimes()).toEqual([new Date('2027-01-16T13:30'), new Date('2027-01-16T17:00')]);
    });

    it("share the owner's reminder for one game", async () => {
        const { app, phone, account } = await startSignedInApp();
        const viewer = phone.server.seedAccount({ role: 'viewer', reminderLeadHours: 1 });
        phone.server.seedShareLink(account.user.id, { viewerId: viewer.user.id });
        await app.runThunk(addGame('2027-01-16T16:30'));

        await app.runThunk(signInWithSecret(viewer.deviceSecret));

        expect(app.listScheduledTimes()).toEqual([new Date('2027-01-16T13:30')]);
    });

    it('lose their reminders when signed out', async () => {
        const { app, account } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-16T16:30'));

        await app.runThunk((dispatch) => dispatch(signedOut({ userId: account.user.id, reason: 'revoked' })));

        expect(app.listScheduledTimes()).toEqual([]);
    });
});

describe('a viewer', () => {
    async function startViewerOfScheduledGame(settings: object) {
        const owner = await startSignedInApp();
        await owner.app.runThunk(addGame('2027-01-16T16:30'));
        return startViewerApp(owner.phone, owner.account.user.id, settings);
    }

    it('gets no reminder by default', async () => {
        const { app } = await startViewerOfScheduledGame({});

        expect(app.listScheduledTimes()).toEqual([]);
    });

    it("gets a reminder for a linked goaltender's game after opting in", async () => {
        const { app } = await startViewerOfScheduledGame({});

        await app.runThunk(updateProfile({ reminderLeadHours: 1 }));

        expect(app.listScheduledTimes()).toEqual([new Date('2027-01-16T15:30')]);
    });

    it('loses the reminder when revoked', async () => {
        const { app, phone, link } = await startViewerOfScheduledGame({ reminderLeadHours: 3 });
        expect(app.listScheduledTimes()).toHaveLength(1);

        phone.server.requestAs(link.ownerId, `DELETE /shares/${link.id}`);
        await flushEffects();

        expect(app.listScheduledTimes()).toEqual([]);
    });
});

describe('recording a shot in a live game', () => {
    it('makes no PushService call', async () => {
        const { app, phone } = await startSignedInApp();
        await app.runThunk(addGame('2027-01-17T16:30'));
        const gameId = await app.runThunk(addGame('2027-01-16T09:00', 'live'));
        const callCount = phone.push.calls.length;

        await app.runThunk(recordShot(gameId, SAVE));

        expect(phone.push.calls).toHaveLength(callCount);
    });
});
