import { createNewSeasonValues, seasonFormSchema } from '../seasonFormSchema';

describe('createNewSeasonValues', () => {
    it.each([
        ['2027-08-31T23:00', { name: '2026–27', startDate: '2026-09-01', endDate: '2027-08-31' }],
        ['2027-09-01T00:00', { name: '2027–28', startDate: '2027-09-01', endDate: '2028-08-31' }],
    ])('prefills the season that contains %s', (today, expected) => {
        expect(seasonFormSchema.parse(createNewSeasonValues(new Date(today), []))).toEqual(expected);
    });

    it('prefills the next season once the current one exists', () => {
        expect(createNewSeasonValues(new Date('2027-08-15T12:00'), ['2026–27 U13']).name).toBe('2027–28');
    });

    it('skips every season that exists', () => {
        expect(createNewSeasonValues(new Date('2027-08-15T12:00'), ['U13 2026–27', '2027–28']).name).toBe('2028–29');
    });
});

describe('seasonFormSchema', () => {
    it('keeps the local day of a date picked in the evening', () => {
        const values = { name: 'Winter', startDate: new Date('2026-10-01T19:30'), endDate: new Date('2027-03-31T19:30') };

        expect(seasonFormSchema.parse(values)).toMatchObject({ startDate: '2026-10-01', endDate: '2027-03-31' });
    });

    it('refuses a season that starts and ends on the same day', () => {
        const values = { name: 'Winter', startDate: new Date('2026-10-01T08:00'), endDate: new Date('2026-10-01T20:00') };

        expect(seasonFormSchema.safeParse(values).error.issues).toMatchObject([{ path: ['endDate'] }]);
    });
});
