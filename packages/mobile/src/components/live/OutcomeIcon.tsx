import type { Outcome } from '@creasebook/shared';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { ShotMarker } from '../rink';

const SIZE = 24;

export function OutcomeIcon({ outcome }: { outcome: Outcome }): ReactElement {
    return (
        <Svg aria-hidden width={SIZE} height={SIZE}>
            <ShotMarker x={SIZE / 2} y={SIZE / 2} radius={7.5} outcome={outcome} />
        </Svg>
    );
}
