import type { ReactElement, Ref } from 'react';
import { type TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Field, type FieldProps } from './Field';
import { radius, useAppTheme } from '../../styles';

export type TextFieldProps = FieldProps & Omit<TextInputProps, keyof FieldProps | 'mode' | 'ref'> & { ref?: Ref<NativeTextInput> };

export function TextField({ label, error, hint, style, ...inputProps }: TextFieldProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Field label={label} error={error} hint={hint} style={style}>
            <TextInput
                mode="outlined"
                aria-label={label}
                error={Boolean(error)}
                outlineStyle={styles.outline}
                style={{ backgroundColor: colors.surface }}
                {...inputProps}
            />
        </Field>
    );
}

const styles = StyleSheet.create({
    outline: { borderRadius: radius.control },
});
