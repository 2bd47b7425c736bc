import { calculateTrend, type GameWithShots } from '@creasebook/shared';

import { html, type Markup } from './markup';
import { calculateTrendLayout, type TrendLayout } from '../charts';
import { lightColors as colors } from '../styles/colors';

export interface TrendSectionContent {
    title: string;
    games: readonly GameWithShots[];
    highlightedGameId?: string;
}

const CHART_SIZE = { width: 680, height: 190 };

function renderAxes({ plot, valueTicks, dateTicks, gridPath }: TrendLayout): Markup {
    const valueAxis = valueTicks.map(
        ({ position, label }) => html`<text x="${plot.left - 6}" y="${position + 4}" text-anchor="end">${label}</text>`
    );
    const dateAxis = dateTicks.map(
        ({ position, label }) => html`<text x="${position}" y="${plot.bottom + 20}" text-anchor="middle">${label}</text>`
    );
    return html`<g font-size="11" fill="${colors.onSurfaceVariant}"
        ><path d="${gridPath}" stroke="${colors.outlineVariant}" />${valueAxis}${dateAxis}</g
    >`;
}

function renderSeries({ gameLinePath, averagePath, markersPath, style }: TrendLayout): Markup {
    return html`<g fill="none" stroke="${colors.save}" stroke-linecap="round" stroke-linejoin="round">
        <path d="${gameLinePath}" stroke-opacity="0.5" stroke-width="1.25" />
        <path d="${markersPath}" stroke-opacity="${style.markerOpacity}" stroke-width="${style.markerDiameter}" />
        <path d="${averagePath}" stroke="${colors.trendAverage}" stroke-width="${style.averageWidth}" />
    </g>`;
}

export function renderTrendSection({ title, games, highlightedGameId }: TrendSectionContent): Markup {
    const points = calculateTrend(games);
    if (points.length === 0) {
        return html`<section>
            <h2>${title}</h2>
            <p class="note">No shots yet.</p>
        </section>`;
    }
    const layout = calculateTrendLayout(points, CHART_SIZE);
    const highlight = layout.markers[points.findIndex((point) => point.game.id === highlightedGameId)];
    return html`<section>
        <div class="row">
            <h2>${title}</h2>
            <p class="note legend">
                <span class="swatch dot" style="background: ${colors.save}"></span> Each game${highlight && ' (this one circled)'}
                <span class="swatch line" style="background: ${colors.trendAverage}"></span> 5-game average
            </p>
        </div>
        <svg viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}">
            ${renderAxes(layout)} ${renderSeries(layout)}
            ${highlight && html`<circle cx="${highlight.x}" cy="${highlight.y}" r="8" fill="none" stroke="${colors.save}" stroke-width="2" />`}
        </svg>
    </section>`;
}
