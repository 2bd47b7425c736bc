import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';

export interface Option<Value> {
    value: Value;
    label: string;
    accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
    /** The accessibility label of the group. */
    label: string;
    options: readonly Option<Value>[];
    value: Value | null;
    onChange: (value: Value) => void;
    tone?: 'scoreboard' | 'surface';
    /** `tab` switches the content below; `radio` edits a value. */
    optionRole?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>): ReactElement {
    const { label, options, value, onChange, tone = 'surface', optionRole = 'radio' } = props;
    const { colors } = useAppTheme();
    const { track, text, selection, selectionText } = {
        scoreboard: {
            track: colors.scoreboardControl,
            text: colors.onScoreboard,
            selection: colors.onScoreboard,
            selectionText: colors.scoreboard,
        },
        surface: {
            track: colors.primaryContainer,
            text: colors.onSurface,
            selection: colors.primary,
            selectionText: colors.onPrimary,
        },
    }[tone];

    return (
        <View
            role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
            aria-label={label}
            style={[styles.track, { backgroundColor: track }]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Pressable
                        key={option.value}
                        role={optionRole}
                        aria-label={option.accessibilityLabel ?? option.label}
                        {...(optionRole === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
                        onPress={() => onChange(option.value)}
                        style={({ pressed }) => [styles.option, pressed && styles.pressed]}
                    >
                        <View style={[styles.selection, isSelected && { backgroundColor: selection }]}>
                            <Text
                                variant="labelLarge"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                                style={{ color: isSelected ? selectionText : text }}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}

const SELECTION_INSET = 3;

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.control },
    option: { flex: 1, minHeight: MIN_TOUCH_TARGET, padding: SELECTION_INSET },
    pressed: { opacity: 0.7 },
    selection: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: spacing.xs,
        borderRadius: radius.control - SELECTION_INSET,
    },
});
