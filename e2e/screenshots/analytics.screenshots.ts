import type { GameWithShots } from '@creasebook/shared';
import type { Page } from '@playwright/test';

import { linkViewer, uploadCareer } from '../../packages/mobile/dev/demo/seedClient';
import { buildCareer, buildGame, buildShots } from '../../packages/shared/src/__tests__/builders';
import {
    captureScreen,
    createAccount,
    createAccountWithCareer,
    goOffline,
    LONG_NAME,
    openRoute,
    pressButton,
    signIn,
    test,
} from '../support';

async function openAnalytics(page: Page, games: GameWithShots[]) {
    const account = await createAccount();
    await uploadCareer(account, buildCareer({ 2025: games }));
    await signIn(page, account);
    await openRoute(page, '/analytics');
}

async function captureTab(page: Page, tab: string, name: string) {
    await page.getByRole('tab', { name: tab }).click();
    await captureScreen(page, name);
}

async function captureTabEnd(page: Page, name: string) {
    await captureScreen(page, name, page.getByText('How save % and GAA work'));
}

test.describe('Analytics with two seasons', () => {
    test.beforeEach(async ({ page }) => {
        await signIn(page, await createAccountWithCareer({ gameCount: 30 }));
        await openRoute(page, '/analytics');
    });

    test('Trend, Periods and the explanation', async ({ page }) => {
        await captureTab(page, 'Trend', 'analytics-trend');
        await captureTab(page, 'Periods', 'analytics-periods');
        await pressButton(page, /How save % and GAA work/);
        await captureScreen(page, 'analytics-explanation');
    });

    test('Heat map', async ({ page }) => {
        await captureTab(page, 'Heat map', 'analytics-heat-map');
        await captureTabEnd(page, 'analytics-heat-map-end');
        await page.getByLabel('Goals only').click();
        await pressButton(page, 'Full rink');
        const cell = page.getByRole('button', { name: /^19 ft from the goal line, 7 ft left/ });
        await cell.click();
        await captureScreen(page, 'analytics-heat-map-goals', cell);
    });

    test('Compare', async ({ page }) => {
        await captureTab(page, 'Compare', 'analytics-compare');
        await captureTabEnd(page, 'analytics-compare-end');
    });
});

test('Analytics with no finished game', async ({ page }) => {
    await openAnalytics(page, []);
    await page.getByText('Finish a game to see analytics').waitFor();
    await captureScreen(page, 'analytics-empty');
});

test('Analytics with one shutout', async ({ page }) => {
    await openAnalytics(page, [buildGame(buildShots(18, 0))]);
    await captureTab(page, 'Trend', 'analytics-one-game');
    await captureTab(page, 'Compare', 'analytics-one-season');
    await page.getByRole('tab', { name: 'Heat map' }).click();
    await page.getByLabel('Goals only').click();
    await captureScreen(page, 'analytics-no-goals');
});

test('Analytics with no shots', async ({ page }) => {
    await openAnalytics(page, [buildGame([])]);
    await captureTab(page, 'Trend', 'analytics-no-shots-trend');
    await captureTab(page, 'Periods', 'analytics-no-shots-periods');
});

test('Analytics offline', async ({ page }) => {
    await openAnalytics(page, [buildGame(buildShots(18, 2)), buildGame(buildShots(24, 1))]);
    await goOffline(page);
    await captureScreen(page, 'analytics-offline');
});

test('Analytics with 500 games', async ({ page }) => {
    await signIn(page, await createAccountWithCareer({ gameCount: 500 }));
    await openRoute(page, '/analytics');
    await page.getByLabel('Season', { exact: true }).selectOption({ label: 'All seasons' });
    await captureTab(page, 'Heat map', 'analytics-career-heat-map');
    await captureTab(page, 'Trend', 'analytics-career-trend');
    await pressButton(page, 'Zoom in on this game');
    await captureScreen(page, 'analytics-career-zoomed');
});

test('Analytics for a viewer, with long names, a .500 game and scoresheet shots', async ({ page }) => {
    const [owner, viewer] = [
        await createAccount({ displayName: LONG_NAME }),
        await createAccount({ displayName: 'Demo Parent', role: 'viewer' }),
    ];
    const scoresheetShots = buildShots(4, 4, { period: 'OT', x: null, y: null });
    const { seasons, games } = buildCareer({
        2024: [buildGame(buildShots(19, 1))],
        2025: [buildGame(buildShots(22, 2)), buildGame([]), buildGame(scoresheetShots, { opponent: LONG_NAME, result: 'otl' })],
    });
    await uploadCareer(owner, { seasons: seasons.map((season) => ({ ...season, name: LONG_NAME })), games });
    await linkViewer(owner, viewer, 'parent');
    await signIn(page, viewer);
    await openRoute(page, `/goaltender/${owner.user.id}/analytics`);
    await captureTab(page, 'Trend', 'analytics-viewer-trend');
    await captureTab(page, 'Heat map', 'analytics-viewer-heat-map');
    await captureTab(page, 'Compare', 'analytics-viewer-compare');
});
