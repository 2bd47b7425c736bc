import type { GameWithShots, Season } from '@creasebook/shared';
import { clamp, range } from 'es-toolkit';
import moment from 'moment';

import { generateGame, type GeneratorContext } from './generateGame';
import { SeededRandom } from './SeededRandom';

interface CareerOptions {
    /** A UUID. Record ids are derived from it, so the careers of different owners share no id. */
    ownerId: string;
    gameCount: number;
    /** By default, one season per 50 games, from 2 to 20. */
    seasonCount?: number;
    /** Every game is played before this day. */
    today?: Date;
}

export interface Career {
    /** Oldest first. */
    seasons: Season[];
    /** Final games, oldest first. */
    games: GameWithShots[];
}

const RANDOM_SEED = 3;
const DATE_FORMAT = 'YYYY-MM-DD';
const AGE_GROUPS = ['U11', 'U13', 'U13', 'U15', 'U15', 'U18', 'U18', 'U18'];
/** The goal rate falls steadily between these values, so the goaltender improves over the career. */
const FIRST_GOAL_RATE_FACTOR = 1.35;
const LAST_GOAL_RATE_FACTOR = 0.8;

function createIdGenerator(ownerId: string): () => string {
    let idCount = 0;
    return () => {
        idCount += 1;
        return ownerId.slice(0, 24) + idCount.toString(16).padStart(12, '0');
    };
}

function generateSeason(context: GeneratorContext, startYear: number, seasonIndex: number): Season {
    const createdAt = moment({ year: startYear, month: 8 }).toISOString();
    return {
        id: context.createId(),
        ownerId: context.ownerId,
        name: `${startYear}–${String(startYear + 1).slice(2)} ${AGE_GROUPS[seasonIndex] ?? 'Senior'}`,
        startDate: `${startYear}-09-01`,
        endDate: `${startYear + 1}-08-31`,
        createdAt,
        updatedAt: createdAt,
    };
}

/** Spreads `gameCount` afternoon games from late September to the end of March, or to yesterday if that is earlier. */
function generateStartTimes(season: Season, gameCount: number, today: Date): string[] {
    const firstGame = moment(season.startDate, DATE_FORMAT).add({ days: 24, hours: 16, minutes: 30 });
    const lastGame = moment.min(firstGame.clone().add(6, 'months'), moment(today).startOf('day'));
    const dayCount = lastGame.diff(firstGame, 'days');
    return range(1, gameCount + 1).map((gameNumber) =>
        firstGame
            .clone()
            .add(Math.floor((gameNumber * dayCount) / gameCount), 'days')
            .toISOString()
    );
}

/** Generates a youth goaltender's seasons and final games. Equal options give an equal career. */
export function generateCareer(options: CareerOptions): Career {
    const { ownerId, gameCount, seasonCount = clamp(Math.ceil(gameCount / 50), 2, 20), today = new Date() } = options;
    const context = { random: new SeededRandom(RANDOM_SEED), ownerId, createId: createIdGenerator(ownerId) };
    // A season that started in September has enough past days for its games from November on.
    const firstStartYear = moment(today).subtract(10, 'months').year() - seasonCount + 1;
    const seasons = range(seasonCount).map((index) => generateSeason(context, firstStartYear + index, index));
    const schedule = seasons.flatMap((season, index) => {
        const seasonGameCount = Math.floor((gameCount + index) / seasonCount);
        return generateStartTimes(season, seasonGameCount, today).map((startAt) => ({ seasonId: season.id, startAt }));
    });
    const improvementPerGame = (FIRST_GOAL_RATE_FACTOR - LAST_GOAL_RATE_FACTOR) / gameCount;
    const games = schedule.map((fields, index) =>
        generateGame(context, fields, FIRST_GOAL_RATE_FACTOR - index * improvementPerGame)
    );
    return { seasons, games };
}
