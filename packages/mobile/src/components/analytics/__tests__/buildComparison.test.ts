import { buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';

import { buildPeriodComparison, buildTotalsComparison } from '../buildComparison';

function compareGames(label, leftGame, rightGame) {
    return buildTotalsComparison([leftGame], [rightGame]).find((row) => row.label === label);
}

const ONE_GOAL_GAME = buildGame(buildShots(19, 1));
const THREE_GOAL_GAME = buildGame(buildShots(17, 3));

describe('buildTotalsComparison', () => {
    it('marks a lower GAA as better', () => {
        expect(compareGames('GAA', THREE_GOAL_GAME, ONE_GOAL_GAME).difference).toEqual({ isBetter: true, text: '2.00 better' });
    });

    it.each([
        ['GAA', '2.00 higher'],
        ['Save %', '.100 lower'],
    ])('describes a worse %s in neutral words', (label, text) => {
        expect(compareGames(label, ONE_GOAL_GAME, THREE_GOAL_GAME).difference).toEqual({ isBetter: false, text });
    });

    it.each(['GAA', 'Save %'])('has no difference for an equal %s', (label) => {
        expect(compareGames(label, ONE_GOAL_GAME, ONE_GOAL_GAME).difference).toBeUndefined();
    });

    it('shows a dash and no difference for a season with no shots', () => {
        expect(compareGames('Save %', buildGame([]), ONE_GOAL_GAME)).toMatchObject({ left: { text: '—' }, difference: undefined });
    });
});

describe('buildPeriodComparison', () => {
    it('includes a period that only one season has', () => {
        const rows = buildPeriodComparison([ONE_GOAL_GAME], [buildGame(buildShots(2, 0, { period: 'OT' }))]);

        expect(rows.at(-1)).toMatchObject({ label: 'OT', left: { text: '—' }, right: { text: '1.000' } });
    });
});
