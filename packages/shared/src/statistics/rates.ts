import { sumBy } from 'es-toolkit';

import { getRegulationMinutes } from '../domain/games';
import type { Game, GameFormat } from '../domain/types';

/** Shown for a rate whose denominator is zero. */
const NO_VALUE = '—';

/** Returns the save percentage in thousandths (915 for .915), with halves rounded up in integer arithmetic. */
export function calculateSaveThousandths(saves: number, shots: number): number | null {
    return shots === 0 ? null : Math.floor((saves * 2000 + shots) / (shots * 2));
}

/** Formats 915 as `.915` and 1000 as `1.000`. */
export function formatThousandths(thousandths: number): string {
    return (thousandths / 1000).toFixed(3).replace(/^0/, '');
}

export function formatSavePercentage(saves: number, shots: number): string {
    const thousandths = calculateSaveThousandths(saves, shots);
    return thousandths === null ? NO_VALUE : formatThousandths(thousandths);
}

/** Returns goals against per regulation game, each game weighted by its own length, or null when no minutes were played. */
export function calculateGoalsAgainstAverage(
    games: readonly (GameFormat & Pick<Game, 'goalsAgainst' | 'minutesPlayed'>)[]
): number | null {
    const minutesPlayed = sumBy(games, (game) => game.minutesPlayed ?? 0);
    return minutesPlayed === 0 ? null : sumBy(games, (game) => game.goalsAgainst * getRegulationMinutes(game)) / minutesPlayed;
}

/** Returns `value` in hundredths with halves rounded up. `toPrecision` removes the binary error of 1.005 × 100. */
export function roundToHundredths(value: number): number {
    return Math.round(Number((value * 100).toPrecision(12)));
}

export function formatGoalsAgainstAverage(goalsAgainstAverage: number | null): string {
    return goalsAgainstAverage === null ? NO_VALUE : (roundToHundredths(goalsAgainstAverage) / 100).toFixed(2);
}

export function formatShotsPerGame(shots: number, gameCount: number): string {
    return gameCount === 0 ? NO_VALUE : (Math.round((shots * 10) / gameCount) / 10).toFixed(1);
}
