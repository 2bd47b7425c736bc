import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';

interface ChoiceChipProps {
    label: string;
    onPress: () => void;
    /** When set, the chip has the checkbox role; otherwise it is a button. */
    selected?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function ChoiceChip({ label, onPress, selected, style }: ChoiceChipProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-label={label}
            aria-checked={selected}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.chip,
                {
                    backgroundColor: selected || pressed ? colors.primaryContainer : colors.surface,
                    borderColor: selected ? colors.primary : colors.outlineVariant,
                },
                style,
            ]}
        >
            <Text
                variant="labelMedium"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={{ color: selected ? colors.primary : colors.onSurface }}
            >
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: MIN_TOUCH_TARGET,
        minWidth: MIN_TOUCH_TARGET,
        maxWidth: '100%',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radius.control,
        borderWidth: 1,
    },
});
