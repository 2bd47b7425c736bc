import type { Rectangle } from './geometry';
import type { CatchingHand, NetZone } from '../domain/types';

/** The goal mouth in inches, as the shooter sees it. The origin is the top of the left post. */
export const NET = { width: 72, height: 48 } as const;

export const NET_VIEW_BOX: Rectangle = { x: -3, y: -3, width: NET.width + 6, height: NET.height + 3 };

/** The posts and crossbar, just outside the goal mouth. */
export const NET_FRAME_PATH = `M-1 ${NET.height}V3a4 4 0 0 1 4 -4H${NET.width - 3}a4 4 0 0 1 4 4V${NET.height}`;

const ROW_HEIGHT = NET.height / 2;
const HIGH_SIZE = { width: NET.width / 2, height: ROW_HEIGHT };
const LOW_SIZE = { width: NET.width / 3, height: ROW_HEIGHT };
const LEFT_SIDE = { high: { x: 0, y: 0, ...HIGH_SIZE }, low: { x: 0, y: ROW_HEIGHT, ...LOW_SIZE } };
const RIGHT_SIDE = { high: { x: HIGH_SIZE.width, y: 0, ...HIGH_SIZE }, low: { x: 2 * LOW_SIZE.width, y: ROW_HEIGHT, ...LOW_SIZE } };

/** Returns each zone's rectangle. The goaltender faces the shooter, so a left-hand glove is on the right of the drawing. */
export function getNetZoneBounds(catchingHand: CatchingHand): Record<NetZone, Rectangle> {
    const [gloveSide, blockerSide] = catchingHand === 'left' ? [RIGHT_SIDE, LEFT_SIDE] : [LEFT_SIDE, RIGHT_SIDE];
    return {
        glove_high: gloveSide.high,
        glove_low: gloveSide.low,
        blocker_high: blockerSide.high,
        blocker_low: blockerSide.low,
        five_hole: { x: LOW_SIZE.width, y: ROW_HEIGHT, ...LOW_SIZE },
    };
}
