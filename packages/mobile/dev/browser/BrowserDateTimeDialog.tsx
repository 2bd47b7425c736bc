import moment from 'moment';
import { type ReactElement, useState } from 'react';

import { AppButton, BottomSheet } from '../../src/components/common';
import type { DateTimeDialogProps } from '../../src/services/types';
import { spacing, useAppTheme } from '../../src/styles';

export function BrowserDateTimeDialog({ title, mode, value, onConfirm, onDismiss }: DateTimeDialogProps): ReactElement {
    const { dark } = useAppTheme();
    const [draft, setDraft] = useState({ date: moment(value).format('YYYY-MM-DD'), time: moment(value).format('HH:mm') });
    const draftValue = moment(`${draft.date}T${draft.time}`, moment.ISO_8601);

    return (
        <BottomSheet title={title} dismissLabel="Cancel" onDismiss={onDismiss}>
            <input
                type={mode}
                aria-label={`New ${mode}`}
                value={draft[mode]}
                onChange={(event) => setDraft({ ...draft, [mode]: event.target.value })}
                style={{ padding: spacing.md, fontSize: 16, colorScheme: dark ? 'dark' : 'light' }}
            />
            <AppButton label="Done" disabled={!draftValue.isValid()} onPress={() => onConfirm(draftValue.toDate())} />
        </BottomSheet>
    );
}
