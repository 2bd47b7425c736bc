import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { linkViewer } from '../../packages/mobile/dev/demo/seedClient';
import type { NotificationPermission } from '../../packages/mobile/src/services/push/types';
import { appForegrounded } from '../../packages/mobile/src/state/lifecycle';
import {
    captureScreen,
    createAccount,
    createAccountWithCareer,
    expect,
    goOffline,
    LONG_NAME,
    openRoute,
    OUTPUT_DIRECTORY,
    pressButton,
    signIn,
    test,
} from '../support';
import { createAccountWithGame, endGameAsWin } from '../tests/badgesSupport';

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

async function setPermission(page: Page, permission: NotificationPermission) {
    await page.evaluate(
        (input) => {
            window.creasebook.services.push.permission = input.permission;
            window.creasebook.store.dispatch(input.action);
        },
        { permission, action: appForegrounded() }
    );
}

test('Achievements', async ({ page }) => {
    await signIn(page, await createAccountWithCareer({ gameCount: 34 }));
    await captureScreen(page, 'next-badge', page.getByRole('button', { name: 'Next badge' }));

    await openRoute(page, '/achievements');
    await captureScreen(page, 'achievements');
    await captureScreen(page, 'achievements-end', page.getByRole('button', { name: /^Shutout, / }));

    await pressButton(page, /^50 games played/);
    await captureScreen(page, 'badge-locked');
});

test('Achievements with no games, offline', async ({ page }) => {
    await signIn(page, await createAccount());
    await openRoute(page, '/achievements');
    await goOffline(page);
    await captureScreen(page, 'achievements-empty');
});

test('Achievements of a long career, for a viewer', async ({ page }) => {
    const owner = await createAccountWithCareer({ gameCount: 140, displayName: LONG_NAME });
    const viewer = await createAccount({ displayName: 'Demo Parent', role: 'viewer' });
    await linkViewer(owner, viewer, 'parent');
    await signIn(page, viewer);
    await openRoute(page, `/goaltender/${owner.user.id}/achievements`);
    await page.getByRole('button', { name: '100 games played, earned' }).waitFor();
    await captureScreen(page, 'achievements-viewer');

    await pressButton(page, /^First career shutout, /);
    await captureScreen(page, 'badge-card-long-name');
});

test('Analytics, Achievements and a badge during the first download', async ({ page }) => {
    const { deviceSecret } = await createAccountWithGame('final');
    // The handler never answers, so the download stays in progress.
    await page.route('**/sync', noop);
    await page.goto('/');
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await page.evaluate((secret) => void window.creasebook.signIn(secret), deviceSecret);

    await page.getByRole('tab', { name: 'Analytics' }).click();
    await captureScreen(page, 'analytics-downloading');
    await page.getByRole('tab', { name: 'Achievements' }).click();
    await captureScreen(page, 'achievements-downloading');

    await goOffline(page);
    await pressButton(page, /^10-save streak/);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen(page, 'badge-download-failed');
});

test('An unavailable badge', async ({ page }) => {
    const [owner, viewer] = [await createAccount(), await createAccount({ displayName: 'Demo Parent', role: 'viewer' })];
    await linkViewer(owner, viewer, 'parent');
    await signIn(page, viewer);

    await openRoute(page, `/badge/${owner.user.id}/hat_trick`);
    await page.getByText('This badge isn’t here').waitFor();
    await captureScreen(page, 'badge-not-found');

    await openRoute(page, `/badge/${randomUUID()}/shutout`);
    await page.getByText('No access', { exact: true }).waitFor();
    await captureScreen(page, 'badge-no-access');
});

test('Badge card', async ({ page, consoleProblems }) => {
    const account = await createAccountWithGame('final');
    await signIn(page, account);
    await openRoute(page, `/game/${account.gameId}`);
    await captureScreen(page, 'game-badges');

    await pressButton(page, 'Share Shutout');
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
    await download.saveAs(path.join(SCREENSHOT_DIRECTORY, 'badge-card-image.png'));
    await captureScreen(page, 'badge-card');

    await page.evaluate(() => {
        window.creasebook.services.share.shareViewImage = () => Promise.reject(new Error('No space left on device'));
    });
    await pressButton(page, 'Share');
    await captureScreen(page, 'badge-card-failure');
    expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('No space left on device')]);
});

test('Celebration', async ({ page }) => {
    const account = await createAccountWithGame('live');
    await page.clock.install();
    await signIn(page, account);
    await openRoute(page, `/game/${account.gameId}/live`);
    await endGameAsWin(page);
    await page.getByTestId('badge-celebration').waitFor();

    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 900);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'badge-celebration.png') });
});

test('Notification settings and permission', async ({ page }) => {
    await signIn(page, await createAccount());
    await openRoute(page, '/settings');
    const reminderRow = page.getByText('Game reminder', { exact: true });
    await setPermission(page, 'denied');
    await captureScreen(page, 'notifications-denied', reminderRow);

    await setPermission(page, 'undetermined');
    await page.getByLabel('Reminder lead time', { exact: true }).selectOption({ label: '24 hours' });
    await captureScreen(page, 'notifications-prompt');

    await pressButton(page, 'Not now');
    await captureScreen(page, 'notifications-postponed', reminderRow);
});
