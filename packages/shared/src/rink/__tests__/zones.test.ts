import { getDangerZone } from '../dangerZones';
import { getCellIndex } from '../grid';
import { getNetZoneBounds } from '../net';

describe('getDangerZone', () => {
    it.each([
        [0.5, 0.895, 'high'],
        [0.5, 0.805, 'high'],
        [0.5, 0.8, 'high'],
        [0.5, 0.795, 'mid'],
        [0.5, 0.735, 'mid'],
        [0.5, 0.73, 'mid'],
        [0.5, 0.725, 'perimeter'],
        [0.9118, 0.845, 'perimeter'],
        [0.5, 0.97, 'perimeter'],
    ])('classifies (%s, %s) as %s', (x, y, expected) => {
        expect(getDangerZone({ x, y })).toBe(expected);
    });
});

describe('getCellIndex', () => {
    it.each([
        [0, 0, 0],
        [1, 0, 5],
        [0.4999, 0.6999, 38],
        [0.5, 0.7, 45],
        [1, 1, 59],
    ])('maps (%s, %s) to cell %s', (x, y, expected) => {
        expect(getCellIndex({ x, y })).toBe(expected);
    });
});

describe('getNetZoneBounds', () => {
    it("draws a left-hand glove on the shooter's right", () => {
        const bounds = getNetZoneBounds('left');

        expect(bounds.glove_high.x).toBeGreaterThan(bounds.blocker_high.x);
    });

    it("draws a right-hand glove on the shooter's left", () => {
        const bounds = getNetZoneBounds('right');

        expect(bounds.glove_low.x).toBeLessThan(bounds.blocker_low.x);
    });
});
