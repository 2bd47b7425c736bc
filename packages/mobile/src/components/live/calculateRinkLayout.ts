import { type Rectangle, RINK_VIEW_BOXES, type RinkView, type Size } from '@creasebook/shared';

export type ToolbarPosition = 'right' | 'bottom';

export interface RinkLayout {
    /** The drawing's position in the container, in points. */
    frame: Rectangle;
    /** The visible ice, in feet. */
    viewBox: Rectangle;
    pointsPerFoot: number;
    toolbarPosition: ToolbarPosition;
}

export const TOOLBAR_WIDTH = 76;
export const NET_LABEL_HEIGHT = 20;
const TOOLBAR_HEIGHT = 56;
const MARGIN = 8;

function fitRink(container: Size, view: RinkView, toolbarPosition: ToolbarPosition): RinkLayout {
    const right = container.width - (toolbarPosition === 'right' ? TOOLBAR_WIDTH : MARGIN);
    const bottom = container.height - NET_LABEL_HEIGHT - (toolbarPosition === 'bottom' ? TOOLBAR_HEIGHT : 0);
    const { full: fullBox, [view]: requiredBox } = RINK_VIEW_BOXES;

    const pointsPerFoot = Math.min((right - MARGIN) / requiredBox.width, (bottom - MARGIN) / requiredBox.height);
    const visibleFeet = Math.min(fullBox.height, bottom / pointsPerFoot);
    const width = fullBox.width * pointsPerFoot;
    const height = visibleFeet * pointsPerFoot;

    return {
        frame: { x: Math.min((container.width - width) / 2, right - width), y: bottom - height, width, height },
        viewBox: { ...fullBox, y: fullBox.y + fullBox.height - visibleFeet, height: visibleFeet },
        pointsPerFoot,
        toolbarPosition,
    };
}

/** Returns the layout that shows `view` at the largest scale. Remaining height extends the view box toward the far end. */
export function calculateRinkLayout(container: Size, view: RinkView): RinkLayout {
    const rightLayout = fitRink(container, view, 'right');
    const bottomLayout = fitRink(container, view, 'bottom');
    return bottomLayout.pointsPerFoot > rightLayout.pointsPerFoot ? bottomLayout : rightLayout;
}
