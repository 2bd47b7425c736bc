import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    color: string;
    size?: number;
}

/** A decorative icon. The control that contains it provides the accessibility label. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
    return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
