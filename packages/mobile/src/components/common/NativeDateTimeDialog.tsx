import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppButton } from './AppButton';
import { BottomSheet } from './BottomSheet';
import type { DateTimeDialogProps } from '../../services/types';
import { useAppTheme } from '../../styles';

/** Uses the imperative API, because the component API reopens the dialog whenever a callback prop changes. */
function AndroidDateTimeDialog({ mode, value, onConfirm, onDismiss }: DateTimeDialogProps): null {
    const openDialog = useEffectEvent(() => {
        DateTimePickerAndroid.open({ mode, value, onDismiss, onValueChange: (_event, date) => onConfirm(date) });
    });
    useEffect(() => openDialog(), []);
    return null;
}

function IosDateTimeDialog({ title, mode, value, onConfirm, onDismiss }: DateTimeDialogProps): ReactElement {
    const { colors } = useAppTheme();
    const [draftValue, setDraftValue] = useState(value);
    return (
        <BottomSheet title={title} dismissLabel="Cancel" onDismiss={onDismiss}>
            <DateTimePicker
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={draftValue}
                accentColor={colors.primary}
                onValueChange={(_event, date) => setDraftValue(date)}
                style={styles.picker}
            />
            <AppButton label="Done" onPress={() => onConfirm(draftValue)} />
        </BottomSheet>
    );
}

export const NativeDateTimeDialog = Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog;

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
