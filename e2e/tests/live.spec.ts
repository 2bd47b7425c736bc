import { expect, goOffline, pressButton, test } from '../support';
import { getFigure, getRink, logShot, openLiveGame, tapRink } from '../support/games';

const LONG_PRESS_DURATION_MS = 1_500;

test.describe('acceptance check 2', () => {
    test('three saves and a goal read 4 shots, 3 saves, 1 GA and .750, and reach the server', async ({ page }) => {
        const { fetchGame } = await openLiveGame(page);

        for (const outcome of ['Save', 'Save', 'Save', 'Goal'] as const) {
            await logShot(page, outcome);
        }

        for (const name of ['Shots: 4', 'Saves: 3', 'GA: 1', 'Save %: .750']) {
            await expect(getFigure(page, name)).toBeVisible();
        }
        await expect.poll(fetchGame).toMatchObject({ shots: 4, saves: 3, goalsAgainst: 1 });
    });
});

test.describe('acceptance check 3', () => {
    test('Undo leaves one shot and one marker', async ({ page }) => {
        await openLiveGame(page);
        await logShot(page, 'Save', 0.3, 0.8);
        await logShot(page, 'Save', 0.7, 0.8);
        await expect(page.getByTestId('save-marker')).toHaveCount(2);

        await pressButton(page, 'Undo');

        await expect(getFigure(page, 'Shots: 1')).toBeVisible();
        await expect(page.getByTestId('save-marker')).toHaveCount(1);
    });
});

test.describe('acceptance check 12', () => {
    test('the summary of a game with no shots shows a dash', async ({ page }) => {
        const { fetchGame } = await openLiveGame(page);

        await pressButton(page, 'End game');
        await page.getByRole('radio', { name: 'Tie' }).click();
        await pressButton(page, 'Finish game');

        await expect(page.getByRole('heading', { name: 'No shots logged' })).toBeVisible();
        await expect(getFigure(page, 'Save %: —')).toBeVisible();
        await expect.poll(fetchGame).toMatchObject({ status: 'final', result: 'tie', minutesPlayed: 45 });
    });
});

test('a long press on a marker opens only the edit sheet', async ({ page }) => {
    await openLiveGame(page);
    await logShot(page, 'Save', 0.3, 0.7);

    await tapRink(page, 0.3, 0.7, LONG_PRESS_DURATION_MS);

    await expect(page.getByRole('dialog', { name: 'Edit shot 1' })).toBeVisible();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
});

test('the sheet leaves a location behind the net visible on a small phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openLiveGame(page);

    await tapRink(page, 0.5, 0.99);

    await expect(async () => {
        const rink = (await getRink(page).boundingBox())!;
        const sheet = (await page.getByRole('dialog').boundingBox())!;
        expect(rink.y + rink.height).toBeLessThan(sheet.y);
    }).toPass();
});

test('the offline banner does not move the rink', async ({ page }) => {
    await openLiveGame(page);
    const initialBounds = await getRink(page).boundingBox();

    await goOffline(page);

    await expect(page.getByText('Offline – changes saved on this device').last()).toBeVisible();
    expect(await getRink(page).boundingBox()).toEqual(initialBounds);
});

test('the net prompt does not cover the zoomed rink on a small phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openLiveGame(page);
    await pressButton(page, 'My end');

    await logShot(page, 'Goal');

    await expect(async () => {
        const rink = (await getRink(page).boundingBox())!;
        const zone = (await page.getByRole('checkbox', { name: 'Five-hole' }).boundingBox())!;
        expect(zone.y + zone.height).toBeLessThan(rink.y);
    }).toPass();
});

test('a tablet shows the shot list and the sheet beside the rink', async ({ page }) => {
    await page.setViewportSize({ width: 1112, height: 834 });
    await openLiveGame(page);
    await logShot(page, 'Save');

    await tapRink(page);

    const rink = (await getRink(page).boundingBox())!;
    for (const element of [page.getByRole('dialog'), page.getByRole('button', { name: /^Shot 1,/ })]) {
        expect((await element.boundingBox())!.x).toBeGreaterThan(rink.x + rink.width);
    }
});

test('the Quick saves bar neither moves nor covers the rink', async ({ page }) => {
    await openLiveGame(page);
    const defaultBounds = await getRink(page).boundingBox();
    await page.getByRole('switch', { name: 'Quick saves' }).click();
    await expect.poll(() => getRink(page).boundingBox()).not.toEqual(defaultBounds);
    const initialBounds = (await getRink(page).boundingBox())!;

    await tapRink(page);
    await pressButton(page, 'It was a goal');

    const zoneBounds = (await page.getByRole('checkbox', { name: 'Glove high' }).boundingBox())!;
    expect(await getRink(page).boundingBox()).toEqual(initialBounds);
    expect(zoneBounds.y).toBeGreaterThan(initialBounds.y + initialBounds.height);
});
