import type { ReactElement } from 'react';

import { AppButton, EmptyState } from '../../components/common';
import { Screen } from '../../components/layout';

interface FailureScreenProps {
    title: string;
    message: string;
    onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
    return (
        <Screen title="Creasebook" leading="none" hideSyncBanner>
            <EmptyState icon="whistle-outline" title={title} message={message}>
                <AppButton label="Try again" onPress={onRetry} />
            </EmptyState>
        </Screen>
    );
}
