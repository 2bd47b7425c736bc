import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addProfile, logGame, startSignedInStore } from '../../../../test/accountFixtures';
import { advanceTime, enterText, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';
import { signOut } from '../../../state/account';

let phone;

/** Opens Home as Demo Sibling, on a phone that also holds Demo Goalie. */
async function renderWithTwoProfiles() {
    const { store } = await startSignedInStore(phone);
    const { deviceSecret } = await addProfile(phone, store, { displayName: 'Demo Sibling' });
    return renderApp(phone, { deviceSecret });
}

async function signOutAndOpenProfileList(store) {
    await act(() => store.dispatch(signOut()));
    await advanceTime();
    await pressButton('Sign in');
}

beforeEach(() => {
    phone = new TestPhone();
});

describe('Switch profile', () => {
    it('switches offline and shows none of the previous profile’s games', async () => {
        const { store } = await renderWithTwoProfiles();
        act(() => phone.goOffline());
        act(() => logGame(store, 'Harbour Hawks'));
        expect(screen.getByText(/Harbour Hawks/)).toBeVisible();
        await pressButton('Switch profile');

        await pressButton('Demo Goalie, Goaltender');

        expect(screen.getByText('Hi, Demo Goalie')).toBeVisible();
        expect(screen.queryByText(/Harbour Hawks/)).toBeNull();
    });

    it('leaves no screen of the previous profile in the history', async () => {
        const { getPathname } = await renderWithTwoProfiles();
        await pressButton('Settings');
        await pressButton(/Switch profile/);

        await pressButton('Demo Goalie, Goaltender');

        expect(getPathname()).toBe('/home');
        expect(router.canGoBack()).toBe(false);
    });

    it('marks the current profile and its unsynced changes', async () => {
        const { store } = await renderWithTwoProfiles();
        act(() => phone.goOffline());
        act(() => logGame(store));

        await pressButton('Switch profile');

        expect(screen.getByRole('button', { name: 'Demo Sibling, Goaltender, 3 changes to sync, current profile' })).toBeVisible();
    });

    it('adds a viewer profile beside the goaltenders', async () => {
        const { getPathname } = await renderWithTwoProfiles();
        await pressButton('Switch profile');
        await pressButton(/Add a profile/);
        await pressControl('radio', /^Viewer/);
        await enterText('Your name', 'Demo Parent');

        await pressButton('Create profile');

        expect(getPathname()).toBe('/viewer');
        await pressButton('Switch profile');
        expect(screen.getAllByRole('button', { name: /^Demo/ })).toHaveLength(3);
    });

    it('opens from the Sign-in button and signs a signed-out profile in again', async () => {
        const { store } = await renderWithTwoProfiles();
        await signOutAndOpenProfileList(store);

        await pressButton('Demo Sibling, Goaltender, Signed out');

        expect(screen.getByText('Hi, Demo Sibling')).toBeVisible();
    });

    it('lists a profile whose stored value became unreadable', async () => {
        const { user } = await startSignedInStore(phone);
        phone.keyValueStorage.values.set(`values/${user.id}/profile`, '{"version":');
        await renderApp(phone, phone.server.seedAccount({ displayName: 'Demo Sibling' }));
        await pressButton('Settings');

        await pressButton(/Switch profile/);

        expect(screen.getByRole('button', { name: 'Demo Goalie, Goaltender, Signed out' })).toBeVisible();
    });

    it('says that a signed-out profile needs a connection', async () => {
        const { store } = await renderWithTwoProfiles();
        await signOutAndOpenProfileList(store);
        act(() => phone.goOffline());

        await pressButton('Demo Sibling, Goaltender, Signed out');

        expect(screen.getByText('That profile is signed out. Connect to sign in.')).toBeVisible();
    });
});
