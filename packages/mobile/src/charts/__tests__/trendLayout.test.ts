import { calculateTrend } from '@creasebook/shared';
import { buildCareer, buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';

import { calculateTrendLayout } from '../trendLayout';

const TYPICAL_GAME = buildGame(buildShots(9, 1));

function calculateLayout(games) {
    return calculateTrendLayout(calculateTrend(buildCareer({ 2025: games }).games), { width: 320, height: 200 });
}

const getLabels = (ticks) => ticks.map((tick) => tick.label);

describe('calculateTrendLayout', () => {
    it('starts the axis at .800 when every game is above it', () => {
        expect(getLabels(calculateLayout([TYPICAL_GAME]).valueTicks)).toEqual(['.800', '.850', '.900', '.950', '1.000']);
    });

    it.each([
        [5, '.500'],
        [0, '.000'],
    ])('extends the axis to a game with %s saves on 10 shots', (saveCount, expectedLabel) => {
        const { valueTicks, markers } = calculateLayout([TYPICAL_GAME, buildGame(buildShots(saveCount, 10 - saveCount))]);

        expect(valueTicks[0]).toEqual({ label: expectedLabel, position: markers[1].y });
    });

    it('centres and labels a single game', () => {
        expect(calculateLayout([TYPICAL_GAME]).dateTicks).toEqual([{ label: 'Oct 1', position: 177 }]);
    });

    it('labels evenly spaced games, ending with the latest', () => {
        expect(getLabels(calculateLayout(Array(15).fill(TYPICAL_GAME)).dateTicks)).toEqual(['Oct 3', 'Oct 7', 'Oct 11', 'Oct 15']);
    });

    it('labels months and years when the games span over a year', () => {
        expect(calculateLayout(Array(500).fill(TYPICAL_GAME)).dateTicks.at(-1).label).toBe('Feb 2027');
    });

    it('omits the line between games when there are too many to tell apart', () => {
        expect(calculateLayout(Array(60).fill(TYPICAL_GAME)).gameLinePath).toBe('');
    });
});
