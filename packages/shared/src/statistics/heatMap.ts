import { partition, range, sumBy } from 'es-toolkit';

import { calculateTotalsByKey } from './breakdowns';
import type { GameWithShots, ShotTotals } from '../domain/types';
import { hasLocation, type RinkView } from '../rink/coordinates';
import type { Point, Rectangle } from '../rink/geometry';
import { CELL_COUNT, getCellBounds, getCellIndex, getCellLabelCenter, isCellInView } from '../rink/grid';

/** The number of colours in the heat scale. */
const HEAT_LEVEL_COUNT = 6;

export type HeatMapMetric = 'shots' | 'goalsAgainst';

export interface HeatMapCell extends ShotTotals {
    index: number;
    bounds: Rectangle;
    labelCenter: Point;
    /** The cell's value of the chosen metric. */
    count: number;
    /** An index into the heat scale. */
    level: number;
}

export interface HeatMapData {
    /** The cells in the view whose `count` is above zero. */
    cells: HeatMapCell[];
    outsideViewCount: number;
    noLocationCount: number;
}

/** Maps `count ÷ maxCount` to a heat scale index from 0 to 5. `count` must be at least 1. */
export function getHeatLevel(count: number, maxCount: number): number {
    return Math.ceil((count * HEAT_LEVEL_COUNT) / maxCount) - 1;
}

/** Levels are relative to the maximum count of the whole rink, so changing `view` changes no colour. */
export function calculateHeatMap(games: readonly GameWithShots[], metric: HeatMapMetric, view: RinkView): HeatMapData {
    const rows = calculateTotalsByKey(games, range(CELL_COUNT), (shot) => (hasLocation(shot) ? getCellIndex(shot) : null));
    const maxCount = Math.max(...rows.map((row) => row[metric]));
    const locatedCells = rows
        .filter((row) => row[metric] > 0)
        .map(({ key, ...totals }) => ({
            ...totals,
            index: key,
            bounds: getCellBounds(key),
            labelCenter: getCellLabelCenter(key),
            count: totals[metric],
            level: getHeatLevel(totals[metric], maxCount),
        }));
    const [cells, hiddenCells] = partition(locatedCells, (cell) => isCellInView(cell.index, view));
    return {
        cells,
        outsideViewCount: sumBy(hiddenCells, (cell) => cell.count),
        noLocationCount: sumBy(games, (game) => game[metric]) - sumBy(locatedCells, (cell) => cell.count),
    };
}
