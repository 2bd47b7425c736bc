import { buildGame, buildShot, buildShots } from '../../__tests__/builders';
import { getSelectablePeriods, isGameStale, isShutout } from '../games';

describe('getSelectablePeriods', () => {
    it('offers P1, P2 and OT in a two-period game', () => {
        expect(getSelectablePeriods(2)).toEqual(['1', '2', 'OT']);
    });
});

describe('isShutout', () => {
    it.each([
        [45, true],
        [48, true],
        [44.99, false],
    ])('with %s of 45 minutes and no goal returns %s', (minutesPlayed, expected) => {
        expect(isShutout(buildGame(buildShots(20, 0), { minutesPlayed }))).toBe(expected);
    });

    it.each([
        ['a goal', buildGame(buildShots(20, 1))],
        ['no shots', buildGame([])],
        ['live status', buildGame(buildShots(20, 0), { status: 'live' })],
    ])('returns false for a game with %s', (_description, game) => {
        expect(isShutout(game)).toBe(false);
    });
});

describe('isGameStale', () => {
    const startAt = '2027-01-09T12:00:00-08:00';
    const liveGame = buildGame([buildShot({ updatedAt: '2027-01-09T13:00:00-08:00' })], {
        status: 'live',
        startAt,
        updatedAt: startAt,
    });

    it('returns false until two hours after the last shot', () => {
        expect(isGameStale(liveGame, new Date('2027-01-09T15:00:00-08:00'))).toBe(false);
    });

    it('returns true more than two hours after the last shot', () => {
        expect(isGameStale(liveGame, new Date('2027-01-09T15:00:01-08:00'))).toBe(true);
    });

    it("returns true for yesterday's game even if it has just changed", () => {
        const updatedAt = '2027-01-10T09:00:00-08:00';

        expect(isGameStale({ ...liveGame, updatedAt }, new Date(updatedAt))).toBe(true);
    });

    it('returns false for a final game', () => {
        expect(isGameStale({ ...liveGame, status: 'final' }, new Date('2027-02-01T00:00:00Z'))).toBe(false);
    });
});
