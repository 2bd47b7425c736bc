import type { HeatMapCell } from '@creasebook/shared';

import { FIGURE_FONT_FAMILY } from '../styles/metrics';

interface LabelAttributes {
    x: number;
    y: number;
    fontSize: number;
    fontFamily: string;
}

export const CELL_CORNER_RADIUS = 1.2;
/** The stroke around a count, in the cell's colour, that hides the rink markings behind the digits. */
export const CELL_LABEL_HALO_WIDTH = 2.2;

/** Half the digit height as a fraction of the font size. Shifting the baseline by it centres the label on every platform. */
const BASELINE_OFFSET_RATIO = 0.35;

/** Returns the SVG text attributes, in feet, of the cell's count. */
export function getCellLabelAttributes(cell: HeatMapCell): LabelAttributes {
    const fontSize = cell.count < 1000 ? 5.4 : 4.2;
    return {
        x: cell.labelCenter.x,
        y: cell.labelCenter.y + fontSize * BASELINE_OFFSET_RATIO,
        fontSize,
        fontFamily: FIGURE_FONT_FAMILY,
    };
}
