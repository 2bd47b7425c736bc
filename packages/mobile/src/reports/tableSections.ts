import { calculateDangerZoneTotals, calculatePeriodTotals, type GameWithShots, type KeyedTotals } from '@creasebook/shared';

import { html, type Markup } from './markup';
import { describeUncountedShots, TOTALS_COLUMNS } from '../charts';
import { DANGER_ZONE_LABELS, PERIOD_LABELS } from '../formatting';

function renderTotalsTable<Key extends string>(keyLabel: string, rows: KeyedTotals<Key>[], labels: Record<Key, string>): Markup {
    const renderRow = (row: KeyedTotals<Key>): Markup =>
        html`<tr>
            <th>${labels[row.key]}</th>
            ${TOTALS_COLUMNS.map(({ formatValue }) => html`<td class="figure">${formatValue(row)}</td>`)}
        </tr>`;
    return html`<table>
        <thead class="overline">
            <tr>
                <th>${keyLabel}</th>
                ${TOTALS_COLUMNS.map(({ label }) => html`<th>${label}</th>`)}
            </tr>
        </thead>
        <tbody>
            ${rows.map(renderRow)}
        </tbody>
    </table>`;
}

export function renderPeriodSection(games: readonly GameWithShots[]): Markup {
    return html`<section>
        <h2>By period</h2>
        ${renderTotalsTable('Period', calculatePeriodTotals(games), PERIOD_LABELS)}
    </section>`;
}

export function renderZoneSection(games: readonly GameWithShots[]): Markup {
    const zoneTotals = calculateDangerZoneTotals(games);
    return html`<section>
        <h2>By zone</h2>
        ${renderTotalsTable('Zone', zoneTotals, DANGER_ZONE_LABELS)}
        <p class="note">${describeUncountedShots(games, zoneTotals, 'location')}</p>
    </section>`;
}
