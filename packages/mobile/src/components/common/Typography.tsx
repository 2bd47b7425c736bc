import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { FIGURE_FONT_FAMILY, MAX_CHROME_FONT_SCALE, useAppTheme } from '../../styles';

interface ColoredTextProps extends TextProps {
    children: ReactNode;
    color?: string;
}

/** A number or code in the condensed scoreboard typeface. */
export function Figure({ size = 22, color, style, ...props }: ColoredTextProps & { size?: number }): ReactElement {
    const { colors } = useAppTheme();
    const sizeStyle = { fontSize: size, lineHeight: Math.round(size * 1.2), color: color ?? colors.onSurface };
    return <Text maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} {...props} style={[styles.figure, sizeStyle, style]} />;
}

/** A small upper-case label above or below a figure. */
export function Overline({ color, style, ...props }: ColoredTextProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Text
            variant="labelSmall"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            {...props}
            style={[styles.overline, { color: color ?? colors.onSurfaceVariant }, style]}
        />
    );
}

export function SecondaryText({
    color,
    style,
    ...props
}: ColoredTextProps & { variant?: 'bodySmall' | 'bodyLarge' }): ReactElement {
    const { colors } = useAppTheme();
    return <Text variant="bodyMedium" {...props} style={[{ color: color ?? colors.onSurfaceVariant }, style]} />;
}

const styles = StyleSheet.create({
    // The weight is part of the font file. Any other fontWeight makes Android substitute the system font.
    figure: { fontFamily: FIGURE_FONT_FAMILY, fontWeight: 'normal' },
    overline: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
