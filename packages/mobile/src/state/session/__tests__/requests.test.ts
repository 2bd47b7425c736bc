import { requestApi, requestList, selectCurrentUser, selectDeviceUsers, selectSessionStatus, signedOut, signIn } from '..';
import { addProfile, logGame, startSignedInStore, startStore } from '../../../../test/accountFixtures';
import { TestPhone } from '../../../../test/TestPhone';
import { OfflineError, SessionEndedError } from '../../../services/api';
import { selectPendingCount } from '../../records';

let phone;
let store;
let user;

const requestProfile = (userId = user.id) => store.dispatch(requestApi(userId, { url: '/me' }));
const listRenewals = () => phone.network.listRequests('POST /auth/session');

beforeEach(async () => {
    phone = new TestPhone();
    ({ store, user } = await startSignedInStore(phone));
    phone.network.requests.length = 0;
});

describe('token renewal', () => {
    it('uploads a game that was logged offline until the token expired, after one renewal', async () => {
        phone.goOffline();
        logGame(store);
        await jest.advanceTimersByTimeAsync(61 * 60_000);

        phone.goOnline();
        await jest.advanceTimersByTimeAsync(0);

        expect(phone.server.listGames(user.id)).toMatchObject([{ opponent: 'Harbour Hawks', shots: 1 }]);
        expect(listRenewals()).toHaveLength(1);
    });

    it('renews once when three requests get 401 together', async () => {
        phone.server.expireAccessTokens();

        await Promise.all([requestProfile(), requestProfile(), requestProfile()]);

        expect(listRenewals()).toHaveLength(1);
    });

    it('reuses the new token when a 401 arrives after the renewal', async () => {
        phone.server.expireAccessTokens();
        const hold = phone.network.holdNextResponse('GET /me');
        const slowRequest = requestProfile();
        await hold.waitUntilHeld();
        await requestProfile();

        await hold.release();
        await slowRequest;

        expect(listRenewals()).toHaveLength(1);
    });

    it.each([
        ['a lost response', () => phone.network.loseNextResponse('POST /auth/session')],
        ['status 503', () => phone.network.failNextRequest('POST /auth/session', { status: 503 })],
        ['status 429', () => phone.network.failNextRequest('POST /auth/session', { status: 429, code: 'throttled' })],
        [
            'a login page with status 401',
            () => phone.network.stubNextResponse('POST /auth/session', { status: 401, body: '<html>' }),
        ],
    ])('keeps the user signed in when the renewal fails with %s', async (_description, injectFault) => {
        phone.network.failNextRequest('GET /me', { status: 401, code: 'not_authenticated' });
        injectFault();

        await expect(requestProfile()).rejects.toThrow('POST /auth/session');

        expect(selectSessionStatus(store.getState())).toBe('signedIn');
    });

    it('sends each profile its own token', async () => {
        const sibling = await addProfile(phone, store, { displayName: 'Demo Sibling' });

        const users = await Promise.all([requestProfile(user.id), requestProfile(sibling.user.id)]);

        expect(users.map(({ displayName }) => displayName)).toEqual(['Demo Goalie', 'Demo Sibling']);
    });
});

describe('a refused device secret', () => {
    async function revokeCredential() {
        phone.server.revokeCredentials(user.id);
        await expect(requestProfile()).rejects.toBeInstanceOf(SessionEndedError);
    }

    it('signs the user out without creating an account', async () => {
        await revokeCredential();

        expect(selectSessionStatus(store.getState())).toBe('signedOut');
        expect(phone.server.database.users.size).toBe(1);
    });

    it('keeps the account closed after an offline restart', async () => {
        await revokeCredential();
        phone.goOffline();

        const restartedStore = await startStore(phone);

        expect(selectDeviceUsers(restartedStore.getState())).toEqual([]);
        await expect(restartedStore.dispatch(signIn())).rejects.toBeInstanceOf(OfflineError);
    });

    it('keeps the pending changes for a recovery', async () => {
        logGame(store);
        await revokeCredential();

        const restartedStore = await startStore(phone);

        expect(selectPendingCount(restartedStore.getState(), user.id)).toBe(3);
    });

    it('leaves another active profile signed in', async () => {
        await addProfile(phone, store, { displayName: 'Demo Sibling' });

        await revokeCredential();

        expect(selectCurrentUser(store.getState()).displayName).toBe('Demo Sibling');
    });
});

describe('keychain failures', () => {
    it('retries a read that throws once', async () => {
        jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'));

        await expect(requestProfile()).resolves.toMatchObject({ displayName: 'Demo Goalie' });
    });

    it('neither signs out nor creates a device secret when reads keep failing', async () => {
        const storedValues = new Map(phone.secureStorage.values);
        jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValue(new Error('keychain is locked'));

        await expect(requestProfile()).rejects.toThrow('keychain is locked');

        expect(selectSessionStatus(store.getState())).toBe('signedIn');
        expect(phone.secureStorage.values).toEqual(storedValues);
    });

    it('uses a renewed token that cannot be stored', async () => {
        jest.spyOn(phone.secureStorage, 'setItem').mockRejectedValue(new Error('keychain is full'));
        phone.server.expireAccessTokens();

        await expect(requestProfile()).resolves.toMatchObject({ displayName: 'Demo Goalie' });
    });
});

describe('a response in flight', () => {
    it.each([
        ['another account', () => addProfile(phone, store)],
        ['the same account', () => store.dispatch(signIn())],
    ])('is ignored after a sign-out and a sign-in to %s', async (_description, signInAgain) => {
        const hold = phone.network.holdNextResponse('GET /me');
        const outcome = requestProfile().catch((error) => error);
        await hold.waitUntilHeld();
        store.dispatch(signedOut({ userId: user.id, reason: 'requested' }));
        await signInAgain();

        await hold.release();

        expect(await outcome).toBeInstanceOf(SessionEndedError);
    });
});

describe('requestList', () => {
    it('follows the query of a next link on the original route', async () => {
        const firstPage = { results: ['first'], next: 'http://proxy.creasebook.test/api/shares?cursor=abc' };
        phone.network.stubNextResponse('GET /shares', { status: 200, body: firstPage });
        phone.network.stubNextResponse('GET /shares', { status: 200, body: { results: ['second'], next: null } });

        await expect(store.dispatch(requestList(user.id, '/shares'))).resolves.toEqual(['first', 'second']);
        expect(phone.network.listRequests('GET /shares')[1].query).toEqual({ cursor: 'abc' });
    });
});
