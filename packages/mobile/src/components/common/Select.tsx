import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Field, type FieldProps } from './Field';
import { PickerButton, type PickerTone } from './PickerButton';
import type { Option } from './SegmentedControl';
import { useAppTheme } from '../../styles';

interface SelectProps<Value> {
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    tone?: PickerTone;
    style?: StyleProp<ViewStyle>;
}

/**
 * The system picker behind a themed button. On iOS the picker is a wheel, so the button opens it in a sheet. On Android
 * it opens its own dialog, so it is transparent and covers the button.
 */
export function Select<Value extends string>({
    label,
    options,
    value,
    onChange,
    tone = 'card',
    style,
}: SelectProps<Value>): ReactElement {
    const { colors } = useAppTheme();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isWheel = Platform.OS === 'ios';
    const valueText = options.find((option) => option.value === value)?.label ?? '';

    const picker = (
        <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            itemStyle={{ color: colors.onSurface }}
            style={!isWheel && styles.transparentPicker}
        >
            {options.map((option) => (
                <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
        </Picker>
    );

    return (
        <View style={style}>
            <PickerButton
                label={label}
                valueText={valueText}
                icon="chevron-down"
                tone={tone}
                onPress={isWheel ? () => setIsSheetOpen(true) : undefined}
            />
            {!isWheel && picker}
            {isSheetOpen && (
                <BottomSheet title={label} dismissLabel="Done" onDismiss={() => setIsSheetOpen(false)}>
                    {picker}
                </BottomSheet>
            )}
        </View>
    );
}

export function SelectField<Value extends string>({
    error,
    hint,
    style,
    ...props
}: FieldProps & Omit<SelectProps<Value>, 'tone'>): ReactElement {
    return (
        <Field label={props.label} error={error} hint={hint} style={style}>
            <Select {...props} tone="field" />
        </Field>
    );
}

const styles = StyleSheet.create({
    // TalkBack skips a view whose opacity is 0.
    transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
