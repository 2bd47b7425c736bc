import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
    addRecoveryEmail,
    createEmailAddress,
    createGoaltender,
    getVisibleText,
    openRecovery,
    readEmailCode,
    restoreProfile,
    submitEmail,
    submitRecoveryCode,
} from './accountSteps';
import { endGameAsWin } from './badgesSupport';
import {
    API_URL,
    createAccount,
    createAccountWithCareer,
    expect,
    goOffline,
    goOnline,
    openRoute,
    pressButton,
    signIn,
    test,
} from '../support';
import { logShot } from '../support/games';

/** Starts and ends on Home. The goaltender must have a season. */
async function logShutout(page: Page, opponent: string, saveCount: number) {
    await pressButton(page, 'Log game now');
    await page.getByRole('textbox', { name: 'Opponent' }).fill(opponent);
    await pressButton(page, 'Start game');
    for (let saveIndex = 0; saveIndex < saveCount; saveIndex++) {
        await logShot(page, 'Save');
    }
    await endGameAsWin(page);
    await page.waitForURL(/\/game\/[\w-]+$/);
    await pressButton(page, 'Back');
}

async function createSeason(page: Page) {
    await pressButton(page, 'Create your first season');
    await pressButton(page, 'New season');
    await pressButton(page, 'Save season');
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Home' }).click();
}

const getGameRow = (page: Page, text: RegExp) => page.getByRole('button').filter({ hasText: text });

test('two phones agree after one restores the account and both log a game', async ({ page, openPhone }) => {
    const email = createEmailAddress();
    await page.goto('/');
    await pressButton(page, 'Sign in');
    await createGoaltender(page, 'Demo Goalie');
    await createSeason(page);
    await logShutout(page, 'Harbour Hawks', 2);
    await addRecoveryEmail(page, email);

    const secondPhone = await openPhone();
    await restoreProfile(secondPhone, email);
    await logShutout(secondPhone, 'Valley Storm', 3);

    for (const phone of [page, secondPhone]) {
        await expect(getGameRow(phone, /Harbour Hawks.*2 of 2/)).toBeVisible();
        await expect(getGameRow(phone, /Valley Storm.*3 of 3/)).toBeVisible();
    }
});

test('two siblings share one phone and one email address, and switch offline', async ({ page, openPhone }) => {
    const email = createEmailAddress();
    await page.goto('/');
    await pressButton(page, 'Sign in');
    await createGoaltender(page, 'Demo Goalie');
    await addRecoveryEmail(page, email);
    await pressButton(page, 'Have an invite code, or games on another phone?');
    await createGoaltender(page, 'Demo Sibling');
    await addRecoveryEmail(page, email);

    await goOffline(page);
    await createSeason(page);
    await logShutout(page, 'Valley Storm', 1);
    await pressButton(page, 'Switch profile');
    await expect(page.getByRole('button', { name: /^Demo Sibling, Goaltender, 3 changes to sync/ })).toBeVisible();
    await pressButton(page, 'Demo Goalie, Goaltender');
    await expect(page.getByRole('button', { name: 'Create your first season' })).toBeVisible();
    await goOnline(page);

    const secondPhone = await openPhone();
    await openRecovery(secondPhone);
    await submitEmail(secondPhone, email);
    await submitRecoveryCode(secondPhone, email);
    await pressButton(secondPhone, 'Demo Sibling, Goaltender');
    await pressButton(secondPhone, 'Continue');
    await expect(getGameRow(secondPhone, /Valley Storm.*1 of 1/)).toBeVisible();
});

test('recovery succeeds when it is retried after a lost response', async ({ page, openPhone }) => {
    const email = createEmailAddress();
    const firstPhone = await openPhone();
    await signIn(firstPhone, await createAccount());
    await addRecoveryEmail(firstPhone, email);
    const loseResponse = (route) => route.fetch().then(() => route.abort());
    await page.route(`${API_URL}/auth/recovery/verify`, loseResponse, { times: 1 });
    await openRecovery(page);
    await submitEmail(page, email);
    await submitRecoveryCode(page, email);
    await expect(page.getByRole('alert')).toContainText('needs a connection');

    // A press that follows the first too closely counts as a double tap.
    await expect(async () => {
        await pressButton(page, 'Restore profile');
        expect(await page.getByRole('alert').count()).toBe(0);
    }).toPass();

    await expect(page.getByText('Welcome back, Demo Goalie')).toBeVisible();
});

test('after replacing the email and signing out, the new address restores the games', async ({ page }) => {
    const [oldEmail, newEmail] = [createEmailAddress(), createEmailAddress()];
    await signIn(page, await createAccountWithCareer({ gameCount: 120, seasonCount: 3 }));
    await addRecoveryEmail(page, oldEmail);
    await pressButton(page, 'Settings');
    await pressButton(page, /^Recovery email/);
    await submitEmail(page, newEmail);
    for (const email of [oldEmail, newEmail]) {
        await page.getByLabel(`Code sent to ${email}`).fill(await readEmailCode(email));
    }
    await pressButton(page, 'Save email');
    await pressButton(page, 'Sign out');
    await pressButton(page, 'Sign out now');

    await pressButton(page, 'Sign in');
    await submitEmail(page, newEmail);
    await submitRecoveryCode(page, newEmail);

    await expect(page.getByText('3 seasons and 120 games are now on this phone.')).toBeVisible();
});

test('a removed phone returns to Sign-in', async ({ page, openPhone }) => {
    const email = createEmailAddress();
    const secondPhone = await openPhone();
    await signIn(page, await createAccount());
    await addRecoveryEmail(page, email);
    await restoreProfile(secondPhone, email);

    await openRoute(page, '/settings/devices');
    await pressButton(page, /^Remove/);
    await pressButton(page, 'Remove phone');

    await expect(secondPhone.getByText('This phone lost access to a profile')).toBeVisible();
});

test('the export is shared as a zip of three CSV files', async ({ page }) => {
    await signIn(page, await createAccountWithCareer({ gameCount: 5 }));
    await openRoute(page, '/settings/export');

    const download = page.waitForEvent('download');
    await pressButton(page, 'Export and share');

    const archive = await readFile(await (await download).path(), 'latin1');
    expect(archive.slice(0, 2)).toBe('PK');
    expect(new Set(archive.match(/(seasons|games|shots)\.csv/g))).toEqual(new Set(['seasons.csv', 'games.csv', 'shots.csv']));
});

test('deleting the account leaves nothing of it on the phone', async ({ page, request }) => {
    const { user, deviceSecret } = await createAccountWithCareer({ gameCount: 5 });
    const readStorageText = () =>
        page.evaluate(async () => {
            const { keyValueStorage } = window.creasebook.services;
            return JSON.stringify([localStorage, await keyValueStorage.multiGet(await keyValueStorage.getAllKeys())]);
        });
    await signIn(page, { deviceSecret });
    await expect.poll(readStorageText).toContain(user.id);
    await openRoute(page, '/settings/delete');
    await page.getByRole('textbox').fill('Demo Goalie');

    await pressButton(page, 'Delete for good');

    await expect(getVisibleText(page, 'Account deleted')).toBeVisible();
    await expect.poll(readStorageText).not.toContain(user.id);
    expect((await request.post(`${API_URL}/auth/session`, { data: { deviceSecret } })).status()).toBe(401);
});
