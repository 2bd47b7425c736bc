import { convertLocationToFeet, RINK, type RinkLocation } from './coordinates';

export const DANGER_ZONES = ['high', 'mid', 'perimeter'] as const;
export type DangerZone = (typeof DANGER_ZONES)[number];

const HIGH_DANGER_DISTANCE_FEET = 29;
const MID_DANGER_DISTANCE_FEET = 43;
/** The scoring area is a wedge that starts at the goal line with this half width, and widens by the slope per foot. */
const SCORING_AREA_HALF_WIDTH_FEET = 5;
const SCORING_AREA_SLOPE = 0.85;

export function getDangerZone(location: RinkLocation): DangerZone {
    const { x, y } = convertLocationToFeet(location);
    const lateral = Math.abs(x - RINK.centerX);
    const depth = RINK.goalLineY - y;
    const distance = Math.sqrt(lateral * lateral + depth * depth);
    const isInScoringArea = depth >= 0 && lateral <= SCORING_AREA_HALF_WIDTH_FEET + SCORING_AREA_SLOPE * depth;
    if (!isInScoringArea || distance > MID_DANGER_DISTANCE_FEET) {
        return 'perimeter';
    }
    return distance <= HIGH_DANGER_DISTANCE_FEET ? 'high' : 'mid';
}
