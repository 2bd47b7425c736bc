import type { GameWithShots, ShotEvent } from '@creasebook/shared';
import type { Page } from '@playwright/test';

import { type Account, createAccount, signIn } from './accounts';
import { openRoute, pressButton } from './device';
import { uploadCareer } from '../../packages/mobile/dev/demo/seedClient';
import { buildSingleGameCareer, LIVE_GAME } from '../../packages/mobile/test/singleGameCareer';

export { LIVE_GAME, SCHEDULED_GAME } from '../../packages/mobile/test/singleGameCareer';

/** Uploads one game that starts now, with a season unless `gameFields.seasonId` is set. It is final by default. */
export async function uploadGame(account: Account, gameFields: Partial<GameWithShots> = {}, shots: ShotEvent[] = []) {
    const { seasons, games } = buildSingleGameCareer(account.user.id, shots, gameFields);
    await uploadCareer(account, { seasons: gameFields.seasonId ? [] : seasons, games });
    return games[0];
}

export const getRink = (page: Page) => page.getByRole('button', { name: 'Rink', exact: true });
export const getFigure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export async function openLiveGame(page: Page) {
    const account = await createAccount();
    const game = await uploadGame(account, LIVE_GAME);
    await signIn(page, account);
    await openRoute(page, `/game/${game.id}/live`);
    await getRink(page).waitFor();
    return { fetchGame: async () => (await account.client.get(`/games/${game.id}`)).data };
}

/** Clicks a rink location. At either zoom the drawing is 87 feet wide and ends one foot behind the own end boards. */
export async function tapRink(page: Page, x = 0.5, y = 0.85, holdDurationMs = 0) {
    const rink = getRink(page);
    const { width, height } = (await rink.boundingBox())!;
    const pixelsPerFoot = width / 87;
    const position = { x: (x * 85 + 1) * pixelsPerFoot, y: height - (201 - y * 200) * pixelsPerFoot };
    await rink.click({ position, delay: holdDurationMs });
}

export async function logShot(page: Page, outcomeLabel: 'Save' | 'Goal', x?: number, y?: number) {
    await tapRink(page, x, y);
    await pressButton(page, outcomeLabel);
}
