import { screen } from '@testing-library/react-native';

import { renderSettings } from './renderSettings';
import { RECOVERY_EMAIL } from '../../../../test/accountFixtures';
import { pressButton } from '../../../../test/renderApp';

const TIMESTAMPS = { createdAt: '2026-10-01T20:00:00.000Z', lastUsedAt: '2027-01-09T20:00:00.000Z' };
const CREDENTIALS = [
    { ...TIMESTAMPS, id: 'other', deviceName: 'Pixel 8', isCurrent: false },
    { ...TIMESTAMPS, id: 'current', deviceName: 'iPhone', isCurrent: true },
];
const REMOVAL_ROUTE = 'DELETE /me/credentials/other';

let phone;

function stubCredentialList() {
    phone.network.stubNextResponse('GET /me/credentials', { status: 200, body: { results: CREDENTIALS, next: null } });
}

async function openCredentialList() {
    stubCredentialList();
    await pressButton('Signed-in phones');
}

async function removeOtherPhone() {
    await pressButton('Remove Pixel 8');
    await pressButton('Remove phone');
}

beforeEach(async () => {
    ({ phone } = await renderSettings({ email: RECOVERY_EMAIL }));
});

describe('Signed-in phones', () => {
    it('offers removal only for the other phones', async () => {
        await openCredentialList();

        expect(screen.getByText('This phone')).toBeVisible();
        expect(screen.getByRole('button', { name: /^Remove/ })).toHaveAccessibleName('Remove Pixel 8');
    });

    it.each([
        ['the server deletes it', { status: 204 }],
        ['it is already gone', { status: 404, body: { code: 'not_found' } }],
    ])('removes a phone from the list when %s', async (_description, response) => {
        await openCredentialList();
        phone.network.stubNextResponse(REMOVAL_ROUTE, response);

        await removeOtherPhone();

        expect(phone.network.listRequests(REMOVAL_ROUTE)).toHaveLength(1);
        expect(screen.queryByText('Pixel 8')).toBeNull();
    });

    it('sends nothing when the removal is cancelled', async () => {
        await openCredentialList();
        await pressButton('Remove Pixel 8');

        await pressButton('Cancel');

        expect(phone.network.listRequests(REMOVAL_ROUTE)).toEqual([]);
    });

    it('keeps the phone in the list when the removal fails', async () => {
        await openCredentialList();
        phone.network.failNextRequest(REMOVAL_ROUTE, { status: 503 });

        await removeOtherPhone();

        expect(screen.getByText(/having trouble/)).toBeVisible();
        expect(screen.getByText('Pixel 8')).toBeVisible();
    });

    it('loads the list on a retry after a failure', async () => {
        phone.network.loseNextResponse('GET /me/credentials');
        await pressButton('Signed-in phones');
        expect(screen.getByText('This needs a connection. Connect and try again.')).toBeVisible();
        stubCredentialList();

        await pressButton('Try again');

        expect(screen.getByText('Pixel 8')).toBeVisible();
    });
});
