import { buildGame, buildSeason, buildShots } from '@creasebook/shared/src/__tests__/builders';

import { buildGameReport, buildSeasonReport } from '../buildReport';

const GAMES = [
    buildGame(buildShots(50, 50), { id: 'earlierSeason', seasonId: 'other' }),
    buildGame(buildShots(23, 2), { id: 'first' }),
    buildGame([...buildShots(10, 3, { period: '2' }), ...buildShots(2, 0, { period: '2', x: null, y: null })], {
        id: 'second',
        result: 'loss',
        minutesPlayed: 22.5,
    }),
    buildGame(buildShots(20, 0), { id: 'third' }),
];
const SOURCE = { goaltenderName: 'Demo Goalie', finalGames: GAMES };

function extractText({ html }) {
    return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('buildGameReport', () => {
    const report = buildGameReport(SOURCE, GAMES[2]);

    it.each([
        ['totals', '.800 Save % 15 Shots 12 Saves 3 GA 22:30 of 45 min'],
        ['periods', 'P1 0 0 0 — P2 15 12 3 .800'],
        ['zones', 'In close 13 10 3 .769'],
        ['count of shots with no location', 'Not shown: 2 shots with no location.'],
    ])("shows the game's %s", (_description, expectedText) => {
        expect(extractText(report)).toContain(expectedText);
    });

    it('draws a trend marker for each game of the season up to this one', () => {
        expect(report.html.match(/h0\.01/g)).toHaveLength(2);
    });

    it('shows a dash for a game with no shots', () => {
        const game = buildGame([]);

        expect(extractText(buildGameReport({ ...SOURCE, finalGames: [game] }, game))).toContain('— Save % 0 Shots');
    });

    it.each([
        ['<b>A</b>', '&lt;b&gt;A&lt;/b&gt;'],
        ["Élan d'Québec", 'Élan d&#39;Québec'],
        ['=1+1', '=1+1'],
        ['🏒'.repeat(40), '🏒'.repeat(40)],
    ])('keeps the opponent %s as text', (opponent, expectedSource) => {
        expect(buildGameReport(SOURCE, { ...GAMES[1], opponent }).html).toContain(`>vs ${expectedSource}</h1>`);
    });
});

describe('buildSeasonReport', () => {
    it("totals only that season's games", () => {
        expect(extractText(buildSeasonReport(SOURCE, buildSeason(2026)))).toContain(
            '.917 Save % 60 Shots 55 Saves 5 GA 2.00 GAA 2-1-0-0 W-L-T-OTL'
        );
    });

    it('escapes the season name and the goaltender name', () => {
        const name = '</title><script>';

        expect(buildSeasonReport({ ...SOURCE, goaltenderName: name }, buildSeason(2026, { name })).html).not.toContain('<script');
    });

    it('references no external resource', () => {
        expect(buildSeasonReport(SOURCE, buildSeason(2026)).html).not.toMatch(/https?:|src=|href=|@import/);
    });
});
