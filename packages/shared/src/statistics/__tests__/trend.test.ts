import { buildGame, buildShots } from '../../__tests__/builders';
import { calculateTrend } from '../trend';

describe('calculateTrend', () => {
    it('has no point for a game with no shots', () => {
        const points = calculateTrend([buildGame([], { id: 'empty' }), buildGame(buildShots(3, 1), { id: 'played' })]);

        expect(points.map((point) => point.game.id)).toEqual(['played']);
    });

    it('pools as many games as exist before the fifth', () => {
        const points = calculateTrend([buildGame(buildShots(1, 1)), buildGame(buildShots(38, 2))]);

        expect(points[1].rollingTotals).toEqual({ shots: 42, saves: 39, goalsAgainst: 3 });
    });

    it('pools the last five games that had shots', () => {
        const games = [100, 1, 2, 0, 3, 4, 5].map((saveCount) => buildGame(buildShots(saveCount, 0)));

        expect(calculateTrend(games).at(-1)?.rollingTotals.saves).toBe(15);
    });
});
