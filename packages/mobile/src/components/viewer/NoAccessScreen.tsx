import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AppButton, EmptyState } from '../common';
import { Screen } from '../layout';
import { ShareLinkLoader } from '../sharing';

export function returnToViewerHome(): void {
    router.dismissTo('/viewer');
}

export function NoAccessScreen(): ReactElement {
    const userId = useCurrentUser().id;
    return (
        <Screen title="Goaltender" onLeadingPress={returnToViewerHome}>
            <ShareLinkLoader userId={userId} subject="goaltenders">
                <EmptyState
                    icon="lock-outline"
                    title="No access"
                    message="This goaltender’s games aren’t shared with you. Ask for a new invite code to follow them."
                >
                    <AppButton label="Back to your goaltenders" onPress={returnToViewerHome} />
                </EmptyState>
            </ShareLinkLoader>
        </Screen>
    );
}
