import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { RECOVERY_EMAIL, seedFinalGame, stubRecovery } from '../../../../test/accountFixtures';
import { enterText, pressButton, renderApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';

const VERIFY_ROUTE = 'POST /auth/recovery/verify';

let phone;
let user;
let app;

async function submitEmail(email = RECOVERY_EMAIL) {
    await enterText('Recovery email', email);
    await pressButton('Send code');
}

async function submitEmailAndCode(code = '123456') {
    await submitEmail();
    await enterText('6-digit code', code);
    await pressButton('Restore profile');
}

function requireAccountChoice() {
    const accounts = [{ id: 'sibling', displayName: 'Demo Sibling', role: 'goaltender' }, user];
    phone.network.stubNextResponse(VERIFY_ROUTE, { status: 409, body: { code: 'account_choice_required', accounts } });
}

beforeEach(async () => {
    phone = new TestPhone();
    ({ user } = phone.server.seedAccount({ email: RECOVERY_EMAIL }));
    seedFinalGame(phone, user.id);
    stubRecovery(phone, user.id);
    app = await renderApp(phone);
    await pressButton('Sign in');
    await pressButton('I already have an account');
});

describe('recovery', () => {
    it('reports what was downloaded and continues to Home', async () => {
        await submitEmailAndCode();
        expect(screen.getByText('1 season and 1 game are now on this phone.')).toBeVisible();

        await pressButton('Continue');

        expect(app.getPathname()).toBe('/home');
    });

    if (Platform.OS === 'android') {
        it('continues to Home for the back button once the profile is restored', async () => {
            const addListener = jest.spyOn(BackHandler, 'addEventListener');
            await submitEmailAndCode();
            const [, latestListener] = addListener.mock.lastCall!;

            await act(async () => latestListener());

            expect(app.getPathname()).toBe('/home');
        });
    }

    it('shows progress during the first download', async () => {
        phone.network.holdNextResponse('POST /sync');

        await submitEmailAndCode();

        expect(screen.getByText('Restoring Demo Goalie')).toBeVisible();
        expect(screen.getByText('Downloading games')).toBeVisible();
    });

    it('normalizes a typed address', async () => {
        await submitEmail(' Parent@Example.com ');

        expect(phone.network.listRequests('POST /auth/recovery')).toMatchObject([{ body: { email: 'parent@example.com' } }]);
    });

    it('accepts a code that is pasted with spaces', async () => {
        await submitEmailAndCode(' 123 456\n');

        expect(phone.network.listRequests(VERIFY_ROUTE)).toMatchObject([{ body: { code: '123456' } }]);
    });

    it('refuses an incomplete address without a request', async () => {
        await submitEmail('parent@example');

        expect(screen.getByText(/Enter a full email address/)).toBeVisible();
        expect(phone.network.listRequests('POST /auth/recovery')).toEqual([]);
    });

    it('refuses a short code without using an attempt', async () => {
        await submitEmailAndCode('12345');

        expect(screen.getByText('Enter the 6 digits from the email')).toBeVisible();
        expect(phone.network.listRequests(VERIFY_ROUTE)).toEqual([]);
    });

    it('explains a wrong or expired code', async () => {
        phone.network.failNextRequest(VERIFY_ROUTE, { status: 410, code: 'code_invalid' });

        await submitEmailAndCode();

        expect(screen.getByText(/wrong or has expired/)).toBeVisible();
    });

    it('says how long to wait after too many requests', async () => {
        phone.network.failNextRequest('POST /auth/recovery', { status: 429, code: 'throttled', retryAfterSeconds: 1200 });

        await submitEmail();

        expect(screen.getByText('Too many tries. Try again in 20 minutes.')).toBeVisible();
    });

    it('sends a new code on request', async () => {
        await submitEmail();

        await pressButton('Send again');

        expect(phone.network.listRequests('POST /auth/recovery')).toHaveLength(2);
    });

    it('restores the chosen account when several share the address', async () => {
        requireAccountChoice();
        await submitEmailAndCode();

        await pressButton('Demo Goalie, Goaltender');

        expect(phone.network.listRequests(VERIFY_ROUTE)[1].body).toMatchObject({ code: '123456', userId: user.id });
        expect(screen.getByText('Welcome back, Demo Goalie')).toBeVisible();
    });

    it('offers a new code when the first expires during the account choice', async () => {
        requireAccountChoice();
        await submitEmailAndCode();
        phone.network.failNextRequest(VERIFY_ROUTE, { status: 410, code: 'code_invalid' });
        await pressButton('Demo Goalie, Goaltender');

        await pressButton('Get a new code');

        expect(screen.getByLabelText('Recovery email')).toHaveDisplayValue(RECOVERY_EMAIL);
    });
});
