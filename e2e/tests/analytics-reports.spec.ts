import { PERIODS } from '@creasebook/shared';

import { buildGameReport, buildSeasonReport } from '../../packages/mobile/src/reports';
import { buildGame, buildSeason, buildShots } from '../../packages/shared/src/__tests__/builders';
import { expect, test } from '../support';

const WIDEST_NAME = 'W'.repeat(40);

/** Has every period, and the shots that add a note to the heat map and to the zones. */
const GAME = buildGame(
    [
        ...PERIODS.flatMap((period) => buildShots(9, 1, { period })),
        ...buildShots(10, 0, { y: 0.3 }),
        ...buildShots(10, 0, { x: null, y: null }),
    ],
    { opponent: WIDEST_NAME }
);
const SOURCE = { goaltenderName: WIDEST_NAME, finalGames: [GAME] };
const REPORTS = [buildGameReport(SOURCE, GAME), buildSeasonReport(SOURCE, buildSeason(2026, { name: WIDEST_NAME }))];
const LETTER_PAGE_SIZES = { Chromium: { width: 816, height: 1056 }, WebKit: { width: 765, height: 990 } };

for (const { fileName, html } of REPORTS) {
    for (const [engineName, pageSize] of Object.entries(LETTER_PAGE_SIZES)) {
        test(`${fileName} with the longest content fits one page of ${engineName}'s size`, async ({ page }) => {
            await page.setContent(html);
            const pdf = await page.pdf(pageSize);

            expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
        });
    }
}
