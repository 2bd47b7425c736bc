import type { User } from '@creasebook/shared';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ProfileRow } from './ProfileRow';
import { formatCount } from '../../formatting';
import { useAppSelector } from '../../state/hooks';
import { selectPendingCount } from '../../state/records';
import { selectCurrentUserId, selectSignedInUser } from '../../state/session';

interface DeviceProfileRowProps {
    user: User;
    isLoading: boolean;
    onPress: () => void;
}

/** A profile stored on this device, with its session and sync state. */
export function DeviceProfileRow(props: DeviceProfileRowProps): ReactElement {
    const userId = props.user.id;
    const isCurrent = useAppSelector(selectCurrentUserId) === userId;
    const isSignedOut = useAppSelector((state) => selectSignedInUser(state, userId) === null);
    const pendingCount = useAppSelector((state) => selectPendingCount(state, userId));
    const details = compact([isSignedOut && 'Signed out', pendingCount > 0 && `${formatCount(pendingCount, 'change')} to sync`]);
    return <ProfileRow {...props} details={details} isCurrent={isCurrent} />;
}
