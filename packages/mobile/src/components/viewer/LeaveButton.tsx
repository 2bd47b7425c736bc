import type { ReactElement } from 'react';

import { returnToViewerHome } from './returnToViewerHome';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useGoaltender } from '../../hooks/useGoaltender';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { describeRequestError } from '../../services/api';
import { useAppDispatch } from '../../state/hooks';
import { leaveGoaltender } from '../../state/sharing';
import { HeaderButton, showToast } from '../common';

export function LeaveButton(): ReactElement {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const { ownerId, displayName } = useGoaltender();

    const { submit } = useSubmitOnce(async () => {
        const isConfirmed = await requestConfirmation({
            title: `Stop following ${displayName}?`,
            message: 'Their games and reminders will be removed from this phone. You’ll need a new code to follow them again.',
            confirmLabel: 'Stop following',
            destructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        try {
            await dispatch(leaveGoaltender(ownerId));
            returnToViewerHome();
        } catch (error) {
            showToast(`You still follow ${displayName}`, {
                description: describeRequestError(error),
                icon: 'alert-circle-outline',
            });
        }
    });

    return <HeaderButton icon="account-remove-outline" label={`Stop following ${displayName}`} onPress={submit} />;
}
