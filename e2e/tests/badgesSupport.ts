import { buildShots } from '@creasebook/shared/src/__tests__/builders';
import type { Page } from '@playwright/test';

import { createAccount, pressButton } from '../support';
import { LIVE_GAME, uploadGame } from '../support/games';

/** Creates a goaltender whose only game has 20 saves and no goal. */
export async function createAccountWithGame(status: 'live' | 'final') {
    const account = await createAccount();
    const game = await uploadGame(account, status === 'live' ? LIVE_GAME : {}, buildShots(20, 0));
    return { ...account, gameId: game.id };
}

/** Starts on Live Rink and ends on Game Summary. */
export async function endGameAsWin(page: Page) {
    await pressButton(page, 'End game');
    await page.getByRole('radio', { name: 'Win' }).click();
    await pressButton(page, 'Finish game');
}
