import type { HeatMapCell } from '@creasebook/shared';

import { FIGURE_FONT_FAMILY } from '../styles/metrics';

interface LabelAttributes {
    x: number;
    y: number;
    fontSize: number;
    fontFamily: string;
}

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
