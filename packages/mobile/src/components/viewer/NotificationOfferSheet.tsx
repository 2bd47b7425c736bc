import type { ReactElement } from 'react';

import { useAppDispatch } from '../../state/hooks';
import { updateProfile } from '../../state/session';
import { AppButton, Avatar, BottomSheet, ListRow, RowGroup, SecondaryText } from '../common';

const OFFERED_LEAD_HOURS = 3;

export function NotificationOfferSheet({ ownerName, onDismiss }: { ownerName: string; onDismiss: () => void }): ReactElement {
    const dispatch = useAppDispatch();

    function acceptOffer(): void {
        onDismiss();
        dispatch(updateProfile({ reminderLeadHours: OFFERED_LEAD_HOURS, achievementAlerts: true }));
    }

    return (
        <BottomSheet title={`You’re following ${ownerName}`} dismissLabel="Not now" onDismiss={onDismiss}>
            <RowGroup>
                <ListRow
                    title="Game-day reminders"
                    description={`${OFFERED_LEAD_HOURS} hours before each game`}
                    leading={<Avatar icon="bell-outline" />}
                />
                <ListRow
                    title="Achievement alerts"
                    description="When they earn a new badge"
                    leading={<Avatar icon="shield-star" />}
                />
            </RowGroup>
            <SecondaryText>You can change either one in Settings.</SecondaryText>
            <AppButton label="Turn on reminders and alerts" onPress={acceptOffer} />
        </BottomSheet>
    );
}
