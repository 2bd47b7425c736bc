import type { Page } from '@playwright/test';

import {
    captureScreen,
    createAccount,
    createAccountWithCareer,
    goOffline,
    goOnline,
    LONG_NAME,
    openRoute,
    pressButton,
    signIn,
    test,
} from '../support';
import { LIVE_GAME, logShot, uploadGame } from '../support/games';

async function openLiveGameOffline(page: Page) {
    const account = await createAccount();
    const game = await uploadGame(account, { ...LIVE_GAME, opponent: LONG_NAME });
    await signIn(page, account);
    await goOffline(page);
    await pressButton(page, 'Resume game');
    return { account, game };
}

test('offline, then with full storage', async ({ page }) => {
    await openLiveGameOffline(page);
    await logShot(page, 'Save');
    await captureScreen(page, 'sync-offline');
    await page.evaluate(() => {
        window.creasebook.services.crashReporter.recordError = () => {};
        window.creasebook.services.keyValueStorage.setItem = () => Promise.reject(new Error('Storage is full'));
    });
    await logShot(page, 'Save', 0.3, 0.8);
    await captureScreen(page, 'sync-storage-full');
});

test('a game deleted on another phone', async ({ page }) => {
    const { account, game } = await openLiveGameOffline(page);
    await logShot(page, 'Save');
    await pressButton(page, 'Back');
    await account.client.delete(`/games/${game.id}`);
    await goOnline(page);
    await page.getByText('A change didn’t sync').waitFor();
    await captureScreen(page, 'sync-home-notice');
    await pressButton(page, 'Review');
    await captureScreen(page, 'sync-problem-deleted');
    await pressButton(page, 'Discard');
    await captureScreen(page, 'sync-problem-discard');
    await pressButton(page, 'Discard game');
    await captureScreen(page, 'sync-problems-empty');
});

test('a refused deletion', async ({ page }) => {
    const { account, game } = await openLiveGameOffline(page);
    await openRoute(page, `/season/${game.seasonId}/edit`);
    await pressButton(page, 'Delete season');
    await pressButton(page, 'Delete');
    await account.client.post('/shots', { gameId: game.id, period: '1', x: 0.5, y: 0.8, outcome: 'save' });
    await goOnline(page);
    await openRoute(page, '/sync-problems');
    await page.getByText('This game wasn’t deleted', { exact: true }).waitFor();
    await captureScreen(page, 'sync-problem-restored');
});

test('an invalid shot', async ({ page }) => {
    await openLiveGameOffline(page);
    await logShot(page, 'Save');
    await pressButton(page, 'Back');
    await page.route('**/sync', (route) =>
        route.fallback({
            postData: route
                .request()
                .postData()
                ?.replace(/"x":[\d.]+/, '"x":2'),
        })
    );
    await goOnline(page);
    await pressButton(page, 'Review');
    await captureScreen(page, 'sync-problem-invalid');
});

test('the first download', async ({ page }) => {
    const { deviceSecret } = await createAccountWithCareer({ gameCount: 110 });
    await page.route('**/sync', async (route) => {
        if (route.request().postDataJSON().cursor === 0) {
            await route.continue();
        }
    });
    await page.goto('/');
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await page.evaluate((secret) => void window.creasebook.signIn(secret), deviceSecret);
    await page.getByText('games so far').waitFor();
    await captureScreen(page, 'sync-downloading');
    await goOffline(page);
    await page.getByText('Waiting to download').waitFor();
    await captureScreen(page, 'sync-download-failed');
});
