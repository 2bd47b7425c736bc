import { inspect } from 'node:util';

import { addProfile, logGame, RECOVERY_EMAIL, startSignedInStore, startStore } from '../../../../test/accountFixtures';
import { TestPhone } from '../../../../test/TestPhone';
import { deleteAccount, signOut } from '../../account';

let phone;

beforeEach(() => {
    phone = new TestPhone();
});

describe('the user id of crash reports', () => {
    it('follows the active profile', async () => {
        const { store, user } = await startSignedInStore(phone);
        const sibling = await addProfile(phone, store);

        expect(phone.crashReporter.setUserId.mock.calls).toEqual([[user.id], [sibling.user.id]]);
    });

    it('is set again after a restart', async () => {
        const { user } = await startSignedInStore(phone);
        phone.crashReporter.setUserId.mockClear();

        await startStore(phone);

        expect(phone.crashReporter.setUserId).toHaveBeenCalledWith(user.id);
    });

    it.each([
        ['sign-out', signOut],
        ['account deletion', deleteAccount],
    ])('is cleared by %s', async (_description, endSession) => {
        const { store } = await startSignedInStore(phone);

        await store.dispatch(endSession());

        expect(phone.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
    });
});

describe('crash reports', () => {
    it('hold no name, email, token or secret', async () => {
        const { store, deviceSecret } = await startSignedInStore(phone, { email: RECOVERY_EMAIL });
        phone.network.failNextRequest('POST /sync', { status: 500, code: 'server_error' });

        logGame(store, 'Harbour Hawks');
        await jest.advanceTimersByTimeAsync(1000);

        const reports = inspect(phone.crashReporter.recordError.mock.calls, { depth: null });
        expect(reports).toContain('POST /sync failed with status 500');
        expect(reports).not.toMatch(new RegExp(`Demo Goalie|Harbour Hawks|${RECOVERY_EMAIL}|access-token|${deviceSecret}`));
    });

    it('do not stop logging when the reporter throws', async () => {
        for (const method of Object.values(phone.crashReporter)) {
            method.mockImplementation(() => {
                throw new Error('reporter is unavailable');
            });
        }
        const { store, user } = await startSignedInStore(phone);
        phone.network.failNextRequest('POST /sync', { status: 500 });

        logGame(store);
        await jest.advanceTimersByTimeAsync(60_000);

        expect(phone.server.listGames(user.id)).toMatchObject([{ shots: 1 }]);
    });
});
