import type { ReminderLeadHours } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { PermissionNotice } from './PermissionNotice';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch } from '../../state/hooks';
import { updateProfile } from '../../state/session';
import { ListRow, RowGroup, SectionHeader, Select, SwitchRow } from '../common';

const LEAD_TIME_OPTIONS: { value: `${ReminderLeadHours}`; label: string }[] = [
    { value: '1', label: '1 hour' },
    { value: '3', label: '3 hours' },
    { value: '24', label: '24 hours' },
    { value: '0', label: 'Off' },
];

/** The notification section of Settings, with its heading. */
export function NotificationSettings(): ReactElement {
    const dispatch = useAppDispatch();
    const { reminderLeadHours, achievementAlerts } = useCurrentUser();

    return (
        <>
            <SectionHeader title="Notifications" />
            <PermissionNotice />
            <RowGroup>
                <ListRow
                    title="Game reminder"
                    description="Before each game"
                    trailing={
                        <Select
                            label="Reminder lead time"
                            options={LEAD_TIME_OPTIONS}
                            value={`${reminderLeadHours}`}
                            onChange={(value) => dispatch(updateProfile({ reminderLeadHours: Number(value) as ReminderLeadHours }))}
                        />
                    }
                />
                <SwitchRow
                    title="Achievement alerts"
                    description="When a badge is earned"
                    value={achievementAlerts}
                    onChange={(value) => dispatch(updateProfile({ achievementAlerts: value }))}
                />
            </RowGroup>
        </>
    );
}
