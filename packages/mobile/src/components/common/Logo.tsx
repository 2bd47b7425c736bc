import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_LAYERS, LOGO_VIEW_BOX } from '../../styles/logo';

export function Logo({ size }: { size: number }): ReactElement {
    return (
        <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX} aria-hidden>
            {LOGO_LAYERS.map((layer) => (
                <Path key={layer.d} {...layer} strokeLinecap="round" />
            ))}
        </Svg>
    );
}
