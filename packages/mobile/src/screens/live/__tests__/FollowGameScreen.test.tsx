import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { buildShot, buildShots } from '../../../../../shared/src/__tests__/builders';
import { countMarkers, getTotals, renderGameScreen } from '../../../../test/gameScreens';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import { LIVE_GAME } from '../../../../test/singleGameCareer';

const renderFollowGame = (options = {}) =>
    renderGameScreen('/follow', { ...LIVE_GAME, isViewer: true, shotEvents: buildShots(3, 0), ...options });

it('shows the rink with no logging control', async () => {
    await renderFollowGame();

    expect(screen.getByRole('img', { name: 'Rink' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Rink|Undo|End game|Game menu)$/ })).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
});

it('shows a new shot and selects its period', async () => {
    const { phone, owner, gameId } = await renderFollowGame();
    const goal = buildShot({ id: randomUUID(), gameId, period: '2', outcome: 'goal' });

    await act(async () => phone.server.seedRecords(owner.user.id, { shots: [goal] }));
    await advanceTime();

    expect(getTotals()).toContain('GA: 1');
    expect(countMarkers('goal')).toBe(1);
    expect(screen.getByRole('radio', { name: 'P2, 1 shot' })).toBeChecked();
});

it('shows the age of the last update while offline', async () => {
    const { phone } = await renderFollowGame();
    expect(screen.getByText('Updated just now')).toBeOnTheScreen();

    await act(async () => phone.goOffline());
    await advanceTime(5 * 60_000);

    expect(screen.getByText('Updated 5 minutes ago')).toBeOnTheScreen();
});

it('reads "Not finished" in place of LIVE on a later day', async () => {
    await renderFollowGame({ startAt: '2027-01-15T16:30:00-08:00' });

    expect(screen.getByText('Not finished')).toBeOnTheScreen();
    expect(screen.queryByText('LIVE')).toBeNull();
});

it('leads to Game Summary once the game is final', async () => {
    const { gameId, getPathname } = await renderFollowGame({ status: 'final', result: 'tie', minutesPlayed: 45 });

    await pressButton('See summary');

    expect(getPathname()).toBe(`/game/${gameId}`);
});

it('shows no access as soon as the viewer is revoked', async () => {
    const { phone, owner, link } = await renderFollowGame();

    await act(async () => phone.server.requestAs(owner.user.id, `DELETE /shares/${link.id}`));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'No access' })).toBeOnTheScreen();
});
