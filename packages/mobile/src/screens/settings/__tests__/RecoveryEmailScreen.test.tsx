import { screen } from '@testing-library/react-native';

import { renderSettings } from './renderSettings';
import { RECOVERY_EMAIL } from '../../../../test/accountFixtures';
import { enterText, pressButton, renderApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';

const WARNING = 'This account exists only through this phone';
const VERIFY_ROUTE = 'POST /me/email/verify';

async function requestCodes(phone, email) {
    await pressButton(/Recovery email/);
    phone.network.stubNextResponse('POST /me/email', { status: 202 });
    await enterText(/email address$/i, email);
    await pressButton('Send code');
}

async function submitReplacement(verifyResponse) {
    const { phone } = await renderSettings({ email: RECOVERY_EMAIL });
    await requestCodes(phone, 'new@example.com');
    phone.network.stubNextResponse(VERIFY_ROUTE, verifyResponse);
    await enterText('Code sent to new@example.com', '111111');
    await enterText('Code sent to parent@example.com', '222222');
    await pressButton('Save email');
    return phone;
}

describe('the warning about a missing recovery email', () => {
    it('is in Settings', async () => {
        await renderSettings();

        expect(screen.getByText(WARNING)).toBeVisible();
    });

    it('is on Home once there is a final game', async () => {
        await renderSettings();

        await pressButton('Back');

        expect(screen.getByText(WARNING)).toBeVisible();
    });

    it('is not on Home before the first final game', async () => {
        const phone = new TestPhone();

        await renderApp(phone, phone.server.seedAccount());

        expect(screen.queryByText(WARNING)).toBeNull();
    });
});

describe('the recovery email', () => {
    it('replaces the warning once it is verified', async () => {
        const { phone, serverUser } = await renderSettings();
        await requestCodes(phone, RECOVERY_EMAIL);
        phone.network.stubNextResponse(VERIFY_ROUTE, { status: 200, body: { ...serverUser, email: RECOVERY_EMAIL } });
        await enterText('6-digit code', '123456');

        await pressButton('Save email');

        expect(screen.getByText(RECOVERY_EMAIL)).toBeVisible();
        expect(screen.queryByText(WARNING)).toBeNull();
    });

    it('is replaced with a code from each address', async () => {
        const phone = await submitReplacement({ status: 503, body: { code: 'service_unavailable' } });

        expect(phone.network.listRequests(VERIFY_ROUTE)).toMatchObject([{ body: { code: '111111', currentEmailCode: '222222' } }]);
    });

    it('keeps both codes when one is wrong', async () => {
        await submitReplacement({ status: 410, body: { code: 'code_invalid', fields: { currentEmailCode: ['Invalid.'] } } });

        expect(screen.getByText(/wrong or has expired/)).toBeVisible();
        expect(screen.getByLabelText('Code sent to new@example.com')).toHaveDisplayValue('111111');
    });

    it('cannot be replaced with itself', async () => {
        const { phone } = await renderSettings({ email: RECOVERY_EMAIL });

        await requestCodes(phone, 'Parent@example.com');

        expect(screen.getByText('This is already the recovery email')).toBeVisible();
    });
});
