import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    color: string;
    size?: number;
}

/** A decorative icon. The control that contains it provides the accessibility label. */
export const Icon = memo(function Icon({ name, color, size = 22 }: IconProps): ReactElement {
    return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
});
