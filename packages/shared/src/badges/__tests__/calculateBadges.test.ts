import { calculateBadges, findNewestAward, findNextBadge, listBadgeAwards } from '../calculateBadges';
import badgeCases from './badgeCases.json';
import { createCaseGames } from './createCaseGames';

const createSaves = (count: number) => ({ period: '1', outcome: 'save', count });
const GOAL = { period: '1', outcome: 'goal', count: 1 };

describe('calculateBadges', () => {
    it.each(badgeCases)('$name', ({ games, expected }) => {
        const awards = listBadgeAwards(calculateBadges(createCaseGames(games)));

        const entries = awards.map(({ badge, gameId, value }) => [badge.key, { gameIndex: Number(gameId), value }]);
        expect(Object.fromEntries(entries)).toEqual(expected);
    });

    it('sets earnedAt to the startAt of the game that earned the badge', () => {
        const statuses = calculateBadges(createCaseGames([{ shots: [GOAL] }, { shots: [createSaves(10), GOAL] }]));

        expect(listBadgeAwards(statuses)).toMatchObject([{ earnedAt: '2026-10-02T12:00:00.000Z' }]);
    });

    it('reports the best streak, not the current one, as progress', () => {
        const statuses = calculateBadges(createCaseGames([{ shots: [createSaves(38), GOAL, createSaves(2)] }]));

        const streakStatuses = statuses.filter(({ badge }) => badge.family === 'save_streak');
        expect(streakStatuses.map(({ progress }) => progress)).toEqual([10, 25, 38]);
    });
});

describe('findNewestAward', () => {
    it('returns the award of the latest game', () => {
        const statuses = calculateBadges(createCaseGames([{ shots: [createSaves(5)] }, { shots: [createSaves(5), GOAL] }]));

        expect(findNewestAward(statuses)?.badge.key).toBe('save_streak_10');
    });

    it('prefers the shutout among the awards of one game', () => {
        const statuses = calculateBadges(createCaseGames([{ shots: [createSaves(25)] }]));

        expect(findNewestAward(statuses)?.badge.key).toBe('shutout');
    });
});

describe('findNextBadge', () => {
    it('returns the locked badge that is nearest to completion', () => {
        const statuses = calculateBadges(createCaseGames([{ repeatCount: 8, shots: [createSaves(3), GOAL] }]));

        expect(findNextBadge(statuses)).toMatchObject({ badge: { key: 'games_played_10' }, progress: 8 });
    });

    it('suggests the first streak to a goaltender with no games', () => {
        expect(findNextBadge(calculateBadges([]))?.badge.key).toBe('save_streak_10');
    });

    it('returns undefined when all 13 badges are earned', () => {
        const statuses = calculateBadges(createCaseGames([{ repeatCount: 100, shots: [createSaves(10)] }]));

        expect(findNextBadge(statuses)).toBeUndefined();
    });
});
