import { convertTouchToLocation, isBeyondFarBlueLine, isInsideBoards, mirrorLocation, RINK_VIEW_BOXES } from '../coordinates';

describe('isInsideBoards', () => {
    it.each([
        [0.5, 0.5, true],
        [0, 0.5, true],
        [0.5, 1, true],
        [0.12, 0.95, true],
        [0.01, 0.99, false],
        [0.99, 0.01, false],
        [1.01, 0.5, false],
    ])('for (%s, %s) returns %s', (x, y, expected) => {
        expect(isInsideBoards({ x, y })).toBe(expected);
    });
});

describe('convertTouchToLocation', () => {
    it.each([
        ['full', { width: 174, height: 404 }, { x: 43, y: 340 }],
        ['full', { width: 261, height: 606 }, { x: 64.5, y: 510 }],
        ['defendingEnd', { width: 348, height: 332 }, { x: 86, y: 204 }],
        ['defendingEnd', { width: 696, height: 664 }, { x: 172, y: 408 }],
    ] as const)('returns the same location for a face-off dot in the %s view at %j', (view, drawingSize, touch) => {
        expect(convertTouchToLocation(touch, drawingSize, RINK_VIEW_BOXES[view])).toEqual({ x: 0.2412, y: 0.845 });
    });

    it('returns null outside a rounded corner', () => {
        expect(convertTouchToLocation({ x: 4, y: 398 }, { width: 174, height: 404 }, RINK_VIEW_BOXES.full)).toBeNull();
    });
});

describe('isBeyondFarBlueLine', () => {
    it.each([
        [0.37, true],
        [0.38, false],
    ])('for y = %s returns %s', (y, expected) => {
        expect(isBeyondFarBlueLine({ x: 0.5, y })).toBe(expected);
    });
});

describe('mirrorLocation', () => {
    it('returns (1 − x, 1 − y) with four decimals', () => {
        expect(mirrorLocation({ x: 0.7, y: 0.1234 })).toEqual({ x: 0.3, y: 0.8766 });
    });
});
