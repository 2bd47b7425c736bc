import type { Page } from '@playwright/test';

import { linkViewer } from '../../packages/mobile/dev/demo/seedClient';
import { createAccount, createAccountWithCareer, expect, goOffline, goOnline, pressButton, signIn, test } from '../support';
import { logShot } from '../support/games';
import { backdateShareLink, createViewer } from '../support/shareLinks';

const getCodeCells = (page: Page) => page.getByRole('textbox', { name: 'Invite code character' });

function getCellValues(page: Page) {
    return getCodeCells(page).evaluateAll((cells) => cells.map((cell) => cell.value));
}

async function typeCode(page: Page, code: string) {
    await getCodeCells(page).first().click();
    await page.keyboard.type(code);
}

async function signInLinkedUsers(ownerPage: Page, viewerPage: Page) {
    const [owner, viewer] = await Promise.all([createAccountWithCareer({ gameCount: 2 }), createViewer()]);
    await linkViewer(owner, viewer, 'parent');
    await Promise.all([signIn(ownerPage, owner), signIn(viewerPage, viewer)]);
}

async function startGame(page: Page) {
    await pressButton(page, 'Log game now');
    await page.getByRole('textbox', { name: 'Opponent' }).fill('Summit Owls');
    await pressButton(page, 'Start game');
}

test.describe('acceptance check 6', () => {
    test('a game logged offline reaches the viewer after reconnecting', async ({ page: ownerPage, openPhone }) => {
        const viewerPage = await openPhone();
        await signInLinkedUsers(ownerPage, viewerPage);
        await pressButton(viewerPage, /^Demo Goalie/);
        const gameRow = viewerPage.getByRole('button', { name: /^vs Summit Owls/ });
        await goOffline(ownerPage);

        await startGame(ownerPage);
        await logShot(ownerPage, 'Save');
        await logShot(ownerPage, 'Goal');
        await pressButton(ownerPage, 'End game');
        await ownerPage.getByRole('radio', { name: 'Win' }).click();
        await pressButton(ownerPage, 'Finish game');
        await expect(ownerPage.getByText('Offline – changes saved on this device').last()).toBeVisible();
        await expect(gameRow).toBeHidden();
        await goOnline(ownerPage);

        await expect(gameRow).toHaveAccessibleName(/Win, .* 1 of 2, save percentage \.500$/);
    });
});

test.describe('acceptance check 7', () => {
    test('a viewer who enters the goaltender’s code sees the games read-only', async ({ page: ownerPage, openPhone }) => {
        const viewerPage = await openPhone();
        await signIn(ownerPage, await createAccountWithCareer({ gameCount: 1 }));
        await signIn(viewerPage, await createViewer());
        const editControls = viewerPage.getByRole('button', { name: /Edit|Delete|New game|Options|scoresheet/ });

        await ownerPage.getByRole('tab', { name: 'Sharing' }).click();
        await pressButton(ownerPage, 'Invite');
        await pressButton(ownerPage, 'Create and send code');
        await typeCode(viewerPage, await ownerPage.getByRole('group', { name: /^Invite code/ }).textContent());
        await pressButton(viewerPage, 'Not now');
        await expect(ownerPage.getByText('Parent · Active')).toBeVisible();
        await pressButton(viewerPage, /^Demo Goalie/);
        const gameRow = viewerPage.getByRole('button', { name: /save percentage/ });
        await expect(gameRow).toBeVisible();
        await expect(editControls).toHaveCount(0);
        await gameRow.click();

        await expect(viewerPage.getByRole('group', { name: /^Shots: \d+/ })).toBeVisible();
        await expect(editControls).toHaveCount(0);
    });
});

test.describe('acceptance check 8', () => {
    test('a revoked viewer has no access, at once and on the next load', async ({ page: ownerPage, openPhone }) => {
        const viewerPage = await openPhone();
        await signInLinkedUsers(ownerPage, viewerPage);
        await pressButton(viewerPage, /^Demo Goalie/);

        await ownerPage.getByRole('tab', { name: 'Sharing' }).click();
        await pressButton(ownerPage, 'Revoke Demo Parent');
        await pressButton(ownerPage, 'Revoke access');

        await expect(viewerPage.getByRole('heading', { name: 'No access' })).toBeVisible();
        await viewerPage.reload();
        await expect(viewerPage.getByRole('heading', { name: 'No access' })).toBeVisible();
    });
});

test.describe('acceptance check 9', () => {
    test('a code older than seven days is no longer valid', async ({ page }) => {
        const owner = await createAccount();
        const { data: link } = await owner.client.post('/shares', { relation: 'coach' });
        await backdateShareLink(link.id, 8);
        await signIn(page, await createViewer());

        await typeCode(page, link.code);

        await expect(page.getByText('This code is no longer valid')).toBeVisible();
    });
});

test('a viewer who follows a live game sees each shot', async ({ page: ownerPage, openPhone }) => {
    const viewerPage = await openPhone();
    await signInLinkedUsers(ownerPage, viewerPage);
    await startGame(ownerPage);
    await pressButton(viewerPage, 'Follow live');

    await logShot(ownerPage, 'Save');

    await expect(viewerPage.getByRole('group', { name: 'Shots: 1' })).toBeVisible();
});

test('a new code can be typed over a refused one', async ({ page }) => {
    const owner = await createAccount();
    const { data: link } = await owner.client.post('/shares', { relation: 'coach' });
    await signIn(page, await createViewer());
    await typeCode(page, '000000');
    await page.getByText(/We couldn’t find that code/).waitFor();

    await typeCode(page, link.code);

    await expect.poll(async () => (await getCellValues(page)).join('')).toBe(link.code);
});

test('Backspace in a later empty cell removes the last typed character', async ({ page }) => {
    await signIn(page, await createViewer());
    await typeCode(page, 'K7B');

    await getCodeCells(page).last().click();
    await page.keyboard.press('Backspace');
    await page.keyboard.type('MQ');

    await expect.poll(() => getCellValues(page)).toEqual(['K', '7', 'M', 'Q', '', '']);
});
