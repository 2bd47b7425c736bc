import { calculateSlideDistance } from '../calculateSlideDistance';

/** The full rink at 2 points per foot. Its net label ends 424 points from the top. */
const LAYOUT = {
    frame: { x: 0, y: 0, width: 174, height: 404 },
    viewBox: { x: -1, y: -1, width: 87, height: 202 },
    pointsPerFoot: 2,
};

it('returns 0 when the whole rink is visible', () => {
    expect(calculateSlideDistance(LAYOUT, { x: 0.5, y: 0.99 }, 424)).toBe(0);
});

it('shows the own end together with a location near it', () => {
    expect(calculateSlideDistance(LAYOUT, { x: 0.5, y: 0.7 }, 300)).toBe(124);
});

it('shows only the location when the own end does not fit with it', () => {
    expect(calculateSlideDistance(LAYOUT, { x: 0.5, y: 0.7 }, 150)).toBe(188);
});

it('returns 0 for a visible location at the far end', () => {
    expect(calculateSlideDistance(LAYOUT, { x: 0.5, y: 0.1 }, 300)).toBe(0);
});
