import type { GamesSummary, Season } from '@creasebook/shared';

import { formatCount, formatDate } from '../../formatting';

/** "Sep 1, 2026 – Aug 31, 2027" */
export function formatSeasonDates({ startDate, endDate }: Season): string {
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** "14 played · 380 shots" */
export function describeSeasonSummary({ gameCount, shots }: GamesSummary): string {
    return `${gameCount} played · ${formatCount(shots, 'shot')}`;
}
