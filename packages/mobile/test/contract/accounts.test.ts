import { createAccount, createDeviceSecret, sendRequest } from './client';

describe('POST /auth/session', () => {
    it('returns 401 unknown_device for an unknown secret with no profile', async () => {
        const response = await sendRequest('POST /auth/session', { deviceSecret: createDeviceSecret() });

        expect(response).toMatchObject({ status: 401, body: { code: 'unknown_device' } });
    });

    it.each([
        ['goaltender', { reminderLeadHours: 3, achievementAlerts: true }],
        ['viewer', { reminderLeadHours: 0, achievementAlerts: false }],
    ])('creates a %s with the default settings of that role', async (role, settings) => {
        const profile = { displayName: ' Demo User ', role };

        const { status, body } = await sendRequest('POST /auth/session', { deviceSecret: createDeviceSecret(), profile });

        expect(status).toBe(201);
        expect(body.user).toEqual({
            id: expect.any(String),
            createdAt: expect.any(String),
            displayName: 'Demo User',
            role,
            email: null,
            pushEnabled: false,
            catchingHand: 'left',
            ...settings,
        });
    });

    it('returns the same user for a known secret', async () => {
        const { id, deviceSecret } = await createAccount();

        expect(await sendRequest('POST /auth/session', { deviceSecret })).toMatchObject({ status: 200, body: { user: { id } } });
    });
});

describe('the account', () => {
    it('returns 401 not_authenticated without a token', async () => {
        expect(await sendRequest('GET /me')).toMatchObject({ status: 401, body: { code: 'not_authenticated' } });
    });

    it('keeps the role and the omitted fields on PUT /me', async () => {
        const account = await createAccount();

        const { body } = await account.sendRequest('PUT /me', { reminderLeadHours: 24, role: 'viewer' });

        expect(body).toMatchObject({ reminderLeadHours: 24, role: 'goaltender', displayName: 'Demo Goalie' });
    });

    it('names the invalid field on PUT /me', async () => {
        const account = await createAccount();

        expect(await account.sendRequest('PUT /me', { reminderLeadHours: 2 })).toMatchObject({
            status: 400,
            body: { code: 'validation_failed', fields: { reminderLeadHours: [expect.any(String)] } },
        });
    });

    it('refuses to delete the only credential of an account with no email', async () => {
        const account = await createAccount();

        expect(await account.sendRequest('DELETE /auth/session')).toMatchObject({
            status: 409,
            body: { code: 'recovery_email_required' },
        });
    });

    it('accepts the same device token twice', async () => {
        const account = await createAccount();
        const device = { token: createDeviceSecret(), platform: 'android' };
        await account.sendRequest('POST /devices', device);

        expect((await account.sendRequest('POST /devices', device)).status).toBe(204);
    });

    it('refuses the token after DELETE /me', async () => {
        const account = await createAccount();

        await account.sendRequest('DELETE /me');

        expect((await account.sendRequest('GET /me')).status).toBe(401);
    });
});
