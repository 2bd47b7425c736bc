import { buildShots } from '@creasebook/shared/src/__tests__/builders';
import { noop } from 'es-toolkit';

import {
    API_URL,
    captureScreen,
    createAccount,
    createAccountWithCareer,
    goOffline,
    LONG_NAME,
    openRoute,
    pickDateTime,
    pressButton,
    signIn,
    test,
} from '../support';
import { LIVE_GAME, SCHEDULED_GAME, uploadGame } from '../support/games';

const createTimestampInHours = (hourCount: number) => new Date(Date.now() + hourCount * 3_600_000).toISOString();

test('a new goaltender', async ({ page }) => {
    await signIn(page, await createAccount());
    await captureScreen(page, 'home-empty');
    await pressButton(page, 'Create your first season');
    await captureScreen(page, 'seasons-empty');
    await openRoute(page, '/game/new');
    await captureScreen(page, 'game-setup-no-season');
    await pressButton(page, 'Close');
    await pressButton(page, 'New season');
    await captureScreen(page, 'season-form');
    await pressButton(page, 'Save season');
    await captureScreen(page, 'season-empty');
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Home' }).click();
    await captureScreen(page, 'home-no-games');
});

test('a goaltender on game day', async ({ page }) => {
    const account = await createAccountWithCareer({ gameCount: 34, seasonCount: 2 });
    const seasonId = account.career.seasons.at(-1).id;
    const startAt = new Date(new Date().setHours(16, 30, 0, 0)).toISOString();
    await uploadGame(account, { ...SCHEDULED_GAME, seasonId, opponent: 'Northside Wolves', startAt });
    await page.clock.setSystemTime(new Date().setHours(12, 0, 0, 0));
    await signIn(page, account);
    await captureScreen(page, 'home-game-day');
    await pressButton(page, 'New game');
    await captureScreen(page, 'game-setup');
    await pressButton(page, 'Close');
    await pressButton(page, 'Log game now');
    await captureScreen(page, 'log-game-now');
    await pressButton(page, 'Start game');
    await captureScreen(page, 'log-game-now-early');
    await pressButton(page, 'Not yet');
    await pressButton(page, 'Close');
    await page.getByRole('tab', { name: 'Seasons' }).click();
    await captureScreen(page, 'seasons');
    await openRoute(page, `/season/${seasonId}`);
    await captureScreen(page, 'season');
    await pressButton(page, 'Edit season');
    await pressButton(page, 'Delete season');
    await captureScreen(page, 'season-delete');
});

test('unfinished games and long names, offline', async ({ page }) => {
    const account = await createAccountWithCareer({ displayName: LONG_NAME, gameCount: 12, seasonCount: 1 });
    const gameFields = { seasonId: account.career.seasons[0].id, opponent: LONG_NAME };
    await account.client.patch(`/seasons/${gameFields.seasonId}`, { name: LONG_NAME });
    await uploadGame(account, { ...gameFields, ...LIVE_GAME }, buildShots(22, 2, { period: '3' }));
    await uploadGame(account, { ...gameFields, ...LIVE_GAME, startAt: createTimestampInHours(-26) }, buildShots(9, 1));
    for (const hourCount of [-50, -74, 48, 96, 144, 192]) {
        await uploadGame(account, { ...gameFields, ...SCHEDULED_GAME, startAt: createTimestampInHours(hourCount) });
    }
    await signIn(page, account);
    await goOffline(page);
    await captureScreen(page, 'home-live');
    await page.getByText('Last three games').scrollIntoViewIfNeeded();
    await captureScreen(page, 'home-overdue');
    await page.getByRole('tab', { name: 'Seasons' }).click();
    await captureScreen(page, 'seasons-long-names');
    await openRoute(page, `/season/${gameFields.seasonId}`);
    await captureScreen(page, 'season-long-names');
    await page
        .getByRole('button', { name: /^Options/ })
        .first()
        .click();
    await captureScreen(page, 'season-game-menu');
    await pressButton(page, 'Edit details');
    await page.getByRole('textbox', { name: 'Opponent' }).fill('');
    await pickDateTime(page, 'Date', '2001-02-03');
    await page.getByLabel('Periods', { exact: true }).selectOption('2');
    await page.getByRole('textbox', { name: 'Period length (min)' }).fill('45');
    await pressButton(page, 'Save game');
    await captureScreen(page, 'game-setup-errors');
});

test('the first download', async ({ page }) => {
    const account = await createAccountWithCareer({ gameCount: 3 });
    await page.route(`${API_URL}/sync`, (route) => route.abort());
    await signIn(page, account);
    await captureScreen(page, 'home-load-failed');
    await page.getByRole('tab', { name: 'Seasons' }).click();
    await captureScreen(page, 'seasons-load-failed');
    // The request never completes. Each reload restarts its timeout.
    await page.route(`${API_URL}/sync`, noop);
    for (const tabName of ['Home', 'Seasons']) {
        await page.reload();
        await page.getByRole('tab', { name: tabName }).click();
        await captureScreen(page, `${tabName.toLowerCase()}-loading`);
    }
});
