import { addGame, flushEffects, installFakeClock, logShutout, SAVE, startSignedInApp, startViewerApp } from './support';
import { TestPhone } from '../../../../test/TestPhone';
import { selectBadgeStatuses } from '../../achievements';
import { deleteGame, deleteShots, endGame, recordShot, recordShots, updateGame } from '../../records';
import { updateProfile } from '../../session';
import { refreshInBackground } from '../../startup';
import { createAppStore } from '../../store';

const RETRY_INTERVAL_MS = 60_000;

beforeEach(installFakeClock);

async function startAppWithOneGoalGame() {
    const { app } = await startSignedInApp();
    const gameId = await app.runThunk(addGame('2027-01-16T08:00', 'live'));
    const [, goal] = await app.runThunk(recordShots(gameId, [SAVE, { ...SAVE, outcome: 'goal' }]));
    await app.runThunk(endGame(gameId, { result: 'win', minutesPlayed: 45 }));
    return { app, gameId, goal };
}

describe('the logging phone', () => {
    it("presents one notification for a game's badges, and ignores the server's copies", async () => {
        const { app, account } = await startSignedInApp();
        const userId = account.user.id;

        await app.runThunk(logShutout());

        expect(app.listDeliveredNotifications()).toEqual([
            {
                title: 'Demo Goalie earned 2 badges!',
                body: 'Shutout · First career shutout',
                isSilent: false,
                target: { type: 'badge', userId, ownerId: userId, badgeKey: 'shutout' },
            },
        ]);
    });

    it('alerts offline, and not again after a restart and the upload', async () => {
        const { app, phone } = await startSignedInApp();
        phone.goOffline();
        await app.runThunk(logShutout());
        expect(app.listDeliveredNotifications()).toHaveLength(1);

        await app.restartProcess();
        phone.goOnline();
        await flushEffects();

        expect(phone.server.database.alertsByKey.size).toBe(2);
        expect(app.listDeliveredNotifications()).toHaveLength(1);
    });

    it('does not alert again when a lost response is retried', async () => {
        const { app, phone } = await startSignedInApp();
        phone.network.loseNextResponse('POST /sync');

        await app.runThunk(logShutout());
        await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

        expect(phone.server.database.alertsByKey.size).toBe(2);
        expect(app.listDeliveredNotifications()).toHaveLength(1);
    });

    it('does not alert again when a game is edited back and forth', async () => {
        const { app } = await startSignedInApp();
        const gameId = await app.runThunk(logShutout());

        await app.runThunk(updateGame(gameId, { minutesPlayed: 30 }));
        await app.runThunk(updateGame(gameId, { minutesPlayed: 45 }));

        expect(app.listDeliveredNotifications()).toHaveLength(1);
    });

    it('does not alert again when the badge moves to another game before the upload', async () => {
        const { app, phone } = await startSignedInApp();
        phone.goOffline();
        await app.runThunk(logShutout('2027-01-16T08:00'));
        await app.runThunk(logShutout('2027-01-09T08:00'));

        phone.goOnline();
        await flushEffects();
        await app.enterForeground();

        expect(app.listDeliveredNotifications()).toHaveLength(1);
    });

    it("alerts offline when a final game's only goal is deleted", async () => {
        const { app, gameId, goal } = await startAppWithOneGoalGame();
        app.phone.goOffline();

        await app.runThunk(deleteShots(gameId, [goal.id]));

        expect(app.listDeliveredNotifications()).toMatchObject([{ body: 'Shutout · First career shutout' }]);
    });

    it('does not alert for a shutout that exists only between the edits of one gesture', async () => {
        const { app, gameId, goal } = await startAppWithOneGoalGame();

        await app.runThunk((dispatch) => {
            dispatch(deleteShots(gameId, [goal.id]));
            dispatch(recordShot(gameId, { ...SAVE, outcome: 'goal', period: '2' }));
        });

        expect(app.listDeliveredNotifications()).toEqual([]);
    });

    it('alerts for a real shutout after a deleted practice entry', async () => {
        const { app } = await startSignedInApp();
        await app.runThunk(deleteGame(await app.runThunk(logShutout())));

        await app.runThunk(logShutout());

        expect(app.listDeliveredNotifications()).toHaveLength(2);
    });

    it('does not alert for a badge that was earned while alerts were off', async () => {
        const { app } = await startSignedInApp();
        await app.runThunk(updateProfile({ achievementAlerts: false }));
        await app.runThunk(logShutout());

        await app.runThunk(updateProfile({ achievementAlerts: true }));
        await app.enterForeground();

        expect(app.listDeliveredNotifications()).toEqual([]);
    });

    it('neither recalculates badges nor requests alerts for a shot in a live game', async () => {
        const { app, phone, account } = await startSignedInApp();
        await app.runThunk(logShutout());
        const gameId = await app.runThunk(addGame('2027-01-16T09:00', 'live'));
        const statuses = selectBadgeStatuses(app.store.getState(), account.user.id);
        const requestCount = phone.network.listRequests('GET /alerts').length;

        await app.runThunk(recordShot(gameId, SAVE));

        expect(selectBadgeStatuses(app.store.getState(), account.user.id)).toBe(statuses);
        expect(phone.network.listRequests('GET /alerts')).toHaveLength(requestCount);
    });
});

describe("the goaltender's other phone", () => {
    it('alerts once for a badge that the logging phone uploads', async () => {
        const { app, phone, account } = await startSignedInApp();
        const { app: otherApp } = await startSignedInApp(new TestPhone(phone.server), account);

        await app.runThunk(logShutout());
        await otherApp.restartProcess();

        expect(otherApp.listDeliveredNotifications()).toMatchObject([{ title: 'Demo Goalie earned 2 badges!' }]);
    });

    it('announces nothing from before its sign-in', async () => {
        const { app, phone, account } = await startSignedInApp();
        await app.runThunk(logShutout());

        const { app: otherApp } = await startSignedInApp(new TestPhone(phone.server), account);
        await otherApp.restartProcess();

        expect(otherApp.listDeliveredNotifications()).toEqual([]);
    });
});

describe('a viewer', () => {
    it('gets no alert by default', async () => {
        const owner = await startSignedInApp();
        const viewer = await startViewerApp(owner.phone, owner.account.user.id, {});

        await owner.app.runThunk(logShutout());

        expect(viewer.app.listDeliveredNotifications()).toEqual([]);
    });

    it('who opted in is alerted while the app is open', async () => {
        const owner = await startSignedInApp();
        const viewer = await startViewerApp(owner.phone, owner.account.user.id, { achievementAlerts: true });

        await owner.app.runThunk(logShutout());

        expect(viewer.app.listDeliveredNotifications()).toMatchObject([
            { title: 'Demo Goalie earned 2 badges!', target: { userId: viewer.account.user.id, ownerId: owner.account.user.id } },
        ]);
    });

    it('who opted in is alerted by the background task, and not again at the next launch', async () => {
        const owner = await startSignedInApp();
        const viewer = await startViewerApp(owner.phone, owner.account.user.id, { achievementAlerts: true });
        viewer.phone.goOffline();
        await owner.app.runThunk(logShutout());
        viewer.phone.network.goOnline();

        await createAppStore(viewer.phone.createServices()).dispatch(refreshInBackground());
        expect(viewer.app.listDeliveredNotifications()).toHaveLength(1);

        await viewer.app.restartProcess();
        expect(viewer.app.listDeliveredNotifications()).toHaveLength(1);
    });
});
