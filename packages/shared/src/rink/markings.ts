import { round } from 'es-toolkit';

import { RINK } from './coordinates';

/** A colour role, which each renderer maps to its own palette. */
export type RinkColorRole = 'redLine' | 'blueLine' | 'crease' | 'net';

/** One SVG path, in feet. */
export interface RinkMarking {
    id: string;
    path: string;
    fill?: RinkColorRole;
    stroke?: RinkColorRole;
    strokeWidth?: number;
}

const { width, length, cornerRadius, centerX, centerY, blueLineY, goalLineY } = RINK;
const FACE_OFF_RADIUS = 15;
const FACE_OFF_XS = [20.5, 64.5];
const END_FACE_OFF_Y = 169;
const NEUTRAL_FACE_OFF_Y = 120;
/** The distance from the side boards at which the goal line meets the rounded corner. */
const GOAL_LINE_INSET = round(cornerRadius - Math.sqrt(cornerRadius ** 2 - (goalLineY - length + cornerRadius) ** 2), 2);

function buildCirclePath(x: number, y: number, radius: number): string {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function buildHashMarksPath(x: number): string {
    return [END_FACE_OFF_Y - 2.8, END_FACE_OFF_Y + 2.8].map((y) => `M${x - 14.75} ${y}h-2M${x + 14.75} ${y}h2`).join('');
}

function buildCornerArc(endX: number, endY: number): string {
    return `A${cornerRadius} ${cornerRadius} 0 0 1 ${endX} ${endY}`;
}

/** The closed outline of the boards: fill it for the ice, stroke it for the boards, or clip to it. */
export const RINK_OUTLINE_PATH = [
    `M${cornerRadius} 0H${width - cornerRadius}${buildCornerArc(width, cornerRadius)}`,
    `V${length - cornerRadius}${buildCornerArc(width - cornerRadius, length)}`,
    `H${cornerRadius}${buildCornerArc(0, length - cornerRadius)}`,
    `V${cornerRadius}${buildCornerArc(cornerRadius, 0)}Z`,
].join('');

export const CENTER_MARKINGS: readonly RinkMarking[] = [
    { id: 'centerLine', path: `M0 ${centerY}H${width}`, stroke: 'redLine', strokeWidth: 1 },
    { id: 'centerCircle', path: buildCirclePath(centerX, centerY, FACE_OFF_RADIUS), stroke: 'blueLine', strokeWidth: 0.35 },
    { id: 'centerDot', path: buildCirclePath(centerX, centerY, 0.75), fill: 'blueLine' },
];

/** The goaltender's own end, in drawing order. Draw it again under `FAR_END_TRANSFORM` for the far end. */
export const END_MARKINGS: readonly RinkMarking[] = [
    { id: 'blueLine', path: `M0 ${blueLineY}H${width}`, stroke: 'blueLine', strokeWidth: 1.2 },
    { id: 'crease', path: `M38.5 ${goalLineY}v-4.5a6 6 0 0 1 8 0v4.5Z`, fill: 'crease', stroke: 'redLine', strokeWidth: 0.3 },
    { id: 'goalLine', path: `M${GOAL_LINE_INSET} ${goalLineY}H${width - GOAL_LINE_INSET}`, stroke: 'redLine', strokeWidth: 0.35 },
    {
        id: 'trapezoid',
        path: `M31.5 ${goalLineY}L28.5 ${length}M53.5 ${goalLineY}L56.5 ${length}`,
        stroke: 'redLine',
        strokeWidth: 0.35,
    },
    {
        id: 'faceOffCircles',
        path: FACE_OFF_XS.map((x) => buildCirclePath(x, END_FACE_OFF_Y, FACE_OFF_RADIUS) + buildHashMarksPath(x)).join(''),
        stroke: 'redLine',
        strokeWidth: 0.35,
    },
    {
        id: 'faceOffDots',
        path: FACE_OFF_XS.map((x) => buildCirclePath(x, END_FACE_OFF_Y, 0.75) + buildCirclePath(x, NEUTRAL_FACE_OFF_Y, 0.75)).join(
            ''
        ),
        fill: 'redLine',
    },
    {
        id: 'net',
        path: `M39.5 ${goalLineY}v1.8a1.5 1.5 0 0 0 1.5 1.5h3a1.5 1.5 0 0 0 1.5 -1.5v-1.8`,
        fill: 'net',
        stroke: 'redLine',
        strokeWidth: 0.6,
    },
];

export const FAR_END_TRANSFORM = `rotate(180 ${centerX} ${centerY})`;
