import { hasLocation, isBeyondFarBlueLine, mirrorLocation, type RinkLocation, type ShotEvent } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { AppButton } from '../common';

interface MoveToOwnEndButtonProps {
    location: Pick<ShotEvent, 'x' | 'y'>;
    onMove: (location: RinkLocation) => void;
}

/** Teams change ends, so a location beyond the far blue line is usually a mirrored tap. Renders nothing for any other location. */
export function MoveToOwnEndButton({ location, onMove }: MoveToOwnEndButtonProps): ReactElement | null {
    if (!hasLocation(location) || !isBeyondFarBlueLine(location)) {
        return null;
    }
    return (
        <AppButton
            compact
            variant="accent"
            icon="swap-vertical"
            label="Move to my end"
            onPress={() => onMove(mirrorLocation(location))}
        />
    );
}
