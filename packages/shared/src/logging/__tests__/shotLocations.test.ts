import { buildShot } from '../../__tests__/builders';
import { isInsideBoards } from '../../rink/coordinates';
import { findNearestShot, RINK_AREA_LOCATIONS, RINK_AREAS } from '../shotLocations';

describe('findNearestShot', () => {
    const location = { x: 0.5, y: 0.8 };

    it('measures distance in feet, not in normalized coordinates', () => {
        const shots = [buildShot({ id: '4 ft away', x: 0.5, y: 0.82 }), buildShot({ id: '2.55 ft away', x: 0.53, y: 0.8 })];

        expect(findNearestShot(shots, location, 5)?.id).toBe('2.55 ft away');
    });

    it('returns the later of two shots at one location', () => {
        const shots = [buildShot({ id: 'earlier', ...location }), buildShot({ id: 'later', ...location })];

        expect(findNearestShot(shots, location, 5)?.id).toBe('later');
    });

    it('returns undefined when no shot is within the maximum distance', () => {
        expect(findNearestShot([buildShot({ x: 0.5, y: 0.83 })], location, 5)).toBeUndefined();
    });
});

it.each(RINK_AREAS)('locates the area %s inside the boards', (area) => {
    expect(isInsideBoards(RINK_AREA_LOCATIONS[area])).toBe(true);
});
