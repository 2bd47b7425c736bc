import { buildGame, buildShot } from '../../__tests__/builders';
import { getCurrentPeriod, getNextShotNumber, planPeriodMove } from '../periods';

describe('getCurrentPeriod', () => {
    it('returns the selected period', () => {
        expect(getCurrentPeriod(buildGame([buildShot({ period: '3' })]), '2')).toBe('2');
    });

    it('returns the last period with a shot when none is selected', () => {
        expect(getCurrentPeriod(buildGame([buildShot({ period: '1' }), buildShot({ period: '2' })]))).toBe('2');
    });

    it('ignores a selected third period in a two-period game', () => {
        expect(getCurrentPeriod(buildGame([], { periodCount: 2 }), '3')).toBe('1');
    });
});

describe('planPeriodMove', () => {
    const shots = [
        buildShot({ id: 'a', period: '1' }),
        buildShot({ id: 'b', period: '1' }),
        buildShot({ id: 'c', period: '1' }),
        buildShot({ id: 'd', period: '2' }),
        buildShot({ id: 'e', period: 'OT' }),
    ];

    it('moves the shot and the later shots of its period only', () => {
        expect(planPeriodMove(buildGame(shots), shots[1])).toEqual({ shotIds: ['b', 'c'], period: '2' });
    });

    it('moves from the second period to overtime in a two-period game', () => {
        expect(planPeriodMove(buildGame(shots, { periodCount: 2 }), shots[3])).toEqual({ shotIds: ['d'], period: 'OT' });
    });

    it('returns null for an overtime shot', () => {
        expect(planPeriodMove(buildGame(shots), shots[4])).toBeNull();
    });
});

describe('getNextShotNumber', () => {
    it('does not count the shots of later periods', () => {
        const game = buildGame(['1', '2', 'OT'].map((period) => buildShot({ period })));

        expect(getNextShotNumber(game, '2')).toBe(3);
    });
});
