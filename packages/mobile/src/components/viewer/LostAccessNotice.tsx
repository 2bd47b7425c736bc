import type { ShareLink } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch } from '../../state/hooks';
import { lostLinkDismissed } from '../../state/sharing';
import { AppButton, Notice } from '../common';

export function LostAccessNotice({ link }: { link: ShareLink }): ReactElement {
    const dispatch = useAppDispatch();
    const userId = useCurrentUser().id;
    return (
        <Notice
            icon="lock-outline"
            title={`No access to ${link.ownerName}`}
            message="Their games are no longer shared with you. Ask for a new invite code to follow them again."
        >
            <AppButton
                compact
                variant="text"
                label="Got it"
                onPress={() => dispatch(lostLinkDismissed({ userId, linkId: link.id }))}
            />
        </Notice>
    );
}
