import type { GameResult, GameWithShots } from '@creasebook/shared';
import { orderBy } from 'es-toolkit';
import moment from 'moment';

import { formatSaveCount } from '../../charts';
import { formatMatchup } from '../../formatting';
import type { Goaltender } from '../../state/sharing';
import { formatGameDate, formatInlineStartTime } from '../games/gameDescriptions';
import { groupGamesByPhase } from '../games/gameSchedule';

export interface GoaltenderActivity {
    /** The owner's id. */
    id: string;
    displayName: string;
    description: string;
    liveGame: GameWithShots | undefined;
    /** The `startAt` of the latest game that has begun, in milliseconds since the epoch, or 0. */
    latestStartTime: number;
}

const RESULT_VERBS: Record<GameResult, string> = { win: 'Won', loss: 'Lost', tie: 'Tied', otl: 'Lost in OT' };

function describeStartedGame(game: GameWithShots): string {
    return game.status === 'final' && game.result !== null
        ? `${RESULT_VERBS[game.result]} ${formatGameDate(game.startAt)} · ${formatSaveCount(game)}`
        : `Not finished · ${formatMatchup(game)}`;
}

/** Prefers a game in the coming week to a final result. */
function describeSchedule(latestGame: GameWithShots | undefined, nextGame: GameWithShots | undefined, now: Date): string {
    const isNextGameSoon = nextGame !== undefined && moment(nextGame.startAt).diff(now, 'weeks') === 0;
    if (latestGame && (latestGame.status === 'live' || !isNextGameSoon)) {
        return describeStartedGame(latestGame);
    }
    return nextGame ? `Next game ${formatInlineStartTime(nextGame, now)}` : 'No games yet';
}

/** `games` are ordered oldest first. */
export function getGoaltenderActivity(
    { ownerId, displayName }: Goaltender,
    games: readonly GameWithShots[],
    now: Date
): GoaltenderActivity {
    const {
        live: [liveGame],
        upcoming: [nextGame],
    } = groupGamesByPhase(games, now);
    const latestGame = games.findLast((game) => game.status !== 'scheduled');
    return {
        id: ownerId,
        displayName,
        description: liveGame ? 'Playing now' : describeSchedule(latestGame, nextGame, now),
        liveGame,
        latestStartTime: latestGame ? Date.parse(latestGame.startAt) : 0,
    };
}

export function sortByLatestGame(activities: readonly GoaltenderActivity[]): GoaltenderActivity[] {
    return orderBy(activities, ['latestStartTime', 'displayName'], ['desc', 'asc']);
}
