import { deleteAccount, signOut } from '..';
import {
    addProfile,
    logGame,
    RECOVERY_EMAIL,
    startSignedInStore,
    startStore,
    stubRecovery,
} from '../../../../test/accountFixtures';
import { buildSingleGameCareer, SCHEDULED_GAME } from '../../../../test/singleGameCareer';
import { TestPhone } from '../../../../test/TestPhone';
import { OfflineError } from '../../../services/api';
import { selectGames } from '../../records';
import { recoverAccount, selectSessionStatus, selectSignedInUsers, signIn } from '../../session';
import { syncNow } from '../../sync';

let phone;

const readStorageText = (storage) => [...storage.values].flat().join('\n');

beforeEach(() => {
    phone = new TestPhone();
});

describe.each([
    ['without an email', null, signIn],
    ['with an email', RECOVERY_EMAIL, () => recoverAccount({ email: RECOVERY_EMAIL, code: '123456' })],
])('signing out %s', (_description, email, signInAgain) => {
    let store;
    let user;

    beforeEach(async () => {
        ({ store, user } = await startSignedInStore(phone, { email }));
        stubRecovery(phone, user.id);
        logGame(store, 'Harbour Hawks');
    });

    it('uploads the pending changes first', async () => {
        await expect(store.dispatch(signOut())).resolves.toBe('signedOut');

        expect(phone.server.listGames(user.id)).toMatchObject([{ shots: 1 }]);
    });

    it('clears the synced cache', async () => {
        await store.dispatch(signOut());
        await jest.advanceTimersByTimeAsync(0);

        expect(readStorageText(phone.keyValueStorage)).not.toContain('Harbour Hawks');
    });

    it('deletes the shared files', async () => {
        await store.dispatch(signOut());

        expect(phone.share.deleteSharedFiles).toHaveBeenCalled();
    });

    it('is refused offline', async () => {
        phone.goOffline();

        await expect(store.dispatch(signOut())).rejects.toBeInstanceOf(OfflineError);

        expect(selectSessionStatus(store.getState())).toBe('signedIn');
    });

    it('stops when the upload fails', async () => {
        phone.network.failNextRequest('POST /sync', { status: 503 });

        await expect(store.dispatch(signOut())).resolves.toBe('changesPending');

        expect(selectSessionStatus(store.getState())).toBe('signedIn');
    });

    it('downloads the games again at the next sign-in', async () => {
        await store.dispatch(signOut());

        await store.dispatch(signInAgain());
        await jest.advanceTimersByTimeAsync(0);

        expect(selectGames(store.getState(), user.id)).toMatchObject([{ opponent: 'Harbour Hawks', shots: 1 }]);
    });

    it('uploads the changes that were left pending at the next sign-in', async () => {
        phone.network.failNextRequest('POST /sync', { status: 503 });
        await store.dispatch(signOut({ allowPendingChanges: true }));
        const restartedStore = await startStore(phone);
        expect(phone.server.listGames(user.id)).toEqual([]);

        await restartedStore.dispatch(signInAgain());
        await jest.advanceTimersByTimeAsync(0);

        expect(phone.server.listGames(user.id)).toMatchObject([{ shots: 1 }]);
    });
});

describe('the device credential of an account with an email', () => {
    it('is deleted on the server and the phone by sign-out', async () => {
        const { store } = await startSignedInStore(phone, { email: RECOVERY_EMAIL });

        await store.dispatch(signOut());
        await jest.advanceTimersByTimeAsync(0);

        expect(phone.server.database.userIdsByDeviceSecret.size).toBe(0);
        expect(phone.secureStorage.values.size).toBe(0);
    });

    it('is replaced by recovery at the next sign-in, even after a restart', async () => {
        const { store } = await startSignedInStore(phone, { email: RECOVERY_EMAIL });
        await store.dispatch(signOut());

        const restartedStore = await startStore(phone);

        await expect(restartedStore.dispatch(signIn())).resolves.toBe('recoverAccount');
    });

    it('is not replaced by the one remaining account at the next sign-in', async () => {
        const { store } = await startSignedInStore(phone, { displayName: 'Demo Sibling' });
        await store.dispatch(signOut());
        await addProfile(phone, store, { email: RECOVERY_EMAIL });
        await store.dispatch(signOut());

        await expect(store.dispatch(signIn())).resolves.toBe('chooseProfile');
    });
});

describe('reminders', () => {
    it.each([
        ['sign-out', signOut],
        ['account deletion', deleteAccount],
    ])('are cancelled by %s', async (_description, endSession) => {
        const { store, user } = await startSignedInStore(phone);
        const startAt = new Date(Date.now() + 48 * 3_600_000).toISOString();
        phone.server.seedRecords(user.id, buildSingleGameCareer(user.id, [], { ...SCHEDULED_GAME, startAt }));
        await store.dispatch(syncNow());
        await jest.advanceTimersByTimeAsync(1000);
        expect(phone.push.scheduledReminders.size).toBe(1);

        await store.dispatch(endSession());
        await jest.advanceTimersByTimeAsync(1000);

        expect(phone.push.scheduledReminders.size).toBe(0);
    });
});

describe('deleting an account', () => {
    let store;
    let user;

    async function expectNoAccountData() {
        await jest.advanceTimersByTimeAsync(0);
        expect(phone.server.database.users.has(user.id)).toBe(false);
        expect(readStorageText(phone.keyValueStorage)).not.toContain(user.id);
        expect(phone.secureStorage.values.size).toBe(0);
    }

    beforeEach(async () => {
        ({ store, user } = await startSignedInStore(phone));
        logGame(store);
    });

    it('removes its data from the server, storage and the keychain', async () => {
        await store.dispatch(deleteAccount());

        await expectNoAccountData();
    });

    it('finishes at the next start when the response was lost', async () => {
        phone.network.loseNextResponse('DELETE /me');
        await store.dispatch(deleteAccount()).catch(() => {});

        await startStore(phone);

        await expectNoAccountData();
    });

    it('succeeds when another request finds the account gone before the response arrives', async () => {
        const hold = phone.network.holdNextResponse('DELETE /me');
        const deletion = store.dispatch(deleteAccount());
        await hold.waitUntilHeld();
        await store.dispatch(syncNow());

        await hold.release();
        await deletion;

        await expectNoAccountData();
    });

    it.each([
        ['offline', () => phone.goOffline()],
        ['with status 503', () => phone.network.failNextRequest('DELETE /me', { status: 503 })],
    ])('keeps the pending game when it fails %s and the credential is then revoked', async (_description, injectFault) => {
        injectFault();
        await expect(store.dispatch(deleteAccount())).rejects.toThrow('/me');

        phone.server.revokeCredentials(user.id);
        phone.goOnline();
        await store.dispatch(syncNow());
        await jest.advanceTimersByTimeAsync(0);

        expect(readStorageText(phone.keyValueStorage)).toContain('Harbour Hawks');
    });

    it('leaves the other profiles on the phone unchanged', async () => {
        await addProfile(phone, store, { displayName: 'Demo Sibling' });

        await store.dispatch(deleteAccount());
        await jest.advanceTimersByTimeAsync(1000);

        expect(selectSignedInUsers(store.getState())).toMatchObject([{ displayName: 'Demo Goalie' }]);
        expect(phone.server.listGames(user.id)).toHaveLength(1);
    });
});
