import {
    formatGoalsAgainstAverage,
    formatMinutes,
    formatRecord,
    formatSavePercentage,
    type GameWithShots,
    getRegulationMinutes,
    isShutout,
    type Season,
    type ShotTotals,
    summarizeGames,
} from '@creasebook/shared';
import moment from 'moment';

import { renderReportPage, type ReportFigure } from './reportPage';
import { formatCount, formatDate, formatLongDate, formatMatchup, formatNumber, RESULT_LABELS } from '../formatting';

export interface Report {
    fileName: string;
    html: string;
}

export interface ReportSource {
    goaltenderName: string;
    /** The goaltender's final games of every season, oldest first. */
    finalGames: readonly GameWithShots[];
}

function buildShotFigures(totals: ShotTotals): ReportFigure[] {
    return [
        { label: 'Save %', value: formatSavePercentage(totals.saves, totals.shots) },
        { label: 'Shots', value: formatNumber(totals.shots) },
        { label: 'Saves', value: formatNumber(totals.saves) },
        { label: 'GA', value: formatNumber(totals.goalsAgainst) },
    ];
}

/** `game` must be final. Its trend covers its season up to and including it. */
export function buildGameReport({ goaltenderName, finalGames }: ReportSource, game: GameWithShots): Report {
    const seasonGames = finalGames.filter(({ seasonId }) => seasonId === game.seasonId);
    const trendGames = seasonGames.slice(0, seasonGames.findIndex(({ id }) => id === game.id) + 1);
    const details = [game.result && RESULT_LABELS[game.result], isShutout(game) && 'Shutout', formatLongDate(game.startAt)];
    return {
        fileName: `creasebook-game-${moment(game.startAt).format('YYYY-MM-DD')}.pdf`,
        html: renderReportPage({
            overline: `Game report · ${goaltenderName}`,
            title: formatMatchup(game),
            subtitle: details.filter(Boolean).join(' · '),
            figures: [
                ...buildShotFigures(game),
                { label: `of ${getRegulationMinutes(game)} min`, value: formatMinutes(game.minutesPlayed ?? 0) },
            ],
            games: [game],
            trend: { title: 'Save % in the season so far', games: trendGames, highlightedGameId: game.id },
        }),
    };
}

export function buildSeasonReport({ goaltenderName, finalGames }: ReportSource, season: Season): Report {
    const games = finalGames.filter((game) => game.seasonId === season.id);
    const summary = summarizeGames(games);
    const details = [
        formatCount(summary.gameCount, 'game'),
        formatCount(summary.shutoutCount, 'shutout'),
        `${formatDate(season.startDate)} – ${formatDate(season.endDate)}`,
    ];
    return {
        fileName: `creasebook-season-${season.startDate}.pdf`,
        html: renderReportPage({
            overline: `Season report · ${goaltenderName}`,
            title: season.name,
            subtitle: details.join(' · '),
            figures: [
                ...buildShotFigures(summary),
                { label: 'GAA', value: formatGoalsAgainstAverage(summary.goalsAgainstAverage) },
                { label: 'W-L-T-OTL', value: formatRecord(summary.record) },
            ],
            games,
            trend: { title: 'Save % game by game', games },
        }),
    };
}
