import { formatSavePercentage, type HeatMapData, type HeatMapMetric, type ShotTotals } from '@creasebook/shared';

import { formatCount, formatNumber } from '../formatting';

export const METRIC_NOUNS: Record<HeatMapMetric, string> = { shots: 'shot', goalsAgainst: 'goal' };

/** "343 of 380" */
export function formatSaveCount(totals: ShotTotals): string {
    return `${formatNumber(totals.saves)} of ${formatNumber(totals.shots)}`;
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
