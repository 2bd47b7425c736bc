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
/** At these scales a Letter page is from 544 to 1,632 CSS pixels wide. */
const PRINT_SCALES = [0.5, 1, 1.5];

for (const { fileName, html } of REPORTS) {
    for (const scale of PRINT_SCALES) {
        test(`${fileName} with the longest content fits one Letter page at scale ${scale}`, async ({ page }) => {
            await page.setContent(html);
            const pdf = await page.pdf({ format: 'Letter', scale });

            expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
        });
    }
}
