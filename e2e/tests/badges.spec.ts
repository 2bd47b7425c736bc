import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import moment from 'moment';

import { createAccountWithGame, endGameAsWin } from './badgesSupport';
import { linkViewer } from '../../packages/mobile/dev/demo/seedClient';
import {
    type Account,
    createAccount,
    expect,
    goOffline,
    goOnline,
    openRoute,
    pickDateTime,
    pressButton,
    signIn,
    test,
} from '../support';

const ALERT_TITLE = 'Demo Goalie earned 3 badges!';

function listDeliveredTitles(page: Page) {
    return page.evaluate(() => window.creasebook.services.push.deliveredNotifications.map(({ title }) => title));
}

async function listServerBadgeKeys(account: Account) {
    const { data } = await account.client.get<{ results: { badgeKey: string }[] }>('/achievements');
    return data.results.map(({ badgeKey }) => badgeKey);
}

test.describe('acceptance check 4', () => {
    test('a full 20-save win earns the Shutout badge and an alert', async ({ page }) => {
        const account = await createAccountWithGame('live');
        await signIn(page, account);
        await openRoute(page, `/game/${account.gameId}/live`);

        await endGameAsWin(page);

        await expect(page.getByRole('button', { name: 'Share Shutout' })).toBeVisible();
        await expect.poll(() => listServerBadgeKeys(account)).toContain('shutout');
        await expect.poll(() => listDeliveredTitles(page)).toEqual([ALERT_TITLE]);
    });

    test('the badge and the alert arrive offline, and the upload adds no second alert', async ({ page }) => {
        const account = await createAccountWithGame('live');
        await signIn(page, account);
        await goOffline(page);
        await openRoute(page, `/game/${account.gameId}/live`);

        await endGameAsWin(page);
        await expect(page.getByRole('button', { name: 'Share Shutout' })).toBeVisible();
        await expect.poll(() => listDeliveredTitles(page)).toEqual([ALERT_TITLE]);

        await goOnline(page);
        await page.waitForFunction(
            (userId) =>
                window.creasebook.store.getState().notifications.historyByUserId[userId].badgeKeysAwaitingServerAlert.length === 0,
            account.user.id
        );
        const methods = await page.evaluate(() => window.creasebook.services.push.calls.map(({ method }) => method));
        expect(methods.filter((method) => method === 'presentNotification')).toHaveLength(1);
    });
});

test('acceptance check 5: changing minutes played to 30 of 45 removes the Shutout badge', async ({ page }) => {
    const account = await createAccountWithGame('final');
    await signIn(page, account);
    await openRoute(page, `/game/${account.gameId}`);
    await expect(page.getByRole('button', { name: 'Share Shutout' })).toBeVisible();

    await pressButton(page, 'Edit game');
    await pressButton(page, /Result and minutes/);
    await page.getByRole('textbox', { name: 'Minutes played' }).fill('30');
    await pressButton(page, 'Save changes');

    await expect(page.getByRole('button', { name: 'Share 10-save streak' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Share Shutout' })).toBeHidden();
    await expect.poll(() => listServerBadgeKeys(account)).toEqual(['save_streak_10']);
});

test('acceptance check 11: a game 3 hours ahead gets a game-day reminder', async ({ page }) => {
    const startTime = moment().add(3, 'hours');
    await signIn(page, await createAccountWithGame('final'));
    await pressButton(page, 'New game');
    await page.getByRole('textbox', { name: 'Opponent' }).fill('Northside Wolves');
    await pickDateTime(page, 'Date', startTime.format('YYYY-MM-DD'));
    await pickDateTime(page, 'Time', startTime.format('HH:mm'));

    await pressButton(page, 'Save game');

    await expect(page.getByRole('status').getByText(`${startTime.format('h:mm A')} vs Northside Wolves`)).toBeVisible();
});

test("a viewer who opted in gets the alert, and tapping it opens the goaltender's badge", async ({ page }) => {
    const owner = await createAccountWithGame('live');
    const viewer = await createAccount({ displayName: 'Demo Parent', role: 'viewer' });
    await linkViewer(owner, viewer, 'parent');
    await viewer.client.put('/me', { achievementAlerts: true });
    await Promise.all([page.waitForResponse('**/alerts'), page.waitForResponse('**/changes?*'), signIn(page, viewer)]);

    await owner.client.patch(`/games/${owner.gameId}`, { status: 'final', result: 'win', minutesPlayed: 45 });
    await page.getByRole('status').getByText(ALERT_TITLE).click();

    await expect(page.getByRole('img', { name: 'Badge card: Shutout. Demo Goalie. 20 saves on 20 shots' })).toBeVisible();
});

test('the shared badge card is a PNG of 1080 by 1350 pixels', async ({ page }) => {
    await signIn(page, await createAccountWithGame('final'));
    await page.getByRole('tab', { name: 'Achievements' }).click();
    await pressButton(page, 'Share Shutout');

    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);

    const image = await readFile(await download.path());
    expect([image.toString('ascii', 1, 4), image.readUInt32BE(16), image.readUInt32BE(20)]).toEqual(['PNG', 1080, 1350]);
});
