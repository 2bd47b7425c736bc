import { act, screen } from '@testing-library/react-native';

import { renderSettings } from './renderSettings';
import { logGame, RECOVERY_EMAIL } from '../../../../test/accountFixtures';
import { advanceTime, enterText, pressButton, pressControl } from '../../../../test/renderApp';

describe('Settings', () => {
    it('shows the app version', async () => {
        await renderSettings();

        expect(screen.getByText(/^Creasebook \d+\.\d+\.\d+$/)).toBeVisible();
    });

    it('changes the display name', async () => {
        const { serverUser } = await renderSettings();
        await pressButton('Change name');
        await enterText('Goaltender’s first name or nickname', ' Demo Keeper ');

        await pressButton('Save name');

        expect(screen.getByText('Demo Keeper')).toBeVisible();
        expect(serverUser.displayName).toBe('Demo Keeper');
    });

    it('changes the catching hand offline', async () => {
        const { phone } = await renderSettings();
        act(() => phone.goOffline());

        await pressControl('radio', 'Right');

        expect(screen.getByRole('radio', { name: 'Right' })).toBeChecked();
    });

    it('offers a viewer neither the catching hand nor the export', async () => {
        await renderSettings({ role: 'viewer' });

        expect(screen.getByText('Signed-in phones')).toBeVisible();
        expect(screen.queryByText(/Catching hand|Export/)).toBeNull();
    });

    it('opens the privacy page', async () => {
        await renderSettings();

        await pressButton('Your data and privacy');

        expect(screen.getByRole('heading', { name: 'Who can see it' })).toBeVisible();
    });
});

describe('signing out', () => {
    it('returns to Sign-in, whose button reopens an account without an email', async () => {
        const { getPathname } = await renderSettings();
        await pressButton('Sign out');
        await pressButton('Sign out now');

        await pressButton('Sign in');

        expect(getPathname()).toBe('/home');
    });

    it('opens recovery at the next sign-in when the account has an email', async () => {
        const { getPathname } = await renderSettings({ email: RECOVERY_EMAIL });
        await pressButton('Sign out');
        await pressButton('Sign out now');

        await pressButton('Sign in');

        expect(getPathname()).toBe('/recover');
    });

    it('offers to add an email first when the account has none', async () => {
        const { getPathname } = await renderSettings();
        await pressButton('Sign out');
        expect(screen.getByText(/only way back in/)).toBeOnTheScreen();

        await pressButton('Add an email first');

        expect(getPathname()).toBe('/settings/email');
    });

    it('says that it needs a connection', async () => {
        const { phone } = await renderSettings();
        act(() => phone.goOffline());
        await pressButton('Sign out');

        await pressButton('Sign out now');

        expect(screen.getByText(/Signing out needs a connection/)).toBeOnTheScreen();
    });

    it('asks again when changes could not be synced', async () => {
        const { phone, store, getPathname } = await renderSettings();
        phone.network.failNextRequest('POST /sync', { status: 429, code: 'throttled', retryAfterSeconds: 600 });
        act(() => logGame(store));
        await pressButton('Sign out');
        await pressButton('Sign out now');
        expect(screen.getByText('3 changes couldn’t be synced')).toBeOnTheScreen();
        await advanceTime(1000);

        await pressButton('Sign out anyway');

        expect(getPathname()).toBe('/sign-in');
    });
});

describe('deleting the account', () => {
    async function confirmDeletion(typedName) {
        await pressButton('Delete account');
        await enterText(/^Type “.+” to confirm$/, typedName);
        await pressButton('Delete for good');
    }

    it('names what it removes', async () => {
        await renderSettings();

        await pressButton('Delete account');

        expect(screen.getByText(/This erases 1 season, 1 game and every shot and badge/)).toBeVisible();
    });

    it('is refused when the typed name differs', async () => {
        const { phone } = await renderSettings();

        await confirmDeletion('Demo');

        expect(screen.getByText('That isn’t this profile’s name')).toBeVisible();
        expect(phone.server.database.users.size).toBe(1);
    });

    it.each([
        ['Demo Goalie', 'demo goalie '],
        ["Démo d'Essai", 'De\u0301mo d’Essai'],
    ])('deletes %s when "%s" is typed, and returns to Sign-in', async (displayName, typedName) => {
        const { phone, getPathname } = await renderSettings({ displayName });

        await confirmDeletion(typedName);

        expect(phone.server.database.users.size).toBe(0);
        expect(getPathname()).toBe('/sign-in');
    });

    it('says that it needs a connection', async () => {
        const { phone } = await renderSettings();
        act(() => phone.goOffline());

        await confirmDeletion('Demo Goalie');

        expect(screen.getByText('Creasebook can’t be reached. Connect and try again.')).toBeVisible();
    });
});
