import { buildGame, buildShots } from '../../__tests__/builders';
import { calculateSaveStreak } from '../streaks';

const NO_LOCATION = { x: null, y: null };

describe('calculateSaveStreak', () => {
    it('continues across games', () => {
        expect(calculateSaveStreak([buildGame(buildShots(6, 0)), buildGame(buildShots(7, 0))])).toEqual({ current: 13, best: 13 });
    });

    it('restarts after a goal and keeps the best', () => {
        expect(calculateSaveStreak([buildGame([...buildShots(6, 1), ...buildShots(2, 0)])])).toEqual({ current: 2, best: 6 });
    });

    it('adds a period of saves that have no location', () => {
        const game = buildGame([...buildShots(4, 0), ...buildShots(9, 0, { period: '2', ...NO_LOCATION })]);

        expect(calculateSaveStreak([game])).toEqual({ current: 13, best: 13 });
    });

    it('adds nothing from a period that has a goal and a shot with no location', () => {
        const secondPeriod = [...buildShots(8, 1, { period: '2' }), ...buildShots(1, 0, { period: '2', ...NO_LOCATION })];
        const game = buildGame([...buildShots(4, 0), ...secondPeriod, ...buildShots(3, 0, { period: '3' })]);

        expect(calculateSaveStreak([game])).toEqual({ current: 3, best: 4 });
    });
});
