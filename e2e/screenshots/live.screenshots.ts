import { randomUUID } from 'node:crypto';

import type { GameWithShots } from '@creasebook/shared';
import type { Page } from '@playwright/test';

import { generateCareer } from '../../packages/mobile/dev/demo/generateCareer';
import { linkViewer } from '../../packages/mobile/dev/demo/seedClient';
import { captureScreen, createAccount, goOffline, LONG_NAME, openRoute, pressButton, signIn, test } from '../support';
import { LIVE_GAME, logShot, SCHEDULED_GAME, tapRink, uploadGame } from '../support/games';

const { games } = generateCareer({ ownerId: randomUUID(), gameCount: 20 });
const SHOTS = games.find((game) => game.shots > 20 && game.goalsAgainst > 1)!.shotEvents;

interface GameOptions extends Partial<GameWithShots> {
    isViewer?: boolean;
}

async function openGame(page: Page, subpath: string, { shotEvents = SHOTS, isViewer, ...gameFields }: GameOptions = {}) {
    const owner = await createAccount();
    const game = await uploadGame(owner, { opponent: LONG_NAME, ...gameFields }, shotEvents);
    const account = isViewer ? await createAccount({ displayName: 'Demo Parent', role: 'viewer' }) : owner;
    if (isViewer) {
        await linkViewer(owner, account, 'parent');
    }
    await signIn(page, account);
    await openRoute(page, `/game/${game.id}${subpath}`);
    await page.getByText(LONG_NAME).last().waitFor();
    return { owner };
}

test('Live Rink', async ({ page }) => {
    await openGame(page, '/live', LIVE_GAME);
    await captureScreen(page, 'live-rink');
    await tapRink(page, 0.3, 0.2);
    await captureScreen(page, 'live-sheet-far-end');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'My end');
    await logShot(page, 'Goal');
    await captureScreen(page, 'live-net-prompt');
    await goOffline(page);
    await captureScreen(page, 'live-net-prompt-offline');
    await tapRink(page, 0.32, 0.8);
    await page.getByRole('checkbox', { name: 'Wrist' }).click();
    await captureScreen(page, 'live-sheet-offline');
});

test('Live Rink for a final game', async ({ page }) => {
    await openGame(page, '/live');
    await logShot(page, 'Goal');
    await captureScreen(page, 'live-final-game');
});

test('Quick saves', async ({ page }) => {
    await openGame(page, '/live', { ...LIVE_GAME, shotEvents: [] });
    await captureScreen(page, 'live-empty');
    await page.getByRole('switch', { name: 'Quick saves' }).click();
    await captureScreen(page, 'live-quick-empty');
    await pressButton(page, 'My end');
    await tapRink(page);
    await captureScreen(page, 'live-quick-save');
    await pressButton(page, 'It was a goal');
    await captureScreen(page, 'live-quick-goal');
});

test('the shot list and editor', async ({ page }) => {
    await openGame(page, '/shots', LIVE_GAME);
    await captureScreen(page, 'shots');
    await page
        .getByRole('button', { name: /^Shot \d+, Goal/ })
        .first()
        .click();
    await captureScreen(page, 'shots-edit');
});

test('an empty shot list', async ({ page }) => {
    await openGame(page, '/shots', { ...LIVE_GAME, shotEvents: [] });
    await captureScreen(page, 'shots-empty');
    await pressButton(page, 'Add a shot');
    await captureScreen(page, 'shots-add');
});

test('End game', async ({ page }) => {
    await openGame(page, '/end', {
        ...LIVE_GAME,
        shotEvents: SHOTS.filter((shot) => shot.period !== '2' && shot.outcome === 'save'),
    });
    await page.getByRole('radio', { name: 'Loss', exact: true }).click();
    await captureScreen(page, 'end-game-hints');
    await page.getByLabel('Minutes played').fill('450');
    await page.getByRole('radio', { name: 'Win' }).click();
    await pressButton(page, 'Finish game');
    await captureScreen(page, 'end-game-error');
});

test('From scoresheet', async ({ page }) => {
    await openGame(page, '/scoresheet');
    await captureScreen(page, 'scoresheet');
    await page.getByLabel('P1 shots').fill('3');
    await pressButton(page, 'Save totals');
    await captureScreen(page, 'scoresheet-error');
});

test('Game Summary', async ({ page }) => {
    await openGame(page, '');
    await captureScreen(page, 'summary');
    await captureScreen(page, 'summary-net', page.getByText('Five-hole'));
    await pressButton(page, 'Edit game');
    await captureScreen(page, 'summary-menu');
    await pressButton(page, /Delete game/);
    await captureScreen(page, 'summary-delete');
});

const SUMMARY_STATES: Record<string, GameOptions> = {
    'no-shots': { shotEvents: [] },
    shutout: { shotEvents: SHOTS.filter((shot) => shot.outcome === 'save') },
    scoresheet: { shotEvents: SHOTS.map((shot) => ({ ...shot, x: null, y: null, netZone: null })) },
    'two-phones': { shotEvents: [randomUUID(), randomUUID()].flatMap((deviceId) => SHOTS.map((shot) => ({ ...shot, deviceId }))) },
    live: LIVE_GAME,
    scheduled: { ...SCHEDULED_GAME, shotEvents: [] },
    'scheduled-viewer': { ...SCHEDULED_GAME, shotEvents: [], isViewer: true },
};

for (const [stateName, options] of Object.entries(SUMMARY_STATES)) {
    test(`Game Summary: ${stateName}`, async ({ page }) => {
        await openGame(page, '', options);
        await captureScreen(page, `summary-${stateName}`);
    });
}

test('Follow live', async ({ page }) => {
    await openGame(page, '/follow', { ...LIVE_GAME, isViewer: true });
    await captureScreen(page, 'follow');
});

test('Follow live after the game has ended', async ({ page }) => {
    await openGame(page, '/follow', { isViewer: true });
    await goOffline(page);
    await captureScreen(page, 'follow-final-offline');
});

test('Follow live for a game that was not finished', async ({ page }) => {
    await openGame(page, '/follow', { ...LIVE_GAME, startAt: '2025-01-11T16:30:00Z', shotEvents: [], isViewer: true });
    await captureScreen(page, 'follow-not-finished');
});

test('Follow live after the viewer is revoked', async ({ page }) => {
    const { owner } = await openGame(page, '/follow', { ...LIVE_GAME, isViewer: true });
    const { data: links } = await owner.client.get('/shares');
    await owner.client.delete(`/shares/${links.results[0].id}`);
    await page.getByRole('heading', { name: 'No access' }).waitFor();
    await captureScreen(page, 'follow-no-access');
});

test('a game that is not downloaded yet', async ({ page }) => {
    await page.route('**/sync', (route) => route.abort());
    await signIn(page, await createAccount());
    await openRoute(page, `/game/${randomUUID()}`);
    await captureScreen(page, 'summary-not-downloaded');
});

test('an unknown game', async ({ page }) => {
    await signIn(page, await createAccount());
    await openRoute(page, `/game/${randomUUID()}`);
    await captureScreen(page, 'summary-not-found');
});
