import { buildGame, buildShot, buildShots } from '../../__tests__/builders';
import { findUnloggedPeriods, isLossWithoutGoals } from '../gameEnding';

describe('isLossWithoutGoals', () => {
    it.each([
        ['loss', 0, true],
        ['loss', 1, false],
        ['otl', 0, false],
    ])('for result %s and %i goals returns %s', (result, goalCount, expected) => {
        expect(isLossWithoutGoals(buildGame(buildShots(5, goalCount)), result)).toBe(expected);
    });
});

describe('findUnloggedPeriods', () => {
    const game = buildGame([buildShot({ period: '1' }), buildShot({ period: '3' })]);

    it('returns the period with no shots in a full game', () => {
        expect(findUnloggedPeriods(game, game, 45)).toEqual(['2']);
    });

    it('returns no period when the minutes fit in the periods with shots', () => {
        expect(findUnloggedPeriods(game, game, 30)).toEqual([]);
    });
});
