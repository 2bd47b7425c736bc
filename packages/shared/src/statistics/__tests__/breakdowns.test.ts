import { buildGame, buildShots } from '../../__tests__/builders';
import { calculateDangerZoneTotals, calculatePeriodTotals, calculateShotTypeTotals, countGoalsByNetZone } from '../breakdowns';

describe('calculatePeriodTotals', () => {
    it('lists the regulation periods even when they have no shots', () => {
        expect(calculatePeriodTotals([buildGame([], { periodCount: 2 })]).map((row) => row.key)).toEqual(['1', '2']);
    });

    it('lists overtime when it has shots', () => {
        const game = buildGame(buildShots(1, 0, { period: 'OT' }), { periodCount: 2 });

        expect(calculatePeriodTotals([game]).map((row) => row.key)).toEqual(['1', '2', 'OT']);
    });

    it('pools a period across games, including shots with no location', () => {
        const games = [
            buildGame(buildShots(8, 1, { period: '2' })),
            buildGame(buildShots(4, 2, { period: '2', x: null, y: null })),
        ];

        expect(calculatePeriodTotals(games)[1]).toEqual({ key: '2', shots: 15, saves: 12, goalsAgainst: 3 });
    });
});

describe('calculateDangerZoneTotals', () => {
    it('counts located shots only', () => {
        const game = buildGame([
            ...buildShots(3, 1, { y: 0.895 }),
            ...buildShots(2, 0, { y: 0.6 }),
            ...buildShots(5, 5, { x: null, y: null }),
        ]);

        expect(calculateDangerZoneTotals([game])).toEqual([
            { key: 'high', shots: 4, saves: 3, goalsAgainst: 1 },
            { key: 'mid', shots: 0, saves: 0, goalsAgainst: 0 },
            { key: 'perimeter', shots: 2, saves: 2, goalsAgainst: 0 },
        ]);
    });
});

describe('calculateShotTypeTotals', () => {
    it('lists the recorded types, most frequent first', () => {
        const game = buildGame([
            ...buildShots(1, 0, { shotType: 'wrist' }),
            ...buildShots(2, 1, { shotType: 'rebound' }),
            ...buildShots(9, 0),
        ]);

        expect(calculateShotTypeTotals([game])).toEqual([
            { key: 'rebound', shots: 3, saves: 2, goalsAgainst: 1 },
            { key: 'wrist', shots: 1, saves: 1, goalsAgainst: 0 },
        ]);
    });
});

describe('countGoalsByNetZone', () => {
    it('counts only goals that have a net zone', () => {
        const game = buildGame([...buildShots(1, 2, { netZone: 'five_hole' }), ...buildShots(0, 3)]);

        expect(countGoalsByNetZone([game])).toEqual({ glove_high: 0, glove_low: 0, blocker_high: 0, blocker_low: 0, five_hole: 2 });
    });
});
