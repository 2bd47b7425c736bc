import { selectCurrentUser, updateProfile } from '..';
import { logGame, startSignedInStore, startStore } from '../../../../test/accountFixtures';
import { TestPhone } from '../../../../test/TestPhone';

let phone;
let store;
let serverUser;

beforeEach(async () => {
    phone = new TestPhone();
    ({ store, user: serverUser } = await startSignedInStore(phone));
});

describe('updateProfile', () => {
    it('keeps an offline edit across a restart', async () => {
        phone.goOffline();

        store.dispatch(updateProfile({ catchingHand: 'right' }));

        expect(selectCurrentUser((await startStore(phone)).getState()).catchingHand).toBe('right');
    });

    it('uploads offline edits on reconnection', async () => {
        phone.goOffline();
        store.dispatch(updateProfile({ reminderLeadHours: 24 }));
        store.dispatch(updateProfile({ achievementAlerts: false }));
        await jest.advanceTimersByTimeAsync(0);

        phone.goOnline();
        await jest.advanceTimersByTimeAsync(0);

        expect(serverUser).toMatchObject({ reminderLeadHours: 24, achievementAlerts: false });
    });

    it('uploads an edit that failed with 503 after the next successful sync', async () => {
        phone.network.failNextRequest('PUT /me', { status: 503 });
        store.dispatch(updateProfile({ reminderLeadHours: 24 }));
        await jest.advanceTimersByTimeAsync(0);

        logGame(store);
        await jest.advanceTimersByTimeAsync(1000);

        expect(serverUser.reminderLeadHours).toBe(24);
    });

    it('ends with the later value when a field changes during its upload', async () => {
        const hold = phone.network.holdNextRequest('PUT /me');
        store.dispatch(updateProfile({ reminderLeadHours: 1 }));
        await hold.waitUntilHeld();
        store.dispatch(updateProfile({ reminderLeadHours: 24 }));
        await jest.advanceTimersByTimeAsync(0);

        await hold.release();
        await jest.advanceTimersByTimeAsync(0);

        expect(serverUser.reminderLeadHours).toBe(24);
        expect(selectCurrentUser(store.getState()).reminderLeadHours).toBe(24);
    });

    it('reverts only the field that the server finds invalid', async () => {
        const body = { code: 'validation_failed', fields: { displayName: ['Invalid.'] } };
        phone.network.stubNextResponse('PUT /me', { status: 400, body });

        store.dispatch(updateProfile({ displayName: 'Demo Keeper', catchingHand: 'right' }));
        await jest.advanceTimersByTimeAsync(0);

        expect(selectCurrentUser(store.getState())).toMatchObject({ displayName: 'Demo Goalie', catchingHand: 'right' });
    });

    it('does not overwrite a field that another phone changed', async () => {
        phone.server.requestAs(serverUser.id, 'PUT /me', { displayName: 'Demo Keeper' });

        store.dispatch(updateProfile({ catchingHand: 'right' }));
        await jest.advanceTimersByTimeAsync(0);

        expect(serverUser).toMatchObject({ displayName: 'Demo Keeper', catchingHand: 'right' });
    });
});

describe('refreshing a profile', () => {
    it('receives the edit of another phone on foreground', async () => {
        phone.server.requestAs(serverUser.id, 'PUT /me', { displayName: 'Demo Keeper' });

        phone.foreground.setValue(true);
        await jest.advanceTimersByTimeAsync(0);

        expect(selectCurrentUser(store.getState()).displayName).toBe('Demo Keeper');
    });

    it('keeps the user reference when nothing changed', async () => {
        const userBefore = selectCurrentUser(store.getState());

        phone.foreground.setValue(true);
        await jest.advanceTimersByTimeAsync(0);

        expect(selectCurrentUser(store.getState())).toBe(userBefore);
    });
});
