import { formatSavePercentage, type ShotTotals } from '@creasebook/shared';

import { formatNumber } from '../formatting';

export const TOTALS_COLUMNS: { label: string; formatValue: (totals: ShotTotals) => string }[] = [
    { label: 'Shots', formatValue: (totals) => formatNumber(totals.shots) },
    { label: 'Saves', formatValue: (totals) => formatNumber(totals.saves) },
    { label: 'GA', formatValue: (totals) => formatNumber(totals.goalsAgainst) },
    { label: 'Save %', formatValue: (totals) => formatSavePercentage(totals.saves, totals.shots) },
];
