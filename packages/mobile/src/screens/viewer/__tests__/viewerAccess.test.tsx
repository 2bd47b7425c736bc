import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildShots } from '@creasebook/shared/src/__tests__/builders';
import { act, screen } from '@testing-library/react-native';

import { listAccentButtonLabels } from '../../../../test/accentButtons';
import { layOutRinks, logShot } from '../../../../test/gameScreens';
import { advanceTime, enterText, pressButton, pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { buildLiveGame, GAME_DAY_NOON } from '../../../../test/scheduleFixtures';
import { seedSharedGoaltender } from '../../../../test/sharingFixtures';
import { TestPhone } from '../../../../test/TestPhone';
import { getCursorKey } from '../../../storage/keys';

const LIVE_GAMES = [buildLiveGame('2027-01-16T11:30', buildShots(3, 1))];

/** Reads the routes from the file system, so that a new one is covered too. `game/[id]/edit.tsx` gives `/game/:gameId/edit`. */
function listGoaltenderRoutes() {
    return readdirSync(path.join(__dirname, '../../../../app/(app)/(goaltender)'), { recursive: true })
        .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
        .map((fileName) => `/${fileName}`.replace(/\/\(tabs\)|(\/index)?\.tsx$/g, '').replace(/(\w+)\/\[id\]/, '$1/:$1Id'));
}

function interpolateRoute(route, parameters) {
    return route.replace(/:(\w+)/, (_match, name) => parameters[name]);
}

function seedLinkedViewer(games = undefined) {
    jest.useFakeTimers({ now: GAME_DAY_NOON });
    const phone = new TestPhone();
    const { user, deviceSecret } = phone.server.seedAccount({ role: 'viewer', displayName: 'Demo Parent' });
    const goaltender = seedSharedGoaltender(phone.server, { viewerId: user.id, games });
    return { phone, viewerId: user.id, goaltender, renderViewer: (url = '/') => renderApp(phone, { deviceSecret, url }) };
}

describe('acceptance check 6', () => {
    it('shows a viewer the game that was logged offline, once the goaltender reconnects', async () => {
        const { phone, goaltender, renderViewer } = seedLinkedViewer([]);
        const ownerPhone = new TestPhone(phone.server);
        await renderApp(ownerPhone, { deviceSecret: goaltender.deviceSecret });
        await act(async () => ownerPhone.goOffline());

        await pressButton('Log game now');
        await enterText('Opponent', 'Valley Storm');
        await pressButton('Start game');
        layOutRinks();
        await logShot('Save');
        await logShot('Goal');
        await pressButton('End game');
        await pressControl('radio', 'Win');
        await pressButton('Finish game');
        expect(screen.getByText('Offline – changes saved on this device')).toBeOnTheScreen();
        await act(async () => ownerPhone.goOnline());
        await advanceTime();
        screen.unmount();
        await renderViewer();

        expect(screen.getByText('Won Jan 16 · 1 of 2')).toBeOnTheScreen();
    });
});

describe('acceptance check 8', () => {
    it('shows no access on a revoked viewer’s next load', async () => {
        const { phone, goaltender, renderViewer } = seedLinkedViewer();
        await renderViewer();
        phone.server.changeListeners.clear();

        goaltender.revokeLink();
        await restartApp(phone);

        expect(screen.getByText('No access to Demo Goalie')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Demo Goalie/ })).toBeNull();
    });

    it.each(['/goaltender/:ownerId/games', '/goaltender/:ownerId/analytics', '/game/:gameId', '/game/:gameId/follow'])(
        'closes %s at once when the viewer is revoked',
        async (route) => {
            const { goaltender, renderViewer } = seedLinkedViewer(LIVE_GAMES);
            await renderViewer(interpolateRoute(route, goaltender));

            goaltender.revokeLink();
            await advanceTime();

            expect(screen.getByText('No access')).toBeOnTheScreen();
        }
    );
});

describe('links to edit routes', () => {
    it.each(listGoaltenderRoutes())('redirects %s to Viewer Home', async (route) => {
        const { goaltender, renderViewer } = seedLinkedViewer(LIVE_GAMES);

        const { getPathname } = await renderViewer(interpolateRoute(route, goaltender));

        expect(getPathname()).toBe('/viewer');
    });

    it('shows no access to a goaltender who is not linked', async () => {
        const { phone, renderViewer } = seedLinkedViewer();
        const unlinkedGoaltender = seedSharedGoaltender(phone.server);

        await renderViewer(`/goaltender/${unlinkedGoaltender.ownerId}/games`);

        expect(screen.getByText('No access')).toBeOnTheScreen();
    });
});

describe('a live game', () => {
    it('leads to the read-only rink', async () => {
        const { goaltender, renderViewer } = seedLinkedViewer(LIVE_GAMES);
        const { getPathname } = await renderViewer();

        await pressButton('Follow live');

        expect(getPathname()).toBe(`/game/${goaltender.gameId}/follow`);
    });

    it('emphasizes one button when two goaltenders are playing', async () => {
        const { phone, viewerId, renderViewer } = seedLinkedViewer(LIVE_GAMES);
        seedSharedGoaltender(phone.server, { viewerId, games: LIVE_GAMES });

        await renderViewer();

        expect(screen.getAllByRole('button', { name: 'Follow live' })).toHaveLength(2);
        expect(listAccentButtonLabels()).toEqual(['Follow live']);
    });

    it('gets a shot by the next poll when the open socket loses its notification', async () => {
        const { phone, goaltender, renderViewer } = seedLinkedViewer(LIVE_GAMES);
        await renderViewer();
        phone.server.changeListeners.clear();

        goaltender.recordSave();
        await advanceTime(30_000);

        expect(screen.getByLabelText('Shots: 5')).toBeOnTheScreen();
    });

    it('reads "Not finished" two hours after its last change', async () => {
        const { renderViewer } = seedLinkedViewer([buildLiveGame('2027-01-16T09:59', [])]);

        await renderViewer();

        expect(screen.getByText('Not finished · vs Harbour Hawks')).toBeOnTheScreen();
        expect(screen.queryByText('LIVE')).toBeNull();
    });
});

describe('offline reading', () => {
    it('shows the cached games after a restart', async () => {
        const { phone, renderViewer } = seedLinkedViewer();
        await renderViewer();
        await act(async () => phone.goOffline());

        await restartApp(phone);
        await pressButton(/Demo Goalie/);

        expect(screen.getByText('Jan 9 · 24 of 28')).toBeOnTheScreen();
    });

    it('shows the cached games while a corrupt cache waits to download again', async () => {
        const { phone, viewerId, goaltender, renderViewer } = seedLinkedViewer();
        await renderViewer();
        await act(async () => phone.goOffline());
        await phone.keyValueStorage.setItem(getCursorKey({ userId: viewerId, ownerId: goaltender.ownerId }), 'not JSON');

        await restartApp(phone, { url: `/goaltender/${goaltender.ownerId}/games` });

        expect(screen.getByText('Waiting to download')).toBeOnTheScreen();
        expect(screen.getByText('Jan 9 · 24 of 28')).toBeOnTheScreen();
    });
});

describe('leaving', () => {
    it('removes the goaltender without a notice of lost access', async () => {
        const { renderViewer } = seedLinkedViewer();
        await renderViewer();

        await pressButton(/Demo Goalie/);
        await pressButton('Stop following Demo Goalie');
        await pressButton('Stop following');

        expect(screen.getByText('Ask your goaltender for an invite code')).toBeOnTheScreen();
        expect(screen.queryByText(/No access/)).toBeNull();
    });

    it('says that the viewer still follows the goaltender when the request fails', async () => {
        const { phone, goaltender, renderViewer } = seedLinkedViewer();
        await renderViewer(`/goaltender/${goaltender.ownerId}/games`);
        await act(async () => phone.goOffline());

        await pressButton('Stop following Demo Goalie');
        await pressButton('Stop following');

        expect(screen.getByText('You still follow Demo Goalie')).toBeOnTheScreen();
    });
});
