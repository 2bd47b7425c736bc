import { sumBy } from 'es-toolkit';

import { calculateGoalsAgainstAverage } from './rates';
import { sumShotTotals } from './totals';
import { GAME_RESULTS } from '../domain/constants';
import { isShutout } from '../domain/games';
import type { Game, GameResult, ShotTotals } from '../domain/types';

export type TeamRecord = Record<GameResult, number>;

export interface GamesSummary extends ShotTotals {
    gameCount: number;
    minutesPlayed: number;
    goalsAgainstAverage: number | null;
    shutoutCount: number;
    record: TeamRecord;
}

function calculateRecord(games: readonly Game[]): TeamRecord {
    const countResult = (result: GameResult): number => games.filter((game) => game.result === result).length;
    return { win: countResult('win'), loss: countResult('loss'), tie: countResult('tie'), otl: countResult('otl') };
}

/** Returns the totals, rates and record of `games`. Scheduled and live games are ignored. */
export function summarizeGames(games: readonly Game[]): GamesSummary {
    const finalGames = games.filter((game) => game.status === 'final');
    return {
        ...sumShotTotals(finalGames),
        gameCount: finalGames.length,
        minutesPlayed: sumBy(finalGames, (game) => game.minutesPlayed ?? 0),
        goalsAgainstAverage: calculateGoalsAgainstAverage(finalGames),
        shutoutCount: finalGames.filter(isShutout).length,
        record: calculateRecord(finalGames),
    };
}

/** Formats as W-L-T-OTL, for example `8-4-1-1`. */
export function formatRecord(record: TeamRecord): string {
    return GAME_RESULTS.map((result) => record[result]).join('-');
}
