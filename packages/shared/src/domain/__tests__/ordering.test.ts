import { buildShot } from '../../__tests__/builders';
import { findLatestShot, sortGames, sortShots } from '../ordering';

const getIds = (records) => records.map((record) => record.id);

describe('sortGames', () => {
    it('orders a 09:00 game before a 15:00 game that was entered first', () => {
        const games = [
            { id: 'a', startAt: '2027-01-09T15:00:00Z' },
            { id: 'b', startAt: '2027-01-09T09:00:00Z' },
        ];

        expect(getIds(sortGames(games))).toEqual(['b', 'a']);
    });

    it('compares instants when the offsets differ', () => {
        const games = [
            { id: 'a', startAt: '2027-01-09T09:00:00-08:00' },
            { id: 'b', startAt: '2027-01-09T15:00:00Z' },
        ];

        expect(getIds(sortGames(games))).toEqual(['b', 'a']);
    });

    it('orders games with equal start times by id', () => {
        const games = [
            { id: 'b', startAt: '2027-01-09T15:00:00.000Z' },
            { id: 'a', startAt: '2027-01-09T15:00:00Z' },
        ];

        expect(getIds(sortGames(games))).toEqual(['a', 'b']);
    });
});

describe('shot order', () => {
    const shots = [
        buildShot({ id: 'overtime', period: 'OT', createdAt: '2027-01-09T21:00:00Z' }),
        buildShot({ id: 'addedAfterwards', period: '1', createdAt: '2027-01-09T23:00:00Z' }),
        buildShot({ id: 'secondPeriod', period: '2', createdAt: '2027-01-09T20:30:00Z' }),
        buildShot({ id: 'firstPeriod', period: '1', createdAt: '2027-01-09T20:05:00Z' }),
    ];

    it('sorts a first-period shot added afterwards into the first period', () => {
        expect(getIds(sortShots(shots))).toEqual(['firstPeriod', 'addedAfterwards', 'secondPeriod', 'overtime']);
    });

    it('finds the latest shot by createdAt in any period', () => {
        expect(findLatestShot(shots)?.id).toBe('addedAfterwards');
    });
});
