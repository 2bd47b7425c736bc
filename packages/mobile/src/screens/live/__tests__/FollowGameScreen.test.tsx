import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildShot, buildShots } from '../../../../../shared/src/__tests__/builders';
import { countMarkers, getTotals, renderGameScreen } from '../../../../test/gameScreens';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import { LIVE_GAME } from '../../../../test/singleGameCareer';

const STALE_GAME = { startAt: '2027-01-15T16:30:00-08:00' };
const FINAL_GAME = { status: 'final', result: 'tie', minutesPlayed: 45 };

const renderFollowGame = (options = {}) =>
    renderGameScreen('/follow', { ...LIVE_GAME, isViewer: true, shotEvents: buildShots(3, 0), ...options });

it('shows the rink with no logging control', async () => {
    await renderFollowGame();

    expect(screen.getByRole('img', { name: 'Rink' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Rink|Undo|End game|Game menu)$/ })).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
});

it('shows a new shot', async () => {
    const { recordShotOnServer } = await renderFollowGame();

    await recordShotOnServer({ outcome: 'goal' });

    expect(getTotals()).toContain('GA: 1');
    expect(countMarkers('goal')).toBe(1);
});

it.each(['1', '3'] as const)('selects the period of a new shot in period %s', async (period) => {
    const { recordShotOnServer } = await renderFollowGame({ shotEvents: [buildShot({ period: '2' })] });

    await recordShotOnServer({ period });

    expect(screen.getByRole('radio', { name: `P${period}, 1 shot` })).toBeChecked();
});

it.each([
    ['live', true, LIVE_GAME],
    ['stale', false, STALE_GAME],
    ['final', false, FINAL_GAME],
])('for a %s game, the wake lock has isAcquired=%s', async (_description, expected, gameFields) => {
    const { phone } = await renderFollowGame(gameFields);

    expect(phone.wakeLock.isAcquired).toBe(expected);
});

it('shows the age of the last update while offline', async () => {
    const { phone } = await renderFollowGame();
    expect(screen.getByText('Updated just now')).toBeOnTheScreen();

    await act(async () => phone.goOffline());
    await advanceTime(5 * 60_000);

    expect(screen.getByText('Updated 5 minutes ago')).toBeOnTheScreen();
});

it('reads "Not finished" instead of LIVE on a later day', async () => {
    await renderFollowGame(STALE_GAME);

    expect(screen.getByText('Not finished')).toBeOnTheScreen();
    expect(screen.queryByText('LIVE')).toBeNull();
});

it('leads to Game Summary once the game is final', async () => {
    const { gameId, getPathname } = await renderFollowGame(FINAL_GAME);

    await pressButton('See summary');

    expect(getPathname()).toBe(`/game/${gameId}`);
});

it('shows no access as soon as the viewer is revoked', async () => {
    const { phone, owner, link } = await renderFollowGame();

    await act(async () => phone.server.requestAs(owner.user.id, `DELETE /shares/${link.id}`));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'No access' })).toBeOnTheScreen();
});

it('shows no access after a revocation when the screen opened before its game was downloaded', async () => {
    const { phone, owner, link, getGame } = await renderFollowGame();
    const newGame = { ...getGame(), id: randomUUID(), shotEvents: [] };
    await act(async () => router.push(`/game/${newGame.id}/follow`));
    await act(async () => phone.server.seedRecords(owner.user.id, { games: [newGame] }));
    await advanceTime();

    await act(async () => phone.server.requestAs(owner.user.id, `DELETE /shares/${link.id}`));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'No access' })).toBeOnTheScreen();
});
