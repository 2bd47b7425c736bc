import { captureScreen, createAccount, expect, openRoute, signIn, test } from '../support';

test('an unknown route', async ({ page }) => {
    await signIn(page, await createAccount());
    await openRoute(page, '/unknown');
    await expect(page.getByText('This page isn’t here')).toBeVisible();
    await captureScreen(page, 'errors-unknown-route');
});

test('a storage failure at start-up', async ({ page, consoleProblems }) => {
    await page.addInitScript(() => {
        indexedDB.open = () => {
            throw new Error('Storage is unavailable');
        };
    });
    await page.goto('/');
    await expect(page.getByText('Couldn’t open your games')).toBeVisible();
    await captureScreen(page, 'errors-startup');
    expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('Storage is unavailable')]);
});

test('an uncaught error', async ({ page, consoleProblems }) => {
    await signIn(page, await createAccount());
    await page.evaluate(() => {
        window.creasebook.services.DateTimeDialog = () => {
            throw new Error('Rendering failed');
        };
    });
    await openRoute(page, '/season/new');
    await page.getByRole('button', { name: /^Start/ }).click();
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen(page, 'errors-uncaught');
    expect(consoleProblems.splice(0)).toContainEqual(expect.stringContaining('Rendering failed'));
});
