import type { GameWithShots } from '@creasebook/shared';

import { renderHeatMapSection } from './heatMapSection';
import { html, type Markup } from './markup';
import { REPORT_STYLES } from './reportStyles';
import { renderPeriodSection, renderZoneSection } from './tableSections';
import { renderTrendSection, type TrendSectionContent } from './trendSection';
import { LOGO_LAYERS, LOGO_VIEW_BOX } from '../styles/logo';

export interface ReportFigure {
    label: string;
    value: string;
}

interface ReportContent {
    overline: string;
    title: string;
    subtitle: string;
    /** The first figure has the accent colour. */
    figures: ReportFigure[];
    /** The games that the heat map and the tables cover. */
    games: readonly GameWithShots[];
    trend: TrendSectionContent;
}

const MAX_LARGE_TITLE_LENGTH = 30;

function renderLogo(): Markup {
    const paths = LOGO_LAYERS.map(
        ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
            html`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" />`
    );
    return html`<svg viewBox="${LOGO_VIEW_BOX}" stroke-linecap="round">${paths}</svg>`;
}

function renderFigure({ label, value }: ReportFigure): Markup {
    return html`<div>
        <div class="figure">${value}</div>
        <div class="overline">${label}</div>
    </div>`;
}

/** Returns a one-page HTML document that loads no resource, so it prints offline. */
export function renderReportPage({ overline, title, subtitle, figures, games, trend }: ReportContent): string {
    return html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <title>${title}</title>
                ${REPORT_STYLES}
            </head>
            <body>
                <header>
                    <div class="row">
                        <div>
                            <p>${overline}</p>
                            <h1 class="${title.length > MAX_LARGE_TITLE_LENGTH ? 'long' : ''}">${title}</h1>
                            <p>${subtitle}</p>
                        </div>
                        <div class="figure brand">${renderLogo()} Creasebook</div>
                    </div>
                    <div class="row scoreboard">${figures.map(renderFigure)}</div>
                </header>
                <main>
                    <div class="columns">
                        ${renderHeatMapSection(games)}
                        <div class="stack">${renderPeriodSection(games)} ${renderZoneSection(games)}</div>
                    </div>
                    ${renderTrendSection(trend)}
                    <p class="note">
                        Save % is saves ÷ shots. GAA is goals against per full game, at each game’s own length. In close is in front
                        of the net within 29 ft; mid range within 43 ft. Shootout attempts and empty-net goals are not counted.
                    </p>
                </main>
            </body>
        </html>`.source;
}
