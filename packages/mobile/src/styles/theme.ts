import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type AppColors, darkColors, lightColors } from './colors';

export type AppTheme = MD3Theme & { colors: AppColors };

const systemFont = { fontFamily: Platform.select({ android: 'sans-serif', default: 'System' }), letterSpacing: 0 };

const fonts = configureFonts({
    config: {
        headlineSmall: { ...systemFont, fontSize: 22, lineHeight: 28, fontWeight: '600' },
        titleLarge: { ...systemFont, fontSize: 20, lineHeight: 26, fontWeight: '600' },
        titleMedium: { ...systemFont, fontSize: 17, lineHeight: 22, fontWeight: '600' },
        titleSmall: { ...systemFont, fontSize: 15, lineHeight: 20, fontWeight: '600' },
        bodyLarge: { ...systemFont, fontSize: 16, lineHeight: 22, fontWeight: '400' },
        bodyMedium: { ...systemFont, fontSize: 14, lineHeight: 20, fontWeight: '400' },
        bodySmall: { ...systemFont, fontSize: 12, lineHeight: 16, fontWeight: '400' },
        labelLarge: { ...systemFont, fontSize: 14, lineHeight: 20, fontWeight: '600' },
        labelMedium: { ...systemFont, fontSize: 13, lineHeight: 18, fontWeight: '600' },
        labelSmall: { ...systemFont, fontSize: 11, lineHeight: 14, fontWeight: '600' },
    },
});

function createTheme(baseTheme: MD3Theme, colors: AppColors, inverseColors: AppColors): AppTheme {
    const { surface } = colors;
    return {
        ...baseTheme,
        fonts,
        colors: {
            ...colors,
            onBackground: colors.onSurface,
            onPrimaryContainer: colors.primary,
            secondary: colors.primary,
            onSecondary: colors.onPrimary,
            secondaryContainer: colors.primaryContainer,
            onSecondaryContainer: colors.primary,
            tertiary: colors.accent,
            onTertiary: colors.onAccent,
            tertiaryContainer: colors.accentContainer,
            onTertiaryContainer: colors.onAccentContainer,
            error: colors.goal,
            onError: colors.onOutcome,
            inverseSurface: inverseColors.surface,
            inverseOnSurface: inverseColors.onSurface,
            inversePrimary: inverseColors.primary,
            shadow: darkColors.background,
            scrim: darkColors.background,
            elevation: {
                level0: 'transparent',
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, darkColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, lightColors);

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}
