/** A position in a drawing's own units, which are feet for the rink. */
export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export type Rectangle = Point & Size;

/** Formats `viewBox` as the value of the SVG attribute. */
export function formatViewBox(viewBox: Rectangle): string {
    return `${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`;
}

/** Returns the offsets and size that position a view over `bounds` in a drawing that shows `viewBox`. */
export function convertBoundsToPercentages(
    bounds: Rectangle,
    viewBox: Rectangle
): Record<'left' | 'top' | 'width' | 'height', `${number}%`> {
    return {
        left: `${((bounds.x - viewBox.x) / viewBox.width) * 100}%`,
        top: `${((bounds.y - viewBox.y) / viewBox.height) * 100}%`,
        width: `${(bounds.width / viewBox.width) * 100}%`,
        height: `${(bounds.height / viewBox.height) * 100}%`,
    };
}
