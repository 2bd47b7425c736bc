import { buildGame, buildSeason } from '@creasebook/shared/src/__tests__/builders';

import { chooseSeasonId, listOpponents, moveDateIntoSeason, suggestOpponents } from '../gameDefaults';

describe('chooseSeasonId', () => {
    const seasons = [
        buildSeason(2025, { id: 'previous' }),
        buildSeason(2026, { id: 'winter' }),
        buildSeason(2026, { id: 'spring', startDate: '2027-04-01', endDate: '2027-06-30' }),
    ];

    it('keeps the selected season while it contains the date', () => {
        expect(chooseSeasonId(seasons, 'winter', new Date('2027-05-01T10:00'))).toBe('winter');
    });

    it('changes to the season that contains the date', () => {
        expect(chooseSeasonId(seasons, 'winter', new Date('2026-02-01T10:00'))).toBe('previous');
    });

    it('keeps the selected season when none contains the date', () => {
        expect(chooseSeasonId(seasons, 'winter', new Date('2020-02-01T10:00'))).toBe('winter');
    });
});

describe('moveDateIntoSeason', () => {
    it('moves a date outside the season to its first day, at the same time', () => {
        expect(moveDateIntoSeason(new Date('2027-01-16T13:00'), buildSeason(2025))).toEqual(new Date('2025-09-01T13:00'));
    });
});

describe('opponent suggestions', () => {
    it('lists each opponent once, the most recent first', () => {
        const games = ['storm', 'Kings', 'Storm'].map((opponent) => buildGame([], { opponent }));

        expect(listOpponents(games)).toEqual(['Storm', 'Kings']);
    });

    it('matches without regard to letter case or accents', () => {
        expect(suggestOpponents(['Élan d’Québec', 'Kings'], 'QUEB ')).toEqual(['Élan d’Québec']);
    });
});
