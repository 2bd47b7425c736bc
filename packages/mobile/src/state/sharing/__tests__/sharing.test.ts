import { startSignedInStore, startStore } from '../../../../test/accountFixtures';
import { buildScheduledGame, GAME_DAY_NOON } from '../../../../test/scheduleFixtures';
import { seedSharedGoaltender } from '../../../../test/sharingFixtures';
import { TestPhone } from '../../../../test/TestPhone';
import { selectCachedOwnerIds, selectGames } from '../../records';
import { syncNow } from '../../sync';
import { leaveGoaltender, redeemInvite, refreshShareLinks, selectGoaltender } from '../index';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** The viewer's socket receives no notifications, so only the request under test can reveal a change. */
async function startViewer() {
    jest.useFakeTimers({ now: GAME_DAY_NOON });
    const phone = new TestPhone();
    const { store, user } = await startSignedInStore(phone, { role: 'viewer', reminderLeadHours: 3 });
    phone.server.changeListeners.clear();

    async function followGoaltender(options = {}) {
        const goaltender = seedSharedGoaltender(phone.server, options);
        await store.dispatch(redeemInvite(goaltender.code));
        await flushPromises();
        return goaltender;
    }

    return { phone, store, userId: user.id, followGoaltender };
}

describe('redeeming a code', () => {
    it('downloads the full history of a second goaltender', async () => {
        const { store, followGoaltender } = await startViewer();
        await followGoaltender();

        const { ownerId } = await followGoaltender();

        expect(selectGames(store.getState(), ownerId)).toMatchObject([{ shots: 28, saves: 24 }]);
    });

    it('keeps the new link when an older list of links arrives afterwards', async () => {
        const { phone, store, userId, followGoaltender } = await startViewer();
        const hold = phone.network.holdNextResponse('GET /shares');
        const refresh = store.dispatch(refreshShareLinks(userId));
        await hold.waitUntilHeld();

        const { ownerId } = await followGoaltender();
        await hold.release();
        await refresh;

        expect(selectGames(store.getState(), ownerId)).toHaveLength(1);
    });
});

describe('losing access', () => {
    it.each([
        ['a 403 from the change feed', () => syncNow()],
        ['a link missing from the list', (userId) => refreshShareLinks(userId)],
    ])('removes only that goaltender’s cache after %s', async (_cause, createRequest) => {
        const { phone, store, userId, followGoaltender } = await startViewer();
        const activeGoaltender = await followGoaltender();
        const revokingGoaltender = await followGoaltender();

        revokingGoaltender.revokeLink();
        await store.dispatch(createRequest(userId));
        await flushPromises();
        phone.goOffline();
        const restartedStore = await startStore(phone);

        expect(selectCachedOwnerIds(restartedStore.getState(), userId)).toEqual([activeGoaltender.ownerId]);
        expect(selectGoaltender(restartedStore.getState(), revokingGoaltender.ownerId)).toBeUndefined();
    });

    it('cancels that goaltender’s reminders', async () => {
        const { phone, store, followGoaltender } = await startViewer();
        const { gameId, revokeLink } = await followGoaltender({ games: [buildScheduledGame('2027-01-19T18:00')] });
        expect([...phone.push.scheduledReminders.keys()]).toEqual([gameId]);

        revokeLink();
        await store.dispatch(syncNow());
        await flushPromises();

        expect(phone.push.scheduledReminders.size).toBe(0);
    });

    it('ignores a first download that arrives after leaving', async () => {
        const { phone, store, userId, followGoaltender } = await startViewer();
        const hold = phone.network.holdNextResponse('GET /changes');
        const { ownerId } = await followGoaltender();

        await store.dispatch(leaveGoaltender(ownerId));
        await hold.release();
        await flushPromises();

        expect(selectCachedOwnerIds(store.getState(), userId)).toEqual([]);
    });

    it('keeps the cache when the list of links cannot be read', async () => {
        const { phone, store, userId, followGoaltender } = await startViewer();
        const { ownerId } = await followGoaltender();

        phone.network.enterCaptivePortal();
        await store.dispatch(refreshShareLinks(userId));

        expect(selectCachedOwnerIds(store.getState(), userId)).toEqual([ownerId]);
    });
});
