import { calculateGoalsAgainstAverage, formatGoalsAgainstAverage, formatSavePercentage, formatShotsPerGame } from '../rates';

describe('formatSavePercentage', () => {
    it.each([
        [3, 4, '.750'],
        [20, 20, '1.000'],
        [0, 1, '.000'],
        [1, 20, '.050'],
        [73, 80, '.913'],
        [0, 0, '—'],
    ])('formats %s of %s as %s', (saves, shots, expected) => {
        expect(formatSavePercentage(saves, shots)).toBe(expected);
    });
});

describe('calculateGoalsAgainstAverage', () => {
    it('weights each game by its own regulation length', () => {
        const average = calculateGoalsAgainstAverage([
            { goalsAgainst: 2, periodLengthMin: 15, periodCount: 3, minutesPlayed: 45 },
            { goalsAgainst: 3, periodLengthMin: 18, periodCount: 2, minutesPlayed: 18 },
        ]);

        expect(average).toBeCloseTo(3.142857, 6);
    });

    it('returns null when no minutes were played', () => {
        expect(
            calculateGoalsAgainstAverage([{ goalsAgainst: 1, periodLengthMin: 15, periodCount: 3, minutesPlayed: 0 }])
        ).toBeNull();
    });
});

describe('formatGoalsAgainstAverage', () => {
    it.each([
        [3.142857, '3.14'],
        [0, '0.00'],
        [1.005, '1.01'],
        [2.675, '2.68'],
        [null, '—'],
    ])('formats %s as %s', (average, expected) => {
        expect(formatGoalsAgainstAverage(average)).toBe(expected);
    });
});

describe('formatShotsPerGame', () => {
    it.each([
        [380, 14, '27.1'],
        [60, 2, '30.0'],
        [0, 0, '—'],
    ])('formats %s shots in %s games as %s', (shots, gameCount, expected) => {
        expect(formatShotsPerGame(shots, gameCount)).toBe(expected);
    });
});
