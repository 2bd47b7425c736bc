import {
    formatSavePercentage,
    type HeatMapCell,
    type HeatMapData,
    type HeatMapMetric,
    RINK,
    type ShotTotals,
    sumShotTotals,
} from '@creasebook/shared';
import { maxBy } from 'es-toolkit';

import { formatCount, formatNumber } from '../formatting';

const METRIC_NOUNS: Record<HeatMapMetric, string> = { shots: 'shot', goalsAgainst: 'goal' };

/** "343 of 380" or "No shots" */
export function formatSaveCount(totals: ShotTotals): string {
    return totals.shots === 0 ? 'No shots' : `${formatNumber(totals.saves)} of ${formatNumber(totals.shots)}`;
}

/** "12 shots, 11 saves, 1 goal, save percentage .917" */
export function describeTotals(totals: ShotTotals): string {
    if (totals.shots === 0) {
        return 'no shots';
    }
    return [
        formatCount(totals.shots, 'shot'),
        formatCount(totals.saves, 'save'),
        formatCount(totals.goalsAgainst, 'goal'),
        `save percentage ${formatSavePercentage(totals.saves, totals.shots)}`,
    ].join(', ');
}

/** "Not shown: 3 shots from farther out and 12 shots with no location." Returns null when both counts are zero. */
export function describeOmittedShots(
    counts: Pick<HeatMapData, 'outsideViewCount' | 'noLocationCount'>,
    metric: HeatMapMetric
): string | null {
    const noun = METRIC_NOUNS[metric];
    const phrases = [
        counts.outsideViewCount > 0 && `${formatCount(counts.outsideViewCount, noun)} from farther out`,
        counts.noLocationCount > 0 && `${formatCount(counts.noLocationCount, noun)} with no location`,
    ].filter(Boolean);
    return phrases.length > 0 ? `Not shown: ${phrases.join(' and ')}.` : null;
}

/** "Not counted: 12 shots with no location." Returns null when `rows` contain every shot of `games`. */
export function describeUncountedShots(
    games: readonly ShotTotals[],
    rows: readonly ShotTotals[],
    missingField: 'location' | 'type'
): string | null {
    const uncountedShotCount = sumShotTotals(games).shots - sumShotTotals(rows).shots;
    return uncountedShotCount > 0 ? `Not counted: ${formatCount(uncountedShotCount, 'shot')} with no ${missingField}.` : null;
}

/** "19 ft from the goal line, 7 ft right of centre", as drawn on the screen. */
export function describeCellPosition({ bounds }: HeatMapCell): string {
    const depth = Math.round(Math.abs(RINK.goalLineY - bounds.y - bounds.height / 2));
    const lateral = Math.round(bounds.x + bounds.width / 2 - RINK.centerX);
    return `${depth} ft from the goal line, ${Math.abs(lateral)} ft ${lateral < 0 ? 'left' : 'right'} of centre`;
}

/** Describes the cell with the maximum count, or the reason that the map is empty. */
export function describeHeatMap(heatMap: HeatMapData, metric: HeatMapMetric): string {
    const noun = METRIC_NOUNS[metric];
    const maxCountCell = maxBy(heatMap.cells, (cell) => cell.count);
    if (maxCountCell) {
        return `The most ${noun}s came from ${describeCellPosition(maxCountCell)}`;
    }
    return heatMap.outsideViewCount + heatMap.noLocationCount > 0 ? `No ${noun}s to show here` : `No ${noun}s against`;
}
