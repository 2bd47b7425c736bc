import {
    calculateHeatMap,
    END_MARKINGS,
    formatViewBox,
    type GameWithShots,
    type HeatMapCell,
    RINK_OUTLINE_PATH,
    RINK_VIEW_BOXES,
    type RinkMarking,
} from '@creasebook/shared';

import { html, type Markup } from './markup';
import { CELL_CORNER_RADIUS, CELL_LABEL_HALO_WIDTH, describeOmittedShots, getCellLabelAttributes, getRinkPalette } from '../charts';
import { lightColors as colors } from '../styles/colors';

function renderMarking({ path, fill, stroke, strokeWidth = 0 }: RinkMarking): Markup {
    const palette = getRinkPalette(colors);
    return html`<path
        d="${path}"
        fill="${fill ? palette[fill] : 'none'}"
        stroke="${stroke ? palette[stroke] : 'none'}"
        stroke-width="${strokeWidth}"
    />`;
}

function renderCellFill({ bounds, level }: HeatMapCell): Markup {
    const { x, y, width, height } = bounds;
    return html`<rect
        x="${x}"
        y="${y}"
        width="${width}"
        height="${height}"
        rx="${CELL_CORNER_RADIUS}"
        fill="${colors.heatScale[level]?.fill}"
    />`;
}

function renderCellCount(cell: HeatMapCell): Markup {
    const { x, y, fontSize, fontFamily } = getCellLabelAttributes(cell);
    const heatColors = colors.heatScale[cell.level];
    return html`<text
        x="${x}"
        y="${y}"
        font-size="${fontSize}"
        font-family="${fontFamily}"
        fill="${heatColors?.text}"
        stroke="${heatColors?.fill}"
    >
        ${cell.count}
    </text>`;
}

export function renderHeatMapSection(games: readonly GameWithShots[]): Markup {
    const heatMap = calculateHeatMap(games, 'shots', 'defendingEnd');
    const swatches = colors.heatScale.map(({ fill }) => html`<span class="swatch" style="background: ${fill}"></span>`);
    return html`<section>
        <h2>Where the shots came from</h2>
        <svg viewBox="${formatViewBox(RINK_VIEW_BOXES.defendingEnd)}">
            <clipPath id="boards"><path d="${RINK_OUTLINE_PATH}" /></clipPath>
            <path d="${RINK_OUTLINE_PATH}" fill="${colors.ice}" />
            <g clip-path="url(#boards)">${heatMap.cells.map(renderCellFill)}</g>
            ${END_MARKINGS.map(renderMarking)}
            <path d="${RINK_OUTLINE_PATH}" fill="none" stroke="${colors.boards}" />
            <g text-anchor="middle" paint-order="stroke" stroke-width="${CELL_LABEL_HALO_WIDTH}" stroke-linejoin="round">
                ${heatMap.cells.map(renderCellCount)}
            </g>
        </svg>
        <p class="note legend">Fewer ${swatches} More</p>
        <p class="note">${describeOmittedShots(heatMap, 'shots')}</p>
    </section>`;
}
