import type { ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { requestNotificationPermission, selectNotificationPermission } from '../../state/notifications';
import { AppButton, Notice } from '../common';

/** Says why notifications cannot arrive, and offers the next step. */
export function PermissionNotice(): ReactElement | null {
    const dispatch = useAppDispatch();
    const { push } = useServices();
    const { reminderLeadHours, achievementAlerts } = useCurrentUser();
    const permission = useAppSelector(selectNotificationPermission);
    const { submit: openSystemSettings } = useRequest(() => push.openSystemSettings());
    const { submit: requestPermission } = useRequest(() => dispatch(requestNotificationPermission()));

    if (permission === 'denied') {
        return (
            <Notice
                tone="warning"
                icon="bell-off-outline"
                title="Notifications are off"
                message="To get reminders and alerts, allow notifications for Creasebook in your device’s settings."
            >
                <AppButton compact variant="outlined" label="Open system settings" onPress={openSystemSettings} />
            </Notice>
        );
    }
    if (permission === 'undetermined' && (reminderLeadHours > 0 || achievementAlerts)) {
        return (
            <Notice icon="bell-outline" message="Reminders and alerts need your permission on this device.">
                <AppButton compact variant="outlined" label="Allow notifications" onPress={requestPermission} />
            </Notice>
        );
    }
    return null;
}
