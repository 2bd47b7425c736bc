import { selectFirstDownloadStatus, syncOwner } from '..';
import { generateCareer } from '../../../../dev/demo/generateCareer';
import {
    addSaves,
    flushPromises,
    HeadlessPhone,
    installFakeClock,
    runWithClockOffset,
    startPhone,
    startPhoneWithGame,
} from '../../../../test/sync';
import { ownerCacheRemoved, selectGames, updateGame } from '../../records';

installFakeClock();

describe('the first download', () => {
    async function downloadFirstPage() {
        const phone = new HeadlessPhone();
        const { user, deviceSecret } = phone.server.seedAccount();
        phone.server.seedRecords(user.id, generateCareer({ ownerId: user.id, gameCount: 120, seasonCount: 2 }));
        await phone.restart();
        await phone.network.holdNextResponse('POST /sync').release();
        const secondPageHold = phone.network.holdNextResponse('POST /sync');
        await phone.signIn(deviceSecret);
        return { phone, secondPageHold };
    }

    it('is in progress until the last page has arrived', async () => {
        const { phone, secondPageHold } = await downloadFirstPage();
        expect([phone.select(selectFirstDownloadStatus), phone.games.length]).toEqual(['downloading', 98]);

        await secondPageHold.release();
        await flushPromises();

        expect([phone.select(selectFirstDownloadStatus), phone.games.length]).toEqual(['complete', 120]);
    });

    it('has failed when a page times out', async () => {
        const { phone, secondPageHold } = await downloadFirstPage();

        secondPageHold.triggerTimeout();
        await flushPromises();

        expect(phone.select(selectFirstDownloadStatus)).toBe('failed');
    });

    it('is completed after the app stops in the middle of writing a page', async () => {
        const { phone, secondPageHold } = await downloadFirstPage();
        phone.remainingWriteCount = 5;
        await secondPageHold.release();

        await phone.restart();

        expect(phone.games).toHaveLength(120);
    });
});

describe('after the database is restored from a backup', () => {
    async function restoreBackup() {
        const { phone, gameId } = await startPhoneWithGame();
        addSaves(phone, gameId, 3);
        await phone.sync();
        phone.server.restoreEmptyBackup(phone.userId);
        return { phone, gameId };
    }

    it('the owner uploads everything again', async () => {
        const { phone, gameId } = await restoreBackup();

        await phone.sync();

        expect(phone).toMatchObject({ serverGames: [{ id: gameId, shots: 3 }], pendingCount: 0 });
    });

    it.each([0, 1, 2, 3])('the owner uploads everything although the app stops after %i writes', async (writeCount) => {
        const { phone } = await restoreBackup();
        phone.remainingWriteCount = writeCount;
        await phone.sync();

        await phone.restart();

        expect(phone.serverGames).toMatchObject([{ shots: 3 }]);
    });

    it('a new shot is retried with its missing game and season, even if the cursor is accepted', async () => {
        const { phone, gameId } = await restoreBackup();
        phone.server.seedRecords(phone.userId, generateCareer({ ownerId: phone.userId, gameCount: 5 }));

        addSaves(phone, gameId, 1);
        await phone.sync();

        expect(phone.serverGames.find((game) => game.id === gameId)).toMatchObject({ shots: 4 });
    });
});

describe('a viewer', () => {
    async function startViewer() {
        const { phone: ownerPhone, gameId } = await startPhoneWithGame();
        const { server, userId: ownerId } = ownerPhone;
        const { user, deviceSecret } = server.seedAccount({ role: 'viewer' });
        const link = server.seedShareLink(ownerId, { viewerId: user.id });
        const viewerPhone = await startPhone(server, deviceSecret);
        const scope = { userId: user.id, ownerId };
        await viewerPhone.dispatch(syncOwner(scope));
        const listViewedGames = () => selectGames(viewerPhone.store.getState(), ownerId);
        return { ownerPhone, viewerPhone, gameId, link, scope, listViewedGames };
    }

    it('reads the owner’s games offline after a restart', async () => {
        const { viewerPhone, gameId, listViewedGames } = await startViewer();
        viewerPhone.goOffline();

        await viewerPhone.restart();

        expect(listViewedGames()).toMatchObject([{ id: gameId }]);
    });

    it('receives an edit that was made before its last read and uploaded after it', async () => {
        const { ownerPhone, viewerPhone, gameId, listViewedGames } = await startViewer();
        runWithClockOffset(-60 * 60_000, () => ownerPhone.dispatch(updateGame(gameId, { opponent: 'Storm' })));
        await viewerPhone.sync();
        await ownerPhone.sync();

        await viewerPhone.sync();

        expect(listViewedGames()).toMatchObject([{ opponent: 'Storm' }]);
    });

    it('loses the owner’s cache when access is revoked', async () => {
        const { ownerPhone, viewerPhone, link, listViewedGames } = await startViewer();
        ownerPhone.server.requestAs(ownerPhone.userId, `DELETE /shares/${link.id}`);

        await viewerPhone.sync();

        expect(listViewedGames()).toEqual([]);
        expect(viewerPhone.listStorageKeys('records/')).toEqual([]);
    });

    it('ignores a page that arrives after the owner’s cache was removed', async () => {
        const { viewerPhone, scope } = await startViewer();
        const hold = viewerPhone.network.holdNextResponse('GET /changes');
        await viewerPhone.sync();

        viewerPhone.dispatch(ownerCacheRemoved(scope));
        await hold.release();
        await flushPromises();

        expect(viewerPhone.listStorageKeys('records/')).toEqual([]);
    });

    it('starts again from the server’s records after a database restore', async () => {
        const { ownerPhone, viewerPhone, listViewedGames } = await startViewer();
        ownerPhone.server.restoreEmptyBackup(ownerPhone.userId);

        await viewerPhone.sync();

        expect(listViewedGames()).toEqual([]);
    });
});
