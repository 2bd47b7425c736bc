import { createAccount, expect, pressButton, signIn, test } from '../support';
import { logShot } from '../support/games';

test.describe('acceptance check 1', () => {
    test('prompts a new goaltender to create their first season', async ({ page }) => {
        await signIn(page, await createAccount());

        await expect(page.getByRole('button', { name: 'Create your first season' })).toBeVisible();
    });
});

test('a new user logs a game from Sign-in to Game Summary', async ({ page }) => {
    await page.goto('/');
    await pressButton(page, 'Sign in');
    await page.getByRole('radio', { name: /^Goaltender/ }).click();
    await page.getByRole('textbox').fill('Demo Goalie');
    await pressButton(page, 'Create profile');

    await pressButton(page, 'Create your first season');
    await pressButton(page, 'New season');
    await pressButton(page, 'Save season');
    await pressButton(page, 'New game');
    await page.getByRole('textbox', { name: 'Opponent' }).fill('Valley Storm');
    await pressButton(page, 'Save game');
    await pressButton(page, 'Start game');

    for (const outcome of ['Save', 'Save', 'Goal', 'Save'] as const) {
        await logShot(page, outcome);
    }
    await pressButton(page, 'End game');
    await page.getByRole('radio', { name: 'Win' }).click();
    await pressButton(page, 'Finish game');

    await expect(page).toHaveURL(/\/game\/[\w-]+$/);
    await expect(page.getByRole('group', { name: 'Save %: .750' })).toBeVisible();
});
