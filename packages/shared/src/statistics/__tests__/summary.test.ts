import { buildGame, buildShots } from '../../__tests__/builders';
import { formatSavePercentage } from '../rates';
import { formatRecord, summarizeGames } from '../summary';

describe('summarizeGames', () => {
    it('pools the shots instead of averaging percentages', () => {
        const { saves, shots } = summarizeGames([buildGame(buildShots(1, 1)), buildGame(buildShots(38, 2))]);

        expect(formatSavePercentage(saves, shots)).toBe('.929');
    });

    it('counts final games only', () => {
        const games = [
            buildGame(buildShots(20, 0)),
            buildGame(buildShots(5, 3), { status: 'live', result: null, minutesPlayed: null }),
        ];

        expect(summarizeGames(games)).toEqual({
            gameCount: 1,
            shots: 20,
            saves: 20,
            goalsAgainst: 0,
            minutesPlayed: 45,
            goalsAgainstAverage: 0,
            shutoutCount: 1,
            record: { win: 1, loss: 0, tie: 0, otl: 0 },
        });
    });
});

describe('formatRecord', () => {
    it('orders the counts W-L-T-OTL', () => {
        expect(formatRecord({ otl: 1, tie: 2, loss: 4, win: 8 })).toBe('8-4-2-1');
    });
});
