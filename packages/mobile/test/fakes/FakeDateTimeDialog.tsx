import { TextInput } from 'react-native';

import type { DateTimeDialogProps } from '../../src/services/types';

/** Confirms the local date and time that a test types, such as `2027-01-16T16:30`. */
export function FakeDateTimeDialog({ onConfirm }: DateTimeDialogProps) {
    return <TextInput aria-label="Date and time dialog" onChangeText={(text) => onConfirm(new Date(text))} />;
}
