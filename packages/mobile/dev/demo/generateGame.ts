import {
    calculateShotTotals,
    DEFAULT_GAME_FORMAT,
    type Game,
    type GameResult,
    type GameWithShots,
    getRegulationPeriods,
    HOME_AWAY_VALUES,
    type Period,
} from '@creasebook/shared';

import { generateShot } from './generateShot';
import type { SeededRandom } from './SeededRandom';

export interface GeneratorContext {
    random: SeededRandom;
    ownerId: string;
    createId: () => string;
}

const OPPONENTS = [
    'Harbour Hawks',
    'Valley Storm',
    'Eastview Kings',
    'Northside Wolves',
    'Lakeshore Lynx',
    'Ridgeway Rockets',
    'Pine Creek Bears',
    'Westgate Flyers',
] as const;

const SHOT_INTERVAL_MS = 2 * 60 * 1000;
const SPLIT_GAME_PROBABILITY = 0.1;
const SHUTOUT_PROBABILITY = 0.03;

function generateResult(random: SeededRandom, goalsAgainst: number): GameResult {
    const goalsFor = Math.max(0, Math.round(random.nextNormal(3.4, 1.6)));
    if (goalsFor === goalsAgainst) {
        return 'tie';
    }
    if (goalsFor > goalsAgainst) {
        return 'win';
    }
    return goalsFor === goalsAgainst - 1 && random.nextBoolean(0.4) ? 'otl' : 'loss';
}

function generateShotPeriods(random: SeededRandom, playedPeriods: Period[]): Period[] {
    return playedPeriods.flatMap((period) => Array<Period>(Math.max(2, Math.round(random.nextNormal(9, 2.5)))).fill(period));
}

/** Generates a final game. `goalRateFactor` is passed to `generateShot`. */
export function generateGame(
    context: GeneratorContext,
    fields: Pick<Game, 'seasonId' | 'startAt'>,
    goalRateFactor: number
): GameWithShots {
    const { random, ownerId, createId } = context;
    const gameId = createId();
    const getTimestamp = (shotIndex: number): string =>
        new Date(Date.parse(fields.startAt) + shotIndex * SHOT_INTERVAL_MS).toISOString();
    const playedPeriods = getRegulationPeriods(random.nextBoolean(SPLIT_GAME_PROBABILITY) ? 2 : 3);
    const gameGoalRateFactor = random.nextBoolean(SHUTOUT_PROBABILITY) ? 0 : goalRateFactor;
    const shotEvents = generateShotPeriods(random, playedPeriods).map((period, index) => ({
        ...generateShot(random, gameGoalRateFactor),
        id: createId(),
        gameId,
        ownerId,
        period,
        deviceId: null,
        createdAt: getTimestamp(index),
        updatedAt: getTimestamp(index),
    }));
    const totals = calculateShotTotals(shotEvents);
    return {
        ...fields,
        ...DEFAULT_GAME_FORMAT,
        ...totals,
        id: gameId,
        ownerId,
        opponent: random.pickItem(OPPONENTS),
        homeAway: random.pickItem(HOME_AWAY_VALUES),
        status: 'final',
        result: generateResult(random, totals.goalsAgainst),
        minutesPlayed: playedPeriods.length * DEFAULT_GAME_FORMAT.periodLengthMin,
        updatedAt: getTimestamp(shotEvents.length),
        shotEvents,
    };
}
