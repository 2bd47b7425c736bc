import {
    createProfile,
    recoverAccount,
    selectCurrentUser,
    selectDeviceUsers,
    selectSessionStatus,
    signIn,
    switchProfile,
} from '..';
import {
    addProfile,
    logGame,
    RECOVERY_EMAIL,
    seedFinalGame,
    startSignedInStore,
    startStore,
    stubRecovery,
} from '../../../../test/accountFixtures';
import { TestPhone } from '../../../../test/TestPhone';
import { OfflineError } from '../../../services/api';
import { selectGames } from '../../records';

const GOALTENDER = { displayName: 'Demo Goalie', role: 'goaltender' };
const RECOVERY_PROOF = { email: RECOVERY_EMAIL, code: '123456' };

let phone;

beforeEach(() => {
    phone = new TestPhone();
});

describe('creating a profile', () => {
    async function loseCreationResponse(store) {
        phone.network.loseNextResponse('POST /auth/session');
        await expect(store.dispatch(createProfile(GOALTENDER))).rejects.toBeInstanceOf(OfflineError);
    }

    it('creates one account when it is retried after a lost response', async () => {
        const store = await startStore(phone);
        await loseCreationResponse(store);

        await store.dispatch(createProfile(GOALTENDER));

        expect(phone.server.database.users.size).toBe(1);
    });

    it('reaches the account through Sign in after a lost response and a restart', async () => {
        await loseCreationResponse(await startStore(phone));

        const store = await startStore(phone);

        await expect(store.dispatch(signIn())).resolves.toBe('signedIn');
    });

    it('uses the new role when the user changes it after a lost response', async () => {
        const store = await startStore(phone);
        await loseCreationResponse(store);

        await store.dispatch(createProfile({ ...GOALTENDER, role: 'viewer' }));

        expect(selectCurrentUser(store.getState()).role).toBe('viewer');
    });

    it('creates separate accounts for two profiles with the same name', async () => {
        const store = await startStore(phone);

        await store.dispatch(createProfile(GOALTENDER));
        await store.dispatch(createProfile(GOALTENDER));

        expect(selectDeviceUsers(store.getState())).toHaveLength(2);
    });

    it('creates no account when the device secret cannot be stored', async () => {
        const store = await startStore(phone);
        jest.spyOn(phone.secureStorage, 'setItem').mockRejectedValue(new Error('keychain is full'));

        await expect(store.dispatch(createProfile(GOALTENDER))).rejects.toThrow('keychain is full');

        expect(phone.server.database.users.size).toBe(0);
    });

    it('keeps the secret and the token out of key-value storage', async () => {
        const { deviceSecret } = await startSignedInStore(phone);

        expect([...phone.keyValueStorage.values.values()].join()).not.toMatch(new RegExp(`${deviceSecret}|access-token`));
    });
});

describe('several profiles', () => {
    it('switches offline and remembers the choice after a restart', async () => {
        const { store, user } = await startSignedInStore(phone);
        await addProfile(phone, store, { displayName: 'Demo Sibling' });
        phone.goOffline();

        await store.dispatch(switchProfile(user.id));

        expect(selectCurrentUser((await startStore(phone)).getState()).displayName).toBe('Demo Goalie');
    });

    it('uploads the games logged offline in two profiles to their own accounts', async () => {
        const { store, user } = await startSignedInStore(phone);
        const sibling = await addProfile(phone, store);
        phone.goOffline();
        logGame(store, 'Valley Storm');
        await store.dispatch(switchProfile(user.id));
        logGame(store, 'Harbour Hawks');

        phone.goOnline();
        await jest.advanceTimersByTimeAsync(0);

        expect(phone.server.listGames(sibling.user.id)).toMatchObject([{ opponent: 'Valley Storm', shots: 1 }]);
        expect(phone.server.listGames(user.id)).toMatchObject([{ opponent: 'Harbour Hawks', shots: 1 }]);
    });
});

describe('a credential but no cache', () => {
    function reinstallApp() {
        phone.keyValueStorage.values.clear();
        return startStore(phone);
    }

    it('signs in and downloads every game', async () => {
        const { user } = await startSignedInStore(phone);
        const store = await reinstallApp();
        seedFinalGame(phone, user.id);

        await store.dispatch(signIn());
        await jest.advanceTimersByTimeAsync(0);

        expect(selectGames(store.getState(), user.id)).toMatchObject([{ shots: 10 }]);
    });

    it('lists every account in the keychain', async () => {
        await addProfile(phone, (await startSignedInStore(phone)).store, { displayName: 'Demo Sibling' });
        const store = await reinstallApp();

        await expect(store.dispatch(signIn())).resolves.toBe('chooseProfile');

        expect(selectDeviceUsers(store.getState()).map((user) => user.displayName)).toEqual(['Demo Goalie', 'Demo Sibling']);
    });

    it('does not offer a new profile when the keychain cannot be read', async () => {
        await startSignedInStore(phone);
        const store = await reinstallApp();
        jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValue(new Error('keychain is locked'));

        await expect(store.dispatch(signIn())).rejects.toThrow('keychain is locked');
    });
});

describe('a cache but no credential', () => {
    async function restoreBackupWithPendingGame() {
        const { store, user } = await startSignedInStore(phone, { email: RECOVERY_EMAIL });
        logGame(store);
        phone.secureStorage.values.clear();
        return { user, store: await startStore(phone) };
    }

    it('signs the profile out', async () => {
        const { store } = await restoreBackupWithPendingGame();

        expect(selectSessionStatus(store.getState())).toBe('signedOut');
    });

    it('starts the next sign-in with recovery', async () => {
        const { store } = await restoreBackupWithPendingGame();

        await expect(store.dispatch(signIn())).resolves.toBe('recoverAccount');
    });

    it('uploads the pending changes after recovery', async () => {
        const { store, user } = await restoreBackupWithPendingGame();
        expect(phone.server.listGames(user.id)).toEqual([]);
        stubRecovery(phone, user.id);

        await store.dispatch(recoverAccount(RECOVERY_PROOF));
        await jest.advanceTimersByTimeAsync(0);

        expect(phone.server.listGames(user.id)).toMatchObject([{ opponent: 'Harbour Hawks', shots: 1 }]);
    });

    it('does not upload the pending changes to a new account', async () => {
        const { store } = await restoreBackupWithPendingGame();

        await store.dispatch(createProfile(GOALTENDER));
        await jest.advanceTimersByTimeAsync(1000);

        expect(phone.server.database.games.size).toBe(0);
    });
});

describe('recovery', () => {
    const listSentSecrets = () => phone.network.listRequests('POST /auth/recovery/verify').map(({ body }) => body.deviceSecret);

    beforeEach(() => stubRecovery(phone, phone.server.seedAccount({ email: RECOVERY_EMAIL }).user.id));

    it('repeats the device secret after a lost response', async () => {
        const store = await startStore(phone);
        phone.network.loseNextResponse('POST /auth/recovery/verify');
        await expect(store.dispatch(recoverAccount(RECOVERY_PROOF))).rejects.toBeInstanceOf(OfflineError);

        await store.dispatch(recoverAccount(RECOVERY_PROOF));

        expect(new Set(listSentSecrets()).size).toBe(1);
    });

    it('only switches to a chosen account that is already signed in', async () => {
        const { store, user } = await startSignedInStore(phone);
        await addProfile(phone, store, { displayName: 'Demo Sibling' });

        await store.dispatch(recoverAccount({ ...RECOVERY_PROOF, userId: user.id }));

        expect(selectCurrentUser(store.getState()).id).toBe(user.id);
        expect(listSentSecrets()).toEqual([]);
    });

    it('retries with a new device secret when the first belongs to another account', async () => {
        const store = await startStore(phone);
        phone.network.failNextRequest('POST /auth/recovery/verify', { status: 409, code: 'device_secret_in_use' });

        await expect(store.dispatch(recoverAccount(RECOVERY_PROOF))).resolves.toMatchObject({ status: 'signedIn' });

        expect(new Set(listSentSecrets()).size).toBe(2);
    });
});
