import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { type AppColors, MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';

export type ButtonVariant = 'accent' | 'primary' | 'outlined' | 'destructive' | 'text' | 'destructiveText';

interface AppButtonProps {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    icon?: IconName;
    /** Reduces the height, padding and label size, for a button inside a row. */
    compact?: boolean;
    disabled?: boolean;
    /** Shows a spinner and ignores presses. */
    loading?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

function getVariantColors(variant: ButtonVariant, colors: AppColors): { background?: string; foreground: string } {
    return {
        accent: { background: colors.accent, foreground: colors.onAccent },
        primary: { background: colors.primary, foreground: colors.onPrimary },
        destructive: { background: colors.goal, foreground: colors.onOutcome },
        outlined: { foreground: colors.primary },
        text: { foreground: colors.primary },
        destructiveText: { foreground: colors.goal },
    }[variant];
}

/** A pill button. Its label wraps at large font scales, which Paper's single-line Button cannot do. */
export function AppButton(props: AppButtonProps): ReactElement {
    const { label, onPress, variant = 'primary', icon, compact, disabled, loading, accessibilityLabel, style } = props;
    const { colors } = useAppTheme();
    const { background, foreground } = getVariantColors(variant, colors);

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={accessibilityLabel ?? label}
            aria-busy={loading}
            disabled={disabled || loading}
            onPress={() => onPress()}
            style={[
                styles.button,
                compact && styles.compactButton,
                { backgroundColor: background },
                variant === 'outlined' && [styles.outlined, { borderColor: foreground }],
                disabled && styles.disabled,
                style,
            ]}
        >
            <View style={styles.content}>
                {loading && <ActivityIndicator color={foreground} aria-hidden />}
                {icon && !loading && <Icon name={icon} color={foreground} size={20} />}
                <Text variant="titleSmall" style={[styles.label, !compact && styles.largeLabel, { color: foreground }]}>
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: 48, justifyContent: 'center', borderRadius: radius.sheet, paddingHorizontal: spacing.lg },
    compactButton: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
    outlined: { borderWidth: 1 },
    disabled: { opacity: 0.4 },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
    label: { flexShrink: 1, textAlign: 'center' },
    largeLabel: { fontSize: 16 },
});
