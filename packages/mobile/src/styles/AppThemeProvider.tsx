import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme';

/** Provides the theme for the system's colour scheme and reduced-motion setting. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
    const baseTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    const [isReducedMotion, setIsReducedMotion] = useState(false);
    const theme = useMemo(() => ({ ...baseTheme, animation: { scale: isReducedMotion ? 0 : 1 } }), [baseTheme, isReducedMotion]);

    useEffect(() => {
        void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReducedMotion);
        return () => subscription.remove();
    }, []);

    // PaperProvider resets the animation scale of a custom theme to 1, so ThemeProvider supplies the final theme.
    return (
        <PaperProvider theme={baseTheme}>
            <ThemeProvider theme={theme}>{children}</ThemeProvider>
        </PaperProvider>
    );
}
