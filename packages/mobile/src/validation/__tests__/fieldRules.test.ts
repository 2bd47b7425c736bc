import { createNameSchema, dateSchema } from '../fieldRules';

const nameSchema = createNameSchema('Enter a name');

describe('createNameSchema', () => {
    it('trims surrounding spaces', () => {
        expect(nameSchema.parse('  Valley Storm ')).toBe('Valley Storm');
    });

    it('refuses a value of only spaces', () => {
        expect(nameSchema.safeParse('   ').error.issues[0].message).toBe('Enter a name');
    });

    it('counts an emoji as one character', () => {
        expect(nameSchema.safeParse('🏒'.repeat(40)).success).toBe(true);
    });

    it('refuses 41 characters', () => {
        expect(nameSchema.safeParse('a'.repeat(41)).error.issues[0].message).toBe('Use 40 characters or fewer');
    });
});

describe('dateSchema', () => {
    it.each([1969, 2201])('refuses the year %d', (year) => {
        expect(dateSchema.safeParse(new Date(year, 5, 1)).error.issues[0].message).toBe('Choose a year from 1970 to 2200');
    });

    it.each([1970, 2200])('accepts the year %d', (year) => {
        expect(dateSchema.safeParse(new Date(year, 5, 1)).success).toBe(true);
    });
});
