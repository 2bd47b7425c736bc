import {
    convertFeetToLocation,
    type DangerZone,
    getDangerZone,
    isInsideBoards,
    type NetZone,
    type Point,
    type RinkLocation,
    type ShotEvent,
    type ShotType,
} from '@creasebook/shared';

import type { SeededRandom } from './SeededRandom';

/** A cluster of shot locations. `center` and `deviation` are in feet. */
interface ShotCluster {
    probability: number;
    center: Point;
    deviation: Point;
    shotTypes: [ShotType, ...ShotType[]];
}

/** In order: the crease, the slot, both face-off circles, both points and the neutral zone. */
const SHOT_CLUSTERS: [ShotCluster, ...ShotCluster[]] = [
    { probability: 0.2, center: { x: 42.5, y: 180 }, deviation: { x: 5, y: 3 }, shotTypes: ['rebound', 'backhand', 'deflection'] },
    { probability: 0.27, center: { x: 42.5, y: 164 }, deviation: { x: 8, y: 7 }, shotTypes: ['wrist', 'snap', 'breakaway'] },
    { probability: 0.17, center: { x: 21, y: 164 }, deviation: { x: 7, y: 8 }, shotTypes: ['wrist', 'snap'] },
    { probability: 0.16, center: { x: 64, y: 164 }, deviation: { x: 7, y: 8 }, shotTypes: ['wrist'] },
    { probability: 0.09, center: { x: 24, y: 137 }, deviation: { x: 10, y: 6 }, shotTypes: ['slap', 'wrist'] },
    { probability: 0.09, center: { x: 61, y: 137 }, deviation: { x: 10, y: 6 }, shotTypes: ['slap', 'wrist'] },
    { probability: 0.02, center: { x: 42.5, y: 108 }, deviation: { x: 20, y: 12 }, shotTypes: ['slap'] },
];

const NET_ZONE_SAMPLES: [NetZone, ...NetZone[]] = [
    'glove_high',
    'glove_high',
    'glove_low',
    'blocker_high',
    'blocker_low',
    'blocker_low',
    'blocker_low',
    'five_hole',
];

const GOAL_PROBABILITIES: Record<DangerZone, number> = { high: 0.19, mid: 0.08, perimeter: 0.04 };
/** Shot type and net zone are optional, and the person logging often skips them. */
const OPTIONAL_FIELD_PROBABILITY = 0.75;

function generateLocation(random: SeededRandom, cluster: ShotCluster): RinkLocation {
    const location = convertFeetToLocation({
        x: random.nextNormal(cluster.center.x, cluster.deviation.x),
        y: random.nextNormal(cluster.center.y, cluster.deviation.y),
    });
    return isInsideBoards(location) ? location : generateLocation(random, cluster);
}

/** `goalRateFactor` scales the probability of a goal: 1 gives a save percentage near .895, and 0 gives only saves. */
export function generateShot(
    random: SeededRandom,
    goalRateFactor: number
): Pick<ShotEvent, 'x' | 'y' | 'outcome' | 'shotType' | 'netZone'> {
    const cluster = random.pickWeightedItem(SHOT_CLUSTERS);
    const location = generateLocation(random, cluster);
    const isGoal = random.nextBoolean(GOAL_PROBABILITIES[getDangerZone(location)] * goalRateFactor);
    return {
        ...location,
        outcome: isGoal ? 'goal' : 'save',
        shotType: random.nextBoolean(OPTIONAL_FIELD_PROBABILITY) ? random.pickItem(cluster.shotTypes) : null,
        netZone: isGoal && random.nextBoolean(OPTIONAL_FIELD_PROBABILITY) ? random.pickItem(NET_ZONE_SAMPLES) : null,
    };
}
