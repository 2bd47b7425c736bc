import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';
import { createSeason } from '../../../state/records';

const OFFLINE_MESSAGE = 'Offline – changes saved on this device';
const STORAGE_WARNING = /^Can’t save on this device/;

async function renderHome(phone = new TestPhone()) {
    const { store } = await renderApp(phone, { deviceSecret: phone.server.seedAccount().deviceSecret });
    async function makeChange() {
        act(() => void store.dispatch(createSeason({ name: 'Spring', startDate: '2027-04-01', endDate: '2027-06-30' })));
        await advanceTime(300);
    }
    return { phone, makeChange };
}

describe('the sync chip', () => {
    it('shows a request in flight, then that everything is synced', async () => {
        const { phone, makeChange } = await renderHome();
        const hold = phone.network.holdNextRequest('POST /sync');
        await makeChange();
        expect(screen.getByRole('button', { name: 'Syncing' })).toBeOnTheScreen();

        await act(() => hold.release());
        await advanceTime();

        expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();
    });

    it('counts the pending changes, and retries when pressed', async () => {
        const { phone, makeChange } = await renderHome();
        phone.network.goOffline();
        await makeChange();
        await makeChange();
        phone.network.goOnline();

        await pressButton('2 to sync');

        expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();
    });

    it('does not read Synced after a server error', async () => {
        const { phone } = await renderHome();
        phone.network.failNextRequest('POST /sync', { status: 503 });

        await pressButton('Synced');

        expect(screen.getByRole('button', { name: 'Not synced' })).toBeOnTheScreen();
    });
});

describe('the banner', () => {
    it('shows from losing the connection until it returns', async () => {
        const { phone } = await renderHome();
        act(() => phone.goOffline());
        await advanceTime();
        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

        act(() => phone.goOnline());
        await advanceTime();

        expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
    });

    it('shows when the Wi-Fi answers with a login page', async () => {
        const { phone, makeChange } = await renderHome();
        phone.network.enterCaptivePortal();

        await makeChange();

        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    });

    it('says that changes are saved only once storage has accepted them', async () => {
        const { phone, makeChange } = await renderHome();
        phone.network.goOffline();
        const setItem = jest.spyOn(phone.keyValueStorage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
        await makeChange();
        expect(screen.getByText(STORAGE_WARNING)).toBeOnTheScreen();
        expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();

        setItem.mockRestore();
        await advanceTime(5_000);

        expect(screen.queryByText(STORAGE_WARNING)).toBeNull();
        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    });
});
