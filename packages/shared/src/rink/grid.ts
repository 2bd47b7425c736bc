import { RINK, RINK_VIEW_BOXES, type Rectangle, type RinkLocation, type RinkView } from './coordinates';

const ROW_COUNT = 10;
const COLUMN_COUNT = 6;

/** Heat map cells are indexed row by row, starting at the far end. */
export const CELL_COUNT = ROW_COUNT * COLUMN_COUNT;

/** A coordinate of 1 falls in the last row or column. */
export function getCellIndex(location: RinkLocation): number {
    const row = Math.min(Math.floor(location.y * ROW_COUNT), ROW_COUNT - 1);
    const column = Math.min(Math.floor(location.x * COLUMN_COUNT), COLUMN_COUNT - 1);
    return row * COLUMN_COUNT + column;
}

/** Returns the cell's rectangle in feet. */
export function getCellBounds(cellIndex: number): Rectangle {
    const width = RINK.width / COLUMN_COUNT;
    const height = RINK.length / ROW_COUNT;
    return { x: (cellIndex % COLUMN_COUNT) * width, y: Math.floor(cellIndex / COLUMN_COUNT) * height, width, height };
}

export function isCellInView(cellIndex: number, view: RinkView): boolean {
    return getCellBounds(cellIndex).y >= RINK_VIEW_BOXES[view].y;
}
