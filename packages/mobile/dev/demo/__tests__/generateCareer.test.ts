import { hasLocation, isInsideBoards, summarizeGames } from '@creasebook/shared';

import { generateCareer } from '../generateCareer';

const OPTIONS = { ownerId: '7d1f0c52-3b8e-4a61-9c44-5e2a8b7f6d10', gameCount: 101, today: new Date(2027, 0, 9, 12) };

function listIds(career) {
    return [...career.seasons, ...career.games, ...career.games.flatMap((game) => game.shotEvents)].map((record) => record.id);
}

describe('generateCareer', () => {
    it('returns an equal career for equal options', () => {
        expect(generateCareer(OPTIONS)).toEqual(generateCareer(OPTIONS));
    });

    it('returns gameCount games when the seasons do not divide it', () => {
        expect(generateCareer(OPTIONS).games).toHaveLength(101);
    });

    it('repeats no id within or between the careers of two owners', () => {
        const otherCareer = generateCareer({ ...OPTIONS, ownerId: '0b6c9e14-72af-4d35-8f09-1c3d5e7a9b24' });
        const ids = [...listIds(generateCareer(OPTIONS)), ...listIds(otherCareer)];

        expect(new Set(ids).size).toBe(ids.length);
    });

    it.each([new Date(2026, 8, 2), new Date(2026, 10, 1), new Date(2027, 6, 15)])('starts every game before %s', (today) => {
        const startTimes = generateCareer({ ...OPTIONS, today }).games.map((game) => Date.parse(game.startAt));

        expect(Math.max(...startTimes)).toBeLessThan(today.getTime());
    });

    it('locates every shot inside the boards', () => {
        const shots = generateCareer(OPTIONS).games.flatMap((game) => game.shotEvents);

        expect(shots.filter((shot) => !hasLocation(shot) || !isInsideBoards(shot))).toEqual([]);
    });

    it('gives a save percentage that is usual in youth hockey', () => {
        const { saves, shots } = summarizeGames(generateCareer(OPTIONS).games);

        expect(saves / shots).toBeGreaterThan(0.86);
        expect(saves / shots).toBeLessThan(0.92);
    });
});
