import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { renderSettings } from './renderSettings';
import { logGame } from '../../../../test/accountFixtures';
import { advanceTime, pressButton } from '../../../../test/renderApp';

let phone;
let store;
let serverUser;

/** Answers the creation with `pending`, each poll with the next of `polledStatuses`, and the download with a zip. */
function stubExport(polledStatuses) {
    const { network } = phone;
    network.stubNextResponse('POST /exports', { status: 202, body: { id: '1', status: 'pending' } });
    network.stubNextResponse('GET /exports/1/file', { status: 200, headers: { 'content-type': 'application/zip' }, body: 'PK' });
    polledStatuses.forEach((status) => network.stubNextResponse('GET /exports/1', { status: 200, body: { id: '1', status } }));
}

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-09T19:30:00-08:00') });
    ({ phone, store, serverUser } = await renderSettings());
    await pressButton('Export to a spreadsheet');
});

describe('Export', () => {
    it('shows progress while the server builds the files', async () => {
        stubExport(['pending']);

        await pressButton('Export and share');

        expect(screen.getByText('Preparing the files…')).toBeVisible();
        expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();
    });

    it('opens the share sheet with a zip named after the local date', async () => {
        stubExport(['pending', 'ready']);

        await pressButton('Export and share');
        await advanceTime(2000);

        expect(phone.share.shareFile.mock.calls).toMatchObject([
            [{ fileName: 'creasebook-2027-01-09.zip', mimeType: 'application/zip' }],
        ]);
    });

    it('uploads pending changes before it requests the export', async () => {
        phone.network.holdNextRequest('POST /exports');
        act(() => logGame(store));

        await pressButton('Export and share');

        expect(phone.server.listGames(serverUser.id)).toHaveLength(2);
    });

    it('does not open the share sheet after the user has left', async () => {
        stubExport(['ready']);
        await pressButton('Export and share');

        await pressButton('Back');
        await advanceTime(2000);

        expect(phone.share.shareFile).not.toHaveBeenCalled();
    });

    it.each([
        ['fails', ['failed']],
        ['is still pending after two minutes', range(30).map(() => 'pending')],
    ])('shows an error when the build %s', async (_description, polledStatuses) => {
        stubExport(polledStatuses);

        await pressButton('Export and share');
        await advanceTime(120_000);

        expect(screen.getByText('Something went wrong. Try again.')).toBeVisible();
        expect(phone.network.listRequests('GET /exports')).toHaveLength(polledStatuses.length);
    });

    it('says that it needs a connection', async () => {
        act(() => phone.goOffline());

        await pressButton('Export and share');

        expect(screen.getByText(/Exporting needs a connection/)).toBeVisible();
    });
});
