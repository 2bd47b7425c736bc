import { findCurrentSeason, isDateInSeason } from '../seasons';

const WINTER = { id: 'winter', startDate: '2026-09-01', endDate: '2027-03-31' };
const TOURNAMENT = { id: 'tournament', startDate: '2026-12-26', endDate: '2026-12-31' };
const SUMMER = { id: 'summer', startDate: '2027-06-01', endDate: '2027-07-31' };

describe('isDateInSeason', () => {
    it.each([
        ['2026-08-31T23:30:00-07:00', false],
        ['2026-09-01T00:00:00-07:00', true],
        ['2027-03-31T19:30:00-07:00', true],
        ['2027-04-01T00:00:00-07:00', false],
    ])('uses the Vancouver calendar day of %s', (timestamp, expected) => {
        expect(isDateInSeason(WINTER, new Date(timestamp))).toBe(expected);
    });
});

describe('findCurrentSeason', () => {
    it.each([
        ['the season that contains today', '2027-01-09', 'winter'],
        ['the last to start of two that contain today', '2026-12-28', 'tournament'],
        ['the nearest past season', '2027-04-10', 'winter'],
        ['the nearest future season', '2027-05-20', 'summer'],
    ])('returns %s', (_description, today, expectedId) => {
        expect(findCurrentSeason([WINTER, TOURNAMENT, SUMMER], new Date(`${today}T12:00:00`))?.id).toBe(expectedId);
    });

    it('returns undefined when there are no seasons', () => {
        expect(findCurrentSeason([], new Date())).toBeUndefined();
    });
});
