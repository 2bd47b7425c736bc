import type { Locator } from '@playwright/test';

import { expect, pressButton, test } from '../support';
import { getFigure, getRink, logShot, openLiveGame, tapRink } from '../support/games';

const TAP_INTERVAL_MS = 250;

/** Taps one screen position twice, in the right half of `control`. The page's clock is paused, so the interval is exact. */
async function doubleTapControl(control: Locator) {
    const page = control.page();
    const { x, y, width, height } = (await control.boundingBox())!;
    const tapPosition = () => page.mouse.click(x + width * 0.7, y + height / 2);

    await page.clock.pauseAt(Date.now() + 20_000);
    await tapPosition();
    await page.clock.runFor(TAP_INTERVAL_MS);
    await tapPosition();
    await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openLiveGame(page);
});

test('a double tap on Save does not press Undo', async ({ page }) => {
    await tapRink(page);

    await doubleTapControl(page.getByRole('button', { name: 'Save', exact: true }));

    await expect(getFigure(page, 'Shots: 1')).toBeVisible();
});

test('a double tap on "Save totals" does not press Undo', async ({ page }) => {
    await pressButton(page, 'Game menu');
    await pressButton(page, 'From scoresheet');
    await page.getByLabel('P1 shots').fill('5');

    await doubleTapControl(page.getByRole('button', { name: 'Save totals' }));

    await expect(page.getByRole('radio', { name: 'P1, 5 shots' })).toBeVisible();
});

test('a double tap on "Add a shot" does not submit the sheet', async ({ page }) => {
    await pressButton(page, 'Shots');

    await doubleTapControl(page.getByRole('button', { name: 'Add a shot' }));

    await expect(page.getByRole('dialog', { name: 'New shot' })).toBeVisible();
});

test('a double tap on a net zone does not select a shot type', async ({ page }) => {
    await page.getByRole('switch', { name: 'Quick saves' }).click();
    await getRink(page).click();
    await pressButton(page, 'It was a goal');

    await doubleTapControl(page.getByRole('checkbox', { name: 'Blocker low' }));

    await expect(page.getByRole('checkbox', { name: 'Wrist' })).not.toBeChecked();
});

test('a double tap on the rink keeps its location while the rink slides up', async ({ page }) => {
    await logShot(page, 'Save', 0.5, 0.7);
    const markers = page.getByTestId('save-marker');

    await doubleTapControl(markers);
    await pressButton(page, 'Save');

    expect(Number(await markers.nth(1).getAttribute('cy'))).toBeCloseTo(140, -1);
});
