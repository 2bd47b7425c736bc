import { LIMITS } from '@creasebook/shared';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import OTPTextInput from 'react-native-otp-textinput';

import { FIGURE_FONT_FAMILY, radius, spacing, useAppTheme } from '../../styles';

interface CodeInputProps {
    /** The library reads this only on mount. To show a value that did not come from `onChange`, change the `key` too. */
    value: string;
    hasError: boolean;
    onChange: (text: string) => void;
    onPaste: (text: string) => void;
}

/** The library's default of one character a cell would truncate a paste. This fits the whole invite message. */
const MAX_PASTE_LENGTH = 1_000;

/** A code that is pasted into a filled cell arrives with that cell's character before or after it. */
function removeTypedCharacter(cellText: string, typedText: string): string {
    if (cellText.length !== LIMITS.inviteCodeLength + 1 || typedText === '' || /\W/.test(cellText)) {
        return cellText;
    }
    return typedText.includes(cellText.charAt(0)) ? cellText.slice(1) : cellText.slice(0, -1);
}

export function CodeInput({ value, hasError, onChange, onPaste }: CodeInputProps): ReactElement {
    const { colors } = useAppTheme();
    const otpInput = useRef<OTPTextInput>(null);
    const joinedText = useRef(value);
    const [isFocused, setIsFocused] = useState(false);
    const isComplete = value.length === LIMITS.inviteCodeLength;
    const idleColor = hasError ? colors.error : colors.outline;
    const cellStyle = { ...styles.cell, color: colors.onSurface };

    function detectPaste(cellText: string): void {
        if (cellText.length >= LIMITS.inviteCodeLength) {
            onPaste(removeTypedCharacter(cellText, value));
        }
    }

    /** Extra characters in a cell move to the following cells. In a complete code, one extra character replaces the old one. */
    function handleCellChange(cellText: string, index: number): void {
        if (cellText.length >= LIMITS.inviteCodeLength) {
            return;
        }
        if (isComplete && cellText.length === 2) {
            otpInput.current?.onTextChange(cellText.replace(value.charAt(index), ''), index);
            return;
        }
        const text = joinedText.current.slice(0, LIMITS.inviteCodeLength);
        if (cellText.length > 1) {
            otpInput.current?.setValue(text);
        }
        onChange(text);
    }

    /** Replaces the library's handler, which throws on Backspace in a cell whose predecessor was never filled. */
    function handleKeyPress(event: TextInputKeyPressEvent): void {
        const focusedIndex = otpInput.current?.inputs.findIndex((input) => input.isFocused()) ?? -1;
        if (event.nativeEvent.key !== 'Backspace' || focusedIndex < joinedText.current.length) {
            return;
        }
        event.preventDefault();
        const text = joinedText.current.slice(0, -1);
        if (text === '') {
            otpInput.current?.clear();
        } else {
            otpInput.current?.setValue(text);
        }
        onChange(text);
    }

    return (
        <OTPTextInput
            ref={otpInput}
            aria-label="Invite code character"
            inputCount={LIMITS.inviteCodeLength}
            defaultValue={value}
            selectTextOnFocus={isComplete}
            maxLength={MAX_PASTE_LENGTH}
            keyboardType="default"
            autoCapitalize="characters"
            autoComplete="off"
            allowFontScaling={false}
            tintColor={isFocused ? colors.primary : idleColor}
            offTintColor={idleColor}
            containerStyle={styles.cells}
            textInputStyle={cellStyle}
            handleTextChange={(text) => (joinedText.current = text)}
            handleCellTextChange={handleCellChange}
            // The library's own callbacks drop any text that has a space or a hyphen.
            onChange={(event) => detectPaste(event.nativeEvent.text)}
            onKeyPress={handleKeyPress}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
        />
    );
}

const styles = StyleSheet.create({
    cells: { justifyContent: 'center', gap: spacing.xs },
    cell: {
        flex: 1,
        minWidth: 0,
        maxWidth: 56,
        height: 56,
        margin: 0,
        padding: 0,
        borderWidth: 1.5,
        borderBottomWidth: 1.5,
        borderRadius: radius.control,
        fontFamily: FIGURE_FONT_FAMILY,
        fontWeight: 'normal',
        fontSize: 30,
    },
});
