import { formatSavePercentage, type ShotTotals } from '@creasebook/shared';

import { formatNumber } from '../formatting';

interface TotalsColumn {
    label: string;
    relativeWidth: number;
    formatValue: (totals: ShotTotals) => string;
}

export const TOTALS_COLUMNS: TotalsColumn[] = [
    { label: 'Shots', relativeWidth: 1, formatValue: (totals) => formatNumber(totals.shots) },
    { label: 'Saves', relativeWidth: 1.1, formatValue: (totals) => formatNumber(totals.saves) },
    { label: 'GA', relativeWidth: 0.9, formatValue: (totals) => formatNumber(totals.goalsAgainst) },
    { label: 'Save %', relativeWidth: 1.25, formatValue: (totals) => formatSavePercentage(totals.saves, totals.shots) },
];
