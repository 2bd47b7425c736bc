import { minBy } from 'es-toolkit';

import type { ShotEvent } from '../domain/types';
import { convertFeetToLocation, convertLocationToFeet, hasLocation, type RinkLocation } from '../rink/coordinates';

export const RINK_AREAS = [
    'in_front',
    'slot',
    'left_circle',
    'right_circle',
    'left_point',
    'right_point',
    'behind_net',
    'neutral_zone',
] as const;

export type RinkArea = (typeof RINK_AREAS)[number];

/** The location that is stored for a shot entered by area name. Left and right are as drawn. */
export const RINK_AREA_LOCATIONS: Record<RinkArea, RinkLocation> = {
    in_front: convertFeetToLocation({ x: 42.5, y: 181 }),
    slot: convertFeetToLocation({ x: 42.5, y: 165 }),
    left_circle: convertFeetToLocation({ x: 22, y: 166 }),
    right_circle: convertFeetToLocation({ x: 63, y: 166 }),
    left_point: convertFeetToLocation({ x: 17, y: 132 }),
    right_point: convertFeetToLocation({ x: 68, y: 132 }),
    behind_net: convertFeetToLocation({ x: 42.5, y: 196 }),
    neutral_zone: convertFeetToLocation({ x: 42.5, y: 121 }),
};

function calculateDistanceFeet(first: RinkLocation, second: RinkLocation): number {
    const offset = convertLocationToFeet({ x: first.x - second.x, y: first.y - second.y });
    return Math.hypot(offset.x, offset.y);
}

/** Returns the shot nearest to `location` within `maxDistanceFeet`. Of equally near shots, the last one is returned. */
export function findNearestShot(
    shots: readonly ShotEvent[],
    location: RinkLocation,
    maxDistanceFeet: number
): ShotEvent | undefined {
    const candidates = shots.filter(hasLocation).filter((shot) => calculateDistanceFeet(shot, location) <= maxDistanceFeet);
    return minBy(candidates.reverse(), (shot) => calculateDistanceFeet(shot, location));
}
