import { clamp, round } from 'es-toolkit';

import type { Point, Rectangle, Size } from './geometry';
import type { ShotEvent } from '../domain/types';

/** Rink dimensions in feet. Y grows toward the goaltender's end boards; the far end mirrors the own end. */
export const RINK = {
    width: 85,
    length: 200,
    cornerRadius: 28,
    centerX: 42.5,
    centerY: 100,
    blueLineY: 125,
    goalLineY: 189,
} as const;

const LOCATION_DECIMALS = 4;

/** A stored shot location: both coordinates are from 0 to 1, with the goaltender's end boards at y = 1. */
export interface RinkLocation {
    x: number;
    y: number;
}

export type RinkView = 'full' | 'defendingEnd';

/** View boxes in feet, with a margin for the stroke of the boards. The defending end shows four whole heat map rows. */
export const RINK_VIEW_BOXES: Record<RinkView, Rectangle> = {
    full: { x: -1, y: -1, width: 87, height: 202 },
    defendingEnd: { x: -1, y: 118, width: 87, height: 83 },
};

/** Returns false for a shot that was entered from a scoresheet. */
export function hasLocation<T extends Pick<ShotEvent, 'x' | 'y'>>(shot: T): shot is T & RinkLocation {
    return shot.x !== null && shot.y !== null;
}

export function convertLocationToFeet(location: RinkLocation): Point {
    return { x: location.x * RINK.width, y: location.y * RINK.length };
}

export function convertFeetToLocation(point: Point): RinkLocation {
    return { x: round(point.x / RINK.width, LOCATION_DECIMALS), y: round(point.y / RINK.length, LOCATION_DECIMALS) };
}

export function isInsideBoards(location: RinkLocation): boolean {
    const { x, y } = convertLocationToFeet(location);
    // The rink is every point within cornerRadius of the rectangle that joins the four corner centres.
    const nearestX = clamp(x, RINK.cornerRadius, RINK.width - RINK.cornerRadius);
    const nearestY = clamp(y, RINK.cornerRadius, RINK.length - RINK.cornerRadius);
    return Math.hypot(x - nearestX, y - nearestY) <= RINK.cornerRadius;
}

/** Converts `touch`, in pixels on a drawing of `drawingSize` that shows `viewBox`, to a location, or null outside the boards. */
export function convertTouchToLocation(touch: Point, drawingSize: Size, viewBox: Rectangle): RinkLocation | null {
    const location = convertFeetToLocation({
        x: viewBox.x + (touch.x / drawingSize.width) * viewBox.width,
        y: viewBox.y + (touch.y / drawingSize.height) * viewBox.height,
    });
    return isInsideBoards(location) ? location : null;
}

export function isBeyondFarBlueLine(location: RinkLocation): boolean {
    return convertLocationToFeet(location).y < RINK.length - RINK.blueLineY;
}

/** Returns the corresponding location at the other end of the rink: (1 − x, 1 − y). */
export function mirrorLocation(location: RinkLocation): RinkLocation {
    return { x: round(1 - location.x, LOCATION_DECIMALS), y: round(1 - location.y, LOCATION_DECIMALS) };
}
