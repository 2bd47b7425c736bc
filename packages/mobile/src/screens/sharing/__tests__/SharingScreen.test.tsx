import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { advanceTime, pressButton, pressControl, restartApp } from '../../../../test/renderApp';
import { renderGoaltender } from '../../../../test/renderGoaltender';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

/** Opens Sharing with one link, which is active if `linkFields` has no `code`. */
async function renderSharing(linkFields = {}) {
    const { phone, user } = await renderGoaltender('/home');
    const viewer = phone.server.seedAccount({ role: 'viewer', displayName: 'Demo Parent' }).user;
    phone.server.seedShareLink(user.id, { relation: 'parent', ...(linkFields.code ? linkFields : { viewerId: viewer.id }) });
    await pressControl('tab', 'Sharing');
    return { phone, viewer, readGamesAsViewer: () => phone.server.requestAs(viewer.id, `GET /games?ownerId=${user.id}`) };
}

describe('inviting', () => {
    it('creates a code for the chosen relation, valid for seven days', async () => {
        await renderGoaltender('/sharing');

        await pressButton('Invite');
        await pressControl('radio', 'Trainer');
        await pressButton('Create and send code');

        expect(screen.getByText('Trainer · Pending')).toBeOnTheScreen();
        expect(screen.getByText('Works once · good until Sat, Jan 23')).toBeOnTheScreen();
    });

    it('opens the share sheet for a new code', async () => {
        const { phone } = await renderGoaltender('/sharing');

        await pressButton('Invite');
        await pressButton('Create and send code');

        expect(phone.share.shareText).toHaveBeenCalledTimes(1);
    });

    it('does not open the share sheet when the invite is cancelled during the request', async () => {
        const { phone } = await renderGoaltender('/sharing');
        const hold = phone.network.holdNextResponse('POST /shares');
        await pressButton('Invite');
        await pressButton('Create and send code');

        await pressButton('Cancel');
        await act(() => hold.release());
        await advanceTime();

        expect(phone.share.shareText).not.toHaveBeenCalled();
    });

    it('shows the code of the pending invite that is pressed', async () => {
        await renderSharing({ code: 'K7MQ4X' });
        await pressButton('Invite');
        await pressButton('Create and send code');

        await pressButton(/^Code K7MQ4X/);

        expect(screen.getByLabelText('Invite code K 7 M Q 4 X')).toBeOnTheScreen();
    });

    it('sends a message that tells a newcomer what to do', async () => {
        const { phone } = await renderSharing({ code: 'K7MQ4X' });

        await pressButton('Send');

        expect(phone.share.shareText).toHaveBeenCalledWith(expect.stringMatching(/Demo Goalie.*Install.*Choose Viewer.*K7MQ4X/s));
    });

    it('copies the code', async () => {
        await renderSharing({ code: 'K7MQ4X' });

        await pressButton('Copy');

        expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7MQ4X');
    });

    it('says that an invite needs a connection', async () => {
        const { phone } = await renderGoaltender('/sharing');
        await act(async () => phone.goOffline());

        await pressButton('Invite');
        await pressButton('Create and send code');

        expect(screen.getByText('This needs a connection. Connect and try again.')).toBeOnTheScreen();
    });

    it('explains the limit on links', async () => {
        const { phone } = await renderGoaltender('/sharing');
        phone.network.failNextRequest('POST /shares', { status: 400, code: 'limit_exceeded' });

        await pressButton('Invite');
        await pressButton('Create and send code');

        expect(screen.getByText(/Revoke one to make room/)).toBeOnTheScreen();
    });
});

describe('the list of viewers', () => {
    it('shows a viewer as soon as they redeem the code', async () => {
        const { phone, viewer } = await renderSharing({ code: 'K7MQ4X' });
        await advanceTime(5_000);

        phone.server.requestAs(viewer.id, 'POST /shares/redeem', { code: 'K7MQ4X' });
        await advanceTime();

        expect(screen.getByText('Parent · Active')).toBeOnTheScreen();
    });

    it('does not offer to send an expired code', async () => {
        await renderSharing({ code: 'K7MQ4X', expiresAt: '2027-01-15T00:00:00.000Z' });

        expect(screen.getByText('Parent · Expired')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
    });

    it('shows the viewers after an offline restart', async () => {
        const { phone } = await renderSharing();
        await act(async () => phone.goOffline());

        await restartApp(phone, { url: '/sharing' });

        expect(screen.getByText('Demo Parent')).toBeOnTheScreen();
    });
});

describe('revoking', () => {
    it('ends a viewer’s access after a confirmation', async () => {
        const { readGamesAsViewer } = await renderSharing();

        await pressButton('Revoke Demo Parent');
        await pressButton('Revoke access');

        expect(screen.getByText('Parent · Revoked')).toBeOnTheScreen();
        expect(readGamesAsViewer().status).toBe(403);
    });

    it('succeeds when the link no longer exists on the server', async () => {
        const { phone } = await renderSharing();
        phone.network.failNextRequest('DELETE /shares', { status: 404, code: 'not_found' });

        await pressButton('Revoke Demo Parent');
        await pressButton('Revoke access');

        expect(screen.getByText('Parent · Revoked')).toBeOnTheScreen();
    });

    it('says that the viewer is not revoked when the request fails', async () => {
        const { phone } = await renderSharing();
        await act(async () => phone.goOffline());

        await pressButton('Revoke Demo Parent');
        await pressButton('Revoke access');

        expect(screen.getByText('Not revoked yet')).toBeOnTheScreen();
        expect(screen.getByText('Parent · Active')).toBeOnTheScreen();
    });
});
