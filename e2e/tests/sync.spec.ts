import type { GameWithShots } from '@creasebook/shared';

import { type Account, createAccount, expect, goOffline, goOnline, pressButton, signIn, test } from '../support';
import { LIVE_GAME, logShot, uploadGame } from '../support/games';

const OFFLINE_MESSAGE = 'Offline – changes saved on this device';

async function listServerGames(account: Account): Promise<GameWithShots[]> {
    return (await account.client.get('/changes')).data.games;
}

test.describe('acceptance check 6', () => {
    test('a season and a game logged offline reach the server after a restart', async ({ page }) => {
        const account = await createAccount();
        const banner = page.getByText(OFFLINE_MESSAGE).filter({ visible: true });
        await signIn(page, account);
        await goOffline(page);

        await pressButton(page, 'Create your first season');
        await pressButton(page, 'New season');
        await pressButton(page, 'Save season');
        await pressButton(page, 'Back');
        await page.getByRole('tab', { name: 'Home' }).click();
        await pressButton(page, 'Log game now');
        await page.getByLabel('Opponent').fill('Northside Wolves');
        await pressButton(page, 'Start game');
        for (const outcomeLabel of ['Goal', 'Save', 'Save', 'Save'] as const) {
            await logShot(page, outcomeLabel);
        }
        await pressButton(page, 'End game');
        await page.getByRole('radio', { name: 'Win' }).click();
        await pressButton(page, 'Finish game');
        await page.getByRole('button', { name: 'Edit game' }).waitFor();

        await page.goto('/');
        await expect(banner).toBeVisible();
        await expect(page.getByRole('button', { name: '6 to sync' })).toBeVisible();
        expect(await listServerGames(account)).toEqual([]);
        await goOnline(page);

        await expect(page.getByRole('button', { name: 'Synced', exact: true })).toBeVisible();
        await expect(banner).toBeHidden();
        expect(await listServerGames(account)).toMatchObject([
            { opponent: 'Northside Wolves', status: 'final', result: 'win', minutesPlayed: 45, saves: 3, goalsAgainst: 1 },
        ]);
    });
});

test('a shot is stored once when the connection drops after the server has committed it', async ({ page }) => {
    const account = await createAccount();
    await uploadGame(account, LIVE_GAME);
    await signIn(page, account);
    await pressButton(page, 'Resume game');
    await page.route('**/sync', async (route) => {
        await route.fetch();
        await route.abort('connectionreset');
    });
    await logShot(page, 'Save');
    await expect.poll(() => listServerGames(account)).toMatchObject([{ shots: 1 }]);
    await expect(page.getByRole('button', { name: '1 to sync' })).toBeVisible();

    await page.unrouteAll({ behavior: 'wait' });

    await expect(page.getByRole('button', { name: 'Synced', exact: true })).toBeVisible();
    expect(await listServerGames(account)).toMatchObject([{ shots: 1 }]);
});

test('a game that another phone deleted during offline logging can be kept', async ({ page }) => {
    const account = await createAccount();
    const game = await uploadGame(account, LIVE_GAME);
    await signIn(page, account);
    await goOffline(page);
    await pressButton(page, 'Resume game');
    await logShot(page, 'Save');
    await pressButton(page, 'Back');
    await account.client.delete(`/games/${game.id}`);
    await goOnline(page);

    await pressButton(page, 'Review');
    await pressButton(page, 'Keep game');

    await expect.poll(() => listServerGames(account)).toMatchObject([{ opponent: game.opponent, shots: 1 }]);
});
