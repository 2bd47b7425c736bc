import { formatMinutes, type GameFormat, getRegulationMinutes } from '@creasebook/shared';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EndGameValues } from './endGameSchema';
import { MinutesShortcuts } from './MinutesShortcuts';
import { TextField } from '../common';

interface MinutesFieldProps {
    format: GameFormat;
    /** The field's parsed value, or null while it is invalid. */
    minutes: number | null;
}

export function MinutesField({ format, minutes }: MinutesFieldProps): ReactElement {
    const { control, setValue } = useFormContext<EndGameValues>();
    const { field, fieldState } = useController({ control, name: 'minutesPlayed' });
    const { ref, value, onChange } = field;
    const fullGameText = formatMinutes(getRegulationMinutes(format));
    const [isFullGame, setIsFullGame] = useState(value === fullGameText);

    // The minutes of a full game follow the format, so that correcting the period length does not leave them too high.
    useEffect(() => {
        if (isFullGame) {
            setValue('minutesPlayed', fullGameText);
        }
    }, [fullGameText, isFullGame, setValue]);

    function changeText(text: string): void {
        setIsFullGame(text === fullGameText);
        onChange(text);
    }

    return (
        <>
            <TextField
                ref={ref}
                label="Minutes played"
                value={value}
                error={fieldState.error?.message}
                // The numeric keypads have no colon. Android shows its default keyboard for this type.
                keyboardType="numbers-and-punctuation"
                returnKeyType="done"
                autoCorrect={false}
                selectTextOnFocus
                onChangeText={changeText}
            />
            <MinutesShortcuts
                format={format}
                minutes={minutes}
                onSelect={(selectedMinutes) => changeText(formatMinutes(selectedMinutes))}
            />
        </>
    );
}
