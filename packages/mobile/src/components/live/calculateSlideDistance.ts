import { convertLocationToFeet, type RinkLocation } from '@creasebook/shared';

import { NET_LABEL_HEIGHT, type RinkLayout } from './calculateRinkLayout';

const LOCATION_MARGIN = 56;

/**
 * Returns how far the rink moves up, in points, to keep `location` in the top `visibleHeight` of its container. The own end
 * stays visible too if both fit, because a location is read relative to the net.
 */
export function calculateSlideDistance(
    { frame, viewBox, pointsPerFoot }: RinkLayout,
    location: RinkLocation,
    visibleHeight: number
): number {
    const locationY = frame.y + (convertLocationToFeet(location).y - viewBox.y) * pointsPerFoot;
    const rinkBottomY = frame.y + frame.height + NET_LABEL_HEIGHT;
    const canShowOwnEnd = rinkBottomY - locationY + LOCATION_MARGIN <= visibleHeight;
    const bottomY = canShowOwnEnd ? rinkBottomY : locationY + LOCATION_MARGIN;
    return Math.max(0, bottomY - visibleHeight);
}
