import {
    calculateSaveThousandths,
    formatThousandths,
    type Point,
    type ShotTotals,
    type Size,
    type TrendPoint,
} from '@creasebook/shared';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { uniqBy } from 'es-toolkit';
import moment from 'moment';

const MARGIN = { top: 12, right: 4, bottom: 26, left: 38 };
const PLOT_PADDING = 22;
const MIN_DATE_LABEL_SPACING = 60;
const VALUE_TICK_COUNT = 4;
/** The axis starts at .800 or lower, so that the scale does not exaggerate one goal. */
const MAX_AXIS_START_THOUSANDTHS = 800;

/** With less width per game the markers would overlap, so they shrink and the line between them is omitted. */
const MIN_SPARSE_SPACING = 6;
const SPARSE_STYLE = { markerDiameter: 7, markerOpacity: 1, averageWidth: 3 };
const DENSE_STYLE = { markerDiameter: 3.5, markerOpacity: 0.55, averageWidth: 1.5 };

interface AxisTick {
    position: number;
    label: string;
}

/** Everything needed to draw the trend, in the units of the `size` it was calculated for. */
export interface TrendLayout {
    plot: { left: number; right: number; top: number; bottom: number };
    valueTicks: AxisTick[];
    dateTicks: AxisTick[];
    /** A horizontal line at each value tick. */
    gridPath: string;
    /** One entry per trend point. */
    markers: Point[];
    /** All markers as one path of tiny segments, which round line caps turn into dots. */
    markersPath: string;
    gameLinePath: string;
    averagePath: string;
    style: typeof SPARSE_STYLE;
}

const buildLinePath = line<Point>(
    (point) => point.x,
    (point) => point.y
).digits(1);

function getThousandths(totals: ShotTotals): number {
    return calculateSaveThousandths(totals.saves, totals.shots) ?? 0;
}

function getDateFormat(points: readonly TrendPoint[]): string {
    const monthCount = moment(points.at(-1)?.game.startAt).diff(points[0]?.game.startAt, 'months');
    return monthCount < 12 ? 'MMM D' : 'MMM YYYY';
}

/** Labels evenly spaced games, counted back from the latest. */
function calculateDateTicks(points: readonly TrendPoint[], getX: (index: number) => number): AxisTick[] {
    const dateFormat = getDateFormat(points);
    const indexStep = Math.ceil(MIN_DATE_LABEL_SPACING / (getX(1) - getX(0)));
    const ticks = points.flatMap((point, index) =>
        (points.length - 1 - index) % indexStep === 0
            ? { position: getX(index), label: moment(point.game.startAt).format(dateFormat) }
            : []
    );
    return uniqBy(ticks, (tick) => tick.label);
}

/** Spaces `points` evenly, whatever the time between games. A single point is centred. */
export function calculateTrendLayout(points: readonly TrendPoint[], size: Size): TrendLayout {
    const plot = { left: MARGIN.left, right: size.width - MARGIN.right, top: MARGIN.top, bottom: size.height - MARGIN.bottom };
    const lowestValue = points.reduce((lowest, point) => Math.min(lowest, getThousandths(point.game)), MAX_AXIS_START_THOUSANDTHS);
    const getX = scaleLinear([0, points.length - 1], [plot.left + PLOT_PADDING, plot.right - PLOT_PADDING]);
    const getY = scaleLinear([lowestValue, 1000], [plot.bottom, plot.top]).nice(VALUE_TICK_COUNT);
    const markers = points.map((point, index) => ({ x: getX(index), y: getY(getThousandths(point.game)) }));
    const averages = points.map((point, index) => ({ x: getX(index), y: getY(getThousandths(point.rollingTotals)) }));
    const valueTicks = getY.ticks(VALUE_TICK_COUNT).map((value) => ({ position: getY(value), label: formatThousandths(value) }));
    const isDense = (plot.right - plot.left) / points.length < MIN_SPARSE_SPACING;

    return {
        plot,
        valueTicks,
        dateTicks: calculateDateTicks(points, getX),
        gridPath: valueTicks.map(({ position }) => `M${plot.left} ${position}H${plot.right}`).join(''),
        markers,
        markersPath: markers.map((marker) => `M${marker.x.toFixed(1)} ${marker.y.toFixed(1)}h0.01`).join(''),
        gameLinePath: buildLinePath(isDense ? [] : markers) ?? '',
        averagePath: buildLinePath(averages) ?? '',
        style: isDense ? DENSE_STYLE : SPARSE_STYLE,
    };
}
