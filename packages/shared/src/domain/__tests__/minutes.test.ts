import { formatMinutes, parseMinutes } from '../minutes';

describe('parseMinutes', () => {
    it.each([
        ['48', 48],
        ['22.5', 22.5],
        ['22,5', 22.5],
        ['22:30', 22.5],
        [' 45 ', 45],
        ['45.', 45],
        ['0', 0],
        ['240', 240],
    ])('parses "%s" as %s', (text, minutes) => {
        expect(parseMinutes(text)).toEqual({ isValid: true, minutes });
    });

    it.each([
        [' ', 'empty'],
        ['-5', 'negative'],
        ['450', 'too_large'],
        ['240:01', 'too_large'],
        ['22:75', 'invalid_format'],
        ['1e2', 'invalid_format'],
        ['half', 'invalid_format'],
    ])('refuses "%s" as %s', (text, error) => {
        expect(parseMinutes(text)).toEqual({ isValid: false, error });
    });
});

describe('formatMinutes', () => {
    it.each([
        [45, '45'],
        [22.5, '22:30'],
        [7.05, '7:03'],
        [59.999, '60'],
    ])('formats %s as %s', (minutes, expected) => {
        expect(formatMinutes(minutes)).toBe(expected);
    });
});
