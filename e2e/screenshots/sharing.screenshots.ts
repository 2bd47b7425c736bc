import { buildShots } from '@creasebook/shared/src/__tests__/builders';
import { noop } from 'es-toolkit';

import { linkViewer } from '../../packages/mobile/dev/demo/seedClient';
import {
    API_URL,
    captureScreen,
    createAccount,
    createAccountWithCareer,
    goOffline,
    LONG_NAME,
    pressButton,
    signIn,
    test,
} from '../support';
import { LIVE_GAME, uploadGame } from '../support/games';
import { backdateShareLink, createViewer } from '../support/shareLinks';

test('Sharing', async ({ page }) => {
    const owner = await createAccount();
    await page.route(`${API_URL}/shares`, (route) => route.abort());
    await signIn(page, owner);
    await page.getByRole('tab', { name: 'Sharing' }).click();
    await captureScreen(page, 'sharing-load-failed');
    await page.unroute(`${API_URL}/shares`);
    await pressButton(page, 'Try again');
    await page.getByText('No viewers yet').waitFor();
    await captureScreen(page, 'sharing-empty');
    await linkViewer(owner, await createViewer(LONG_NAME), 'coach');
    await linkViewer(owner, await createViewer(), 'parent');
    await pressButton(page, 'Invite');
    await page.getByRole('radio', { name: 'Trainer' }).click();
    await captureScreen(page, 'sharing-invite');
    await pressButton(page, 'Create and send code');
    await page.getByText('Trainer · Pending').waitFor();
    await captureScreen(page, 'sharing');
    await goOffline(page);
    await pressButton(page, 'Revoke Demo Parent');
    await pressButton(page, 'Revoke access');
    await captureScreen(page, 'sharing-offline');
});

test('ended links', async ({ page }) => {
    const owner = await createAccount();
    const { data: link } = await owner.client.post('/shares', { relation: 'coach' });
    await backdateShareLink(link.id, 8);
    await linkViewer(owner, await createViewer(LONG_NAME), 'parent');
    await signIn(page, owner);
    await page.getByRole('tab', { name: 'Sharing' }).click();
    await pressButton(page, `Revoke ${LONG_NAME}`);
    await pressButton(page, 'Revoke access');
    await page.getByText('Parent · Revoked').waitFor();
    await captureScreen(page, 'sharing-ended-links');
});

test('a new viewer', async ({ page }) => {
    const owner = await createAccount({ displayName: LONG_NAME });
    const { data: link } = await owner.client.post('/shares', { relation: 'parent' });
    const firstCell = page.getByRole('textbox', { name: 'Invite code character' }).first();
    await signIn(page, await createViewer());
    await captureScreen(page, 'viewer-empty');
    await firstCell.fill('R9TW2M');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'viewer-code-refused');
    await firstCell.fill(link.code);
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'viewer-notification-offer');
    await pressButton(page, 'Not now');
    await pressButton(page, new RegExp(`^${LONG_NAME}`));
    await captureScreen(page, 'viewer-games-empty');
    await owner.client.delete(`/shares/${link.id}`);
    await page.getByRole('heading', { name: 'No access' }).waitFor();
    await captureScreen(page, 'viewer-no-access');
    await pressButton(page, 'Back to your goaltenders');
    await captureScreen(page, 'viewer-access-lost');
});

test('a viewer of three goaltenders', async ({ page }) => {
    const viewer = await createViewer('Demo Coach');
    const owners = await Promise.all(
        ['Demo Goalie', 'Demo Backup', LONG_NAME].map((displayName, index) =>
            createAccountWithCareer({ displayName, gameCount: 20 + index, seasonCount: 2 })
        )
    );
    await Promise.all(owners.map((owner) => linkViewer(owner, viewer, 'coach')));
    await uploadGame(owners[0], { ...LIVE_GAME, seasonId: owners[0].career.seasons.at(-1).id }, buildShots(22, 2, { period: '3' }));
    const threeHoursAgo = new Date(Date.now() - 3 * 3_600_000).toISOString();
    await uploadGame(owners[1], {
        ...LIVE_GAME,
        seasonId: owners[1].career.seasons.at(-1).id,
        startAt: threeHoursAgo,
        updatedAt: threeHoursAgo,
    });
    await signIn(page, viewer);
    await page.getByRole('button', { name: 'Follow live' }).waitFor();
    await captureScreen(page, 'viewer-home');
    await pressButton(page, /^Demo Goalie/);
    await captureScreen(page, 'viewer-games');
    await goOffline(page);
    await pressButton(page, 'Back');
    await captureScreen(page, 'viewer-home-offline');
});

test('Sharing while the links load', async ({ page }) => {
    await page.route(`${API_URL}/shares`, noop);
    await signIn(page, await createAccount());
    await page.getByRole('tab', { name: 'Sharing' }).click();
    await captureScreen(page, 'sharing-loading');
});

test('a viewer’s first download', async ({ page }) => {
    const viewer = await createViewer();
    await linkViewer(await createAccountWithCareer({ gameCount: 3 }), viewer, 'parent');
    await page.route(`${API_URL}/shares`, noop);
    await page.route(`${API_URL}/changes*`, noop);
    await signIn(page, viewer);
    await captureScreen(page, 'viewer-loading');
    await page.unroute(`${API_URL}/shares`);
    await page.reload();
    await page.getByText('Downloading games…').waitFor();
    await captureScreen(page, 'viewer-home-downloading');
    await page.reload();
    await pressButton(page, /^Demo Goalie/);
    await captureScreen(page, 'viewer-games-loading');
    await goOffline(page);
    await page.reload();
    await page.getByText('Waiting to download').last().waitFor();
    await captureScreen(page, 'viewer-games-load-failed');
});
