import { uploadCareer } from '../../packages/mobile/dev/demo/seedClient';
import { MIXED_LENGTH_SEASONS } from '../../packages/mobile/src/screens/analytics/__tests__/mixedLengthSeasons';
import { buildCareer } from '../../packages/shared/src/__tests__/builders';
import { createAccount, expect, goOffline, openRoute, pressButton, signIn, test } from '../support';

test.beforeEach(async ({ page }) => {
    const account = await createAccount();
    await uploadCareer(account, buildCareer(MIXED_LENGTH_SEASONS));
    await signIn(page, account);
    await openRoute(page, '/analytics');
});

test.describe('acceptance check 10', () => {
    test('Compare shows the independently calculated save percentage and GAA of both seasons', async ({ page }) => {
        await page.getByRole('tab', { name: 'Compare' }).click();

        await expect(page.getByLabel('Save %: .875 versus .913, .038 better')).toBeVisible();
        await expect(page.getByLabel('GAA: 3.14 versus 2.45, 0.69 better')).toBeVisible();
    });
});

test('a tapped trend point leads to its Game Summary', async ({ page }) => {
    await page.getByText('Oct 1', { exact: true }).waitFor();
    await page.getByRole('img', { name: /^Save percentage in 3 games/ }).click({ position: { x: 60, y: 20 } });
    await pressButton(page, /^vs Valley Storm/);

    await expect(page.getByRole('heading', { name: 'vs Valley Storm' })).toBeVisible();
});

test('Analytics shows the cached games after an offline restart', async ({ page }) => {
    await page.getByRole('tab', { name: 'Trend' }).waitFor();
    await goOffline(page);
    await page.reload();

    await expect(page.getByLabel('Overall: 80 shots, 73 saves, 7 goals, save percentage .913')).toBeVisible();
});

test('the season filter recalculates while offline', async ({ page }) => {
    await page.getByRole('tab', { name: 'Trend' }).waitFor();
    await goOffline(page);
    await page.getByLabel('Season', { exact: true }).selectOption({ label: 'All seasons' });

    await expect(page.getByLabel('Overall: 120 shots, 108 saves, 12 goals, save percentage .900')).toBeVisible();
});
