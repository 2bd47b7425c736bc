import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { buildGame, buildShot, buildShots } from '../../__tests__/builders';
import { calculateHeatMap, getHeatLevel } from '../heatMap';

const GAME = buildGame([
    ...buildShots(5, 1, { x: 0.55, y: 0.85 }),
    ...buildShots(3, 0, { x: 0.1, y: 0.65 }),
    ...buildShots(1, 1, { x: 0.5, y: 0.3 }),
    ...buildShots(4, 3, { x: null, y: null }),
]);

describe('calculateHeatMap', () => {
    it('totals the shots of each cell in the view', () => {
        expect(calculateHeatMap([GAME], 'shots', 'defendingEnd').cells).toMatchObject([
            { index: 36, count: 3, saves: 3, goalsAgainst: 0, level: 2 },
            { index: 51, count: 6, saves: 5, goalsAgainst: 1, level: 5 },
        ]);
    });

    it('keeps only cells with a goal for the goals metric', () => {
        expect(calculateHeatMap([GAME], 'goalsAgainst', 'defendingEnd').cells).toMatchObject([{ index: 51, count: 1, shots: 6 }]);
    });

    it.each([
        ['shots', 'defendingEnd', 2, 7],
        ['goalsAgainst', 'defendingEnd', 1, 3],
        ['shots', 'full', 0, 7],
    ] as const)('counts the %s that the %s view leaves out', (metric, view, outsideViewCount, noLocationCount) => {
        expect(calculateHeatMap([GAME], metric, view)).toMatchObject({ outsideViewCount, noLocationCount });
    });

    it('assigns every location to exactly one cell', () => {
        const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
        const property = fc.property(fc.array(fc.record({ x: coordinate, y: coordinate })), (locations) => {
            const { cells } = calculateHeatMap([buildGame(locations.map(buildShot))], 'shots', 'full');

            expect(sumBy(cells, (cell) => cell.count)).toBe(locations.length);
        });

        fc.assert(property, { seed: 1 });
    });
});

describe('getHeatLevel', () => {
    it.each([
        [1, 0],
        [12, 0],
        [13, 1],
        [30, 2],
        [61, 5],
        [72, 5],
    ])('maps %s of a maximum of 72 to level %s', (count, expected) => {
        expect(getHeatLevel(count, 72)).toBe(expected);
    });
});
