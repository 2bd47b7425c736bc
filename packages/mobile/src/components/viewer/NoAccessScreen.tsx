import type { ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AppButton, EmptyState } from '../common';
import { Screen } from '../layout';
import { ShareLinkLoader } from '../sharing';
import { returnToViewerHome } from './returnToViewerHome';

export function NoAccessScreen(): ReactElement {
    const userId = useCurrentUser().id;
    return (
        <Screen title="Goaltender" onLeadingPress={returnToViewerHome}>
            <ShareLinkLoader userId={userId} subject="goaltenders">
                <EmptyState
                    icon="lock-outline"
                    title="No access"
                    message="This goaltender’s games aren’t shared with you. Ask them for a new invite code."
                >
                    <AppButton label="Back to your goaltenders" onPress={returnToViewerHome} />
                </EmptyState>
            </ShareLinkLoader>
        </Screen>
    );
}
