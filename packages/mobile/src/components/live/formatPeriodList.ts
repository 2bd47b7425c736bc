import type { Period } from '@creasebook/shared';

import { PERIOD_LABELS } from '../../formatting';

/** "P2" or "P1, P2 and OT". Hermes has no `Intl.ListFormat`. */
export function formatPeriodList(periods: readonly Period[]): string {
    const labels = periods.map((period) => PERIOD_LABELS[period]);
    return labels.length > 1 ? `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}` : labels.join('');
}
