import { type ReactElement, useState } from 'react';

import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { formatDate, formatTime } from '../../formatting';
import { useServices } from '../../hooks/useServices';

interface DateTimeFieldProps extends FieldProps {
    /** The part of `value` that the field edits. The other part is preserved. */
    mode: 'date' | 'time';
    value: Date;
    onChange: (value: Date) => void;
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
    const { DateTimeDialog } = useServices();
    const [isOpen, setIsOpen] = useState(false);

    function confirmValue(confirmedValue: Date): void {
        setIsOpen(false);
        onChange(confirmedValue);
    }

    return (
        <Field {...fieldProps}>
            <PickerButton
                tone="field"
                label={fieldProps.label}
                valueText={mode === 'date' ? formatDate(value) : formatTime(value)}
                icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <DateTimeDialog
                    title={fieldProps.label}
                    mode={mode}
                    value={value}
                    onConfirm={confirmValue}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </Field>
    );
}
