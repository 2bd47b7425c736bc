import { buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';
import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';

import { seedGoaltender } from './seedGoaltender';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { signInWithSecret } from '../../../state/session';

const SHUTOUT_GAME = buildGame(buildShots(27, 0));

describe('Achievements', () => {
    it('shows the earned badges with their dates', async () => {
        const { phone, deviceSecret } = seedGoaltender([SHUTOUT_GAME]);

        await renderApp(phone, { deviceSecret, url: '/achievements' });

        expect(screen.getByLabelText('4 of 13 badges earned')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: '25-save streak, earned Oct 1, 2026' })).toBeOnTheScreen();
    });

    it('shows the progress of a locked badge', async () => {
        const { phone, deviceSecret } = seedGoaltender(range(4).map(() => buildGame(buildShots(103, 1))));

        await renderApp(phone, { deviceSecret, url: '/achievements' });

        expect(screen.getByText('412 / 500 saves')).toBeOnTheScreen();
    });

    it('explains how to earn a locked badge', async () => {
        const { phone, deviceSecret } = seedGoaltender([SHUTOUT_GAME]);
        await renderApp(phone, { deviceSecret, url: '/achievements' });

        await pressButton('100 career saves, 27 / 100 saves');

        expect(screen.getByText('Make 100 saves. Every finished game counts.')).toBeOnTheScreen();
        expect(screen.getByText('73 to go')).toBeOnTheScreen();
    });

    it('offers to log a game when none is finished', async () => {
        const { phone, deviceSecret } = seedGoaltender([]);
        const { getPathname } = await renderApp(phone, { deviceSecret, url: '/achievements' });

        await pressButton('Log game now');

        expect(getPathname()).toBe('/game/now');
    });

    it("shows a viewer the linked goaltender's badges", async () => {
        const { phone, user } = seedGoaltender([SHUTOUT_GAME]);
        const viewer = phone.server.seedAccount({ role: 'viewer', displayName: 'Demo Parent' });
        phone.server.seedShareLink(user.id, { viewerId: viewer.user.id });

        await renderApp(phone, { deviceSecret: viewer.deviceSecret, url: `/goaltender/${user.id}/achievements` });

        expect(screen.getByLabelText('4 of 13 badges earned')).toBeOnTheScreen();
    });

    it("drops a season's badges when another phone deletes the season", async () => {
        const { phone, deviceSecret, user, games } = seedGoaltender([SHUTOUT_GAME]);
        await renderApp(phone, { deviceSecret, url: '/achievements' });

        phone.server.requestAs(user.id, `DELETE /seasons/${games[0].seasonId}`);
        await advanceTime();

        expect(screen.getByLabelText('0 of 13 badges earned')).toBeOnTheScreen();
    });
});

describe('Home', () => {
    it('shows the badge that is nearest to being earned', async () => {
        const { phone, deviceSecret } = seedGoaltender([SHUTOUT_GAME]);

        await renderApp(phone, { deviceSecret });

        expect(screen.getByRole('button', { name: 'Next badge: 50-save streak, 27 / 50 in a row' })).toBeOnTheScreen();
    });
});

describe('the badge card', () => {
    async function openShutoutCard() {
        const { phone, deviceSecret } = seedGoaltender([SHUTOUT_GAME]);
        await renderApp(phone, { deviceSecret, url: '/achievements' });
        await pressButton('Share Shutout');
        return phone;
    }

    it('shows the badge, name, statistic and date, and nothing about the opponent or time', async () => {
        await openShutoutCard();

        expect(screen.getByRole('img', { name: /^Badge card/ })).toHaveTextContent(
            ['SO', 'Shutout', 'Demo Goalie', '27 saves on 27 shots', 'October 1, 2026', 'Creasebook'].join('')
        );
    });

    it('is shared as an image of 1080 by 1350 pixels', async () => {
        const phone = await openShutoutCard();

        await pressButton('Share');

        expect(phone.share.shareViewImage.mock.calls).toMatchObject([
            [{ fileName: 'creasebook-shutout.png', widthPx: 1080, heightPx: 1350 }],
        ]);
    });

    it('reports a failure until a retry succeeds', async () => {
        const phone = await openShutoutCard();
        phone.share.shareViewImage.mockRejectedValueOnce(new Error('No space left on device'));
        await pressButton('Share');
        expect(screen.getByText('Couldn’t share the card')).toBeOnTheScreen();

        await advanceTime(1000);
        await pressButton('Try again');

        expect(screen.queryByText('Couldn’t share the card')).not.toBeOnTheScreen();
    });

    it('is replaced by the download status until the games have downloaded', async () => {
        const { phone, deviceSecret, user } = seedGoaltender([SHUTOUT_GAME]);
        const { store } = await renderApp(phone);
        phone.network.holdNextRequest('POST /sync');
        await act(() => store.dispatch(signInWithSecret(deviceSecret)));
        await advanceTime();

        await act(async () => router.push(`/badge/${user.id}/shutout`));

        expect(screen.getByText('Downloading games')).toBeOnTheScreen();
    });

    it('shows Not found for an unknown badge key', async () => {
        const { phone, deviceSecret, user } = seedGoaltender([]);

        await renderApp(phone, { deviceSecret, url: `/badge/${user.id}/hat_trick` });

        expect(screen.getByText('This badge isn’t here')).toBeOnTheScreen();
    });

    it('shows No access to a viewer who is not linked', async () => {
        const { phone, user } = seedGoaltender([SHUTOUT_GAME]);
        const { deviceSecret } = phone.server.seedAccount({ role: 'viewer' });

        await renderApp(phone, { deviceSecret, url: `/badge/${user.id}/shutout` });

        expect(screen.getByText('No access')).toBeOnTheScreen();
    });
});
