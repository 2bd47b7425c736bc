import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { TestPhone } from '../../../test/TestPhone';

function renderSignedInApp(role: 'goaltender' | 'viewer', url = '/') {
    const phone = new TestPhone();
    const { deviceSecret } = phone.server.seedAccount({ role });
    return renderApp(phone, { deviceSecret, url });
}

describe('the start screen', () => {
    it('is Sign-in without a session', async () => {
        const { getPathname } = await renderApp(new TestPhone());

        expect(getPathname()).toBe('/sign-in');
    });

    it('is Home for a goaltender', async () => {
        const { getPathname } = await renderSignedInApp('goaltender');

        expect(getPathname()).toBe('/home');
    });

    it('is Viewer Home for a viewer', async () => {
        const { getPathname } = await renderSignedInApp('viewer');

        expect(getPathname()).toBe('/viewer');
    });
});

describe('a link', () => {
    it('opens Sign-in without a session', async () => {
        const { getPathname } = await renderApp(new TestPhone(), { url: '/seasons' });

        expect(getPathname()).toBe('/sign-in');
    });

    it('to a viewer route opens Home for a goaltender', async () => {
        const { getPathname } = await renderSignedInApp('goaltender', '/viewer');

        expect(getPathname()).toBe('/home');
    });

    it('to an unknown route offers a way back', async () => {
        const { getPathname } = await renderSignedInApp('goaltender', '/unknown');

        await pressButton('Go back');

        expect(getPathname()).toBe('/home');
    });
});

describe('the tab bar', () => {
    it('opens the pressed tab', async () => {
        const { getPathname } = await renderSignedInApp('goaltender');

        await pressControl('tab', 'Seasons');

        expect(getPathname()).toBe('/seasons');
    });
});

describe('a failed storage read at start-up', () => {
    async function renderWithFailedRead() {
        const phone = new TestPhone();
        jest.spyOn(phone.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('Storage is unavailable'));
        return renderApp(phone);
    }

    it('shows the failure screen', async () => {
        await renderWithFailedRead();

        expect(screen.getByText('Couldn’t open your games')).toBeOnTheScreen();
    });

    it('can be retried', async () => {
        await renderWithFailedRead();

        await pressButton('Try again');

        expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });
});
