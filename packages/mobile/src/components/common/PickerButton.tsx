import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';

/** `field` belongs in a form, `card` on the page background, and `scoreboard` in the header. */
export type PickerTone = 'field' | 'card' | 'scoreboard';

interface PickerButtonProps {
    label: string;
    valueText: string;
    icon: IconName;
    tone: PickerTone;
    /** Without a handler the button is decorative and hidden from screen readers. */
    onPress?: () => void;
}

/** Shows a picker's value and opens the picker. Its accessibility label is "<label>: <valueText>". */
export function PickerButton({ label, valueText, icon, tone, onPress }: PickerButtonProps): ReactElement {
    const { colors } = useAppTheme();
    const { color, ...containerColors } = {
        field: { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outline },
        card: { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        scoreboard: {
            color: colors.onScoreboard,
            backgroundColor: colors.scoreboardControl,
            borderColor: colors.scoreboardControl,
        },
    }[tone];
    const isField = tone === 'field';

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={`${label}: ${valueText}`}
            aria-hidden={!onPress}
            onPress={onPress}
            style={[styles.button, isField && styles.fieldButton, containerColors]}
        >
            <View style={styles.content}>
                <Text
                    variant={isField ? 'bodyLarge' : 'labelLarge'}
                    numberOfLines={isField ? 2 : 1}
                    maxFontSizeMultiplier={isField ? undefined : MAX_CHROME_FONT_SCALE}
                    style={[styles.value, { color }]}
                >
                    {valueText}
                </Text>
                <Icon name={icon} color={color} size={20} />
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TOUCH_TARGET,
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radius.control,
        borderWidth: 1,
    },
    // The height of Paper's outlined TextInput.
    fieldButton: { minHeight: 56, paddingLeft: spacing.lg },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
    value: { flexShrink: 1 },
});
