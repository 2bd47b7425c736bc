import { createGameFormatSchema } from '../gameFormatSchema';

function parseFormat(values, shotEvents = []) {
    return createGameFormatSchema(shotEvents).safeParse({ periodCount: '3', periodLengthMin: '15', ...values });
}

describe('createGameFormatSchema', () => {
    it.each([
        ['1', 1],
        ['30', 30],
        [' 12 ', 12],
    ])('accepts the period length %j', (periodLengthMin, expected) => {
        expect(parseFormat({ periodLengthMin }).data).toEqual({ periodCount: 3, periodLengthMin: expected });
    });

    it.each(['', '0', '31', '-5', '12.5', '1e1', 'ten'])('refuses the period length %j', (periodLengthMin) => {
        expect(parseFormat({ periodLengthMin }).error.issues[0].message).toBe('Enter a whole number from 1 to 30');
    });

    it('refuses two periods while the third has shots', () => {
        expect(parseFormat({ periodCount: '2' }, [{ period: '3' }]).error.issues[0].message).toBe(
            'Move or delete the 1 shot in P3 first'
        );
    });

    it('accepts two periods when only overtime has shots', () => {
        expect(parseFormat({ periodCount: '2' }, [{ period: 'OT' }]).success).toBe(true);
    });
});
