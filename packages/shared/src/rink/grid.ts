import { RINK, RINK_VIEW_BOXES, type RinkLocation, type RinkView } from './coordinates';
import type { Point, Rectangle } from './geometry';

const ROW_COUNT = 10;
const COLUMN_COUNT = 6;
const CELL_WIDTH = RINK.width / COLUMN_COUNT;
const CELL_HEIGHT = RINK.length / ROW_COUNT;
const CELL_GAP = 0.5;
const END_ROW_LABEL_OFFSETS_X = [2, 0, -1.7, 1.7, 0, -2];
const END_ROW_LABEL_OFFSET_Y = 5.5;

/** Heat map cells are indexed row by row, starting at the far end. */
export const CELL_COUNT = ROW_COUNT * COLUMN_COUNT;

/** A coordinate of 1 falls in the last row or column. */
export function getCellIndex(location: RinkLocation): number {
    const row = Math.min(Math.floor(location.y * ROW_COUNT), ROW_COUNT - 1);
    const column = Math.min(Math.floor(location.x * COLUMN_COUNT), COLUMN_COUNT - 1);
    return row * COLUMN_COUNT + column;
}

function getCellPosition(cellIndex: number): { row: number; column: number } {
    return { row: Math.floor(cellIndex / COLUMN_COUNT), column: cellIndex % COLUMN_COUNT };
}

/** Returns the cell's rectangle in feet, less the gap between cells. */
export function getCellBounds(cellIndex: number): Rectangle {
    const { row, column } = getCellPosition(cellIndex);
    return {
        x: column * CELL_WIDTH + CELL_GAP / 2,
        y: row * CELL_HEIGHT + CELL_GAP / 2,
        width: CELL_WIDTH - CELL_GAP,
        height: CELL_HEIGHT - CELL_GAP,
    };
}

/** Returns the centre of the cell's label in feet. In an end row it avoids the goal line, the crease and the corners. */
export function getCellLabelCenter(cellIndex: number): Point {
    const { row, column } = getCellPosition(cellIndex);
    const center = { x: (column + 0.5) * CELL_WIDTH, y: (row + 0.5) * CELL_HEIGHT };
    if (row > 0 && row < ROW_COUNT - 1) {
        return center;
    }
    return {
        x: center.x + (END_ROW_LABEL_OFFSETS_X[column] ?? 0),
        y: center.y + (row === 0 ? END_ROW_LABEL_OFFSET_Y : -END_ROW_LABEL_OFFSET_Y),
    };
}

export function isCellInView(cellIndex: number, view: RinkView): boolean {
    return getCellBounds(cellIndex).y >= RINK_VIEW_BOXES[view].y;
}
