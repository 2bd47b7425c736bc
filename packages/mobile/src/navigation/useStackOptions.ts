import type { NativeStackNavigationOptions } from 'expo-router';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { useAppTheme } from '../styles';

export function useStackOptions(): NativeStackNavigationOptions {
    const { colors } = useAppTheme();
    const animation = useReducedMotion() ? 'none' : 'default';
    return { headerShown: false, animation, contentStyle: { backgroundColor: colors.background } };
}
