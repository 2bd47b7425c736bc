import { formatCount, formatDate, formatRelativeDateTime } from '..';

describe('formatDate', () => {
    it('keeps a calendar date on its day west of UTC', () => {
        expect(formatDate('2027-08-31')).toBe('Aug 31, 2027');
    });

    it('shows an instant in the local time zone', () => {
        expect(formatDate('2027-09-01T02:30:00.000Z')).toBe('Aug 31, 2027');
    });
});

describe('formatRelativeDateTime', () => {
    it.each([
        ['2027-01-09T16:30', 'Today, 4:30 PM'],
        ['2027-01-10T09:00', 'Tomorrow, 9:00 AM'],
        ['2027-01-13T09:00', 'Wednesday, 9:00 AM'],
        ['2027-01-16T09:00', 'Sat, Jan 16, 9:00 AM'],
        ['2028-01-16T09:00', 'Jan 16, 2028, 9:00 AM'],
        ['2027-01-05T09:00', 'Tue, Jan 5, 9:00 AM'],
    ])('formats %s as "%s" on January 9', (date, expected) => {
        expect(formatRelativeDateTime(date, '2027-01-09T12:00')).toBe(expected);
    });
});

describe('formatCount', () => {
    it.each([
        [0, '0 saves'],
        [1, '1 save'],
        [1000, '1,000 saves'],
    ])('formats %d as "%s"', (count, expected) => {
        expect(formatCount(count, 'save')).toBe(expected);
    });
});
