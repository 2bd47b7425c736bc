import { act, fireEvent, screen } from '@testing-library/react-native';

import { RECOVERY_EMAIL } from '../../../../test/accountFixtures';
import { advanceTime, enterText, pressButton, pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';

const NAME_LABEL = 'Goaltender’s first name or nickname';

let phone;

const listServerUsers = () => [...phone.server.database.users.values()];

beforeEach(() => {
    phone = new TestPhone();
});

describe('Sign-in', () => {
    it('has one button', async () => {
        await renderApp(phone);

        expect(screen.getByRole('button')).toHaveAccessibleName('Sign in');
    });

    it('says "Connect to sign in" until the connection returns', async () => {
        await renderApp(phone);

        act(() => phone.goOffline());
        expect(screen.getByText('Connect to sign in')).toBeVisible();
        expect(screen.getByText(/connection only once/)).toBeVisible();

        act(() => phone.goOnline());
        expect(screen.queryByText('Connect to sign in')).toBeNull();
    });

    it('says "Connect to sign in" behind a captive portal', async () => {
        await renderApp(phone);
        phone.network.enterCaptivePortal();

        await pressButton('Sign in');

        expect(screen.getByText('Connect to sign in')).toBeVisible();
    });

    it('explains a server failure', async () => {
        await renderApp(phone);
        phone.network.failNextRequest('POST /auth/session', { status: 503 });

        await pressButton('Sign in');

        expect(screen.getByText(/having trouble right now/)).toBeVisible();
    });

    it('is skipped offline when a session is cached', async () => {
        await renderApp(phone, phone.server.seedAccount());
        phone.network.goOffline();

        const { getPathname } = await restartApp(phone);

        expect(getPathname()).toBe('/home');
    });

    it('opens with an explanation when the server refuses this phone', async () => {
        const account = phone.server.seedAccount({ email: RECOVERY_EMAIL });
        await renderApp(phone, account);
        phone.server.revokeCredentials(account.user.id);

        act(() => phone.foreground.setValue(true));
        await advanceTime();

        expect(screen.getByText('This phone lost access to a profile')).toBeVisible();
    });
});

describe('the profile step', () => {
    async function enterGoaltenderName(name) {
        const app = await renderApp(phone);
        await pressButton('Sign in');
        await pressControl('radio', 'Goaltender: log games, yourself or as their parent');
        await enterText(NAME_LABEL, name);
        return app;
    }

    it('creates a goaltender with a trimmed name and opens Home', async () => {
        const { getPathname } = await enterGoaltenderName('  Demo Goalie ');

        await pressButton('Create profile');

        expect(listServerUsers()).toMatchObject([{ displayName: 'Demo Goalie', role: 'goaltender' }]);
        expect(getPathname()).toBe('/home');
    });

    it('creates a viewer and opens Viewer Home', async () => {
        const { getPathname } = await renderApp(phone);
        await pressButton('Sign in');
        await pressControl('radio', 'Viewer: follow a goaltender');
        await enterText('Your name', 'Demo Parent');

        await pressButton('Create profile');

        expect(getPathname()).toBe('/viewer');
    });

    it('asks for a role when none is chosen', async () => {
        await renderApp(phone, { url: '/create-profile' });

        await pressButton('Create profile');

        expect(screen.getByText('Choose Goaltender or Viewer')).toBeVisible();
    });

    it.each([
        ['   ', 'Enter a name'],
        ['a'.repeat(41), 'Use 40 characters or fewer'],
    ])('refuses the name "%s"', async (name, expectedMessage) => {
        await enterGoaltenderName(name);

        await pressButton('Create profile');

        expect(screen.getByText(expectedMessage)).toBeVisible();
        expect(listServerUsers()).toEqual([]);
    });

    it('creates one account on a double tap', async () => {
        await enterGoaltenderName('Demo Goalie');

        fireEvent.press(screen.getByRole('button', { name: 'Create profile' }));
        await pressButton('Create profile');

        expect(listServerUsers()).toHaveLength(1);
    });

    it('keeps the typed name when the connection is lost', async () => {
        await enterGoaltenderName('Demo Goalie');
        phone.network.goOffline();

        await pressButton('Create profile');

        expect(screen.getByText(/needs a connection/)).toBeVisible();
        expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Demo Goalie');
    });
});
