import type { PropsWithChildren, ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectFirstDownloadStatus, syncOwner } from '../../state/sync';
import { AppButton, EmptyState, LoadingState } from '../common';

/** Fills a screen that has no record of `ownerId` to show yet. `children` are further buttons for a failed download. */
export function PendingDownloadState({ ownerId, children }: PropsWithChildren<{ ownerId: string }>): ReactElement {
    const dispatch = useAppDispatch();
    const userId = useCurrentUser().id;
    const hasFailed = useAppSelector((state) => selectFirstDownloadStatus(state, ownerId) === 'failed');
    const { submit, isSubmitting } = useSubmitOnce(() => dispatch(syncOwner({ userId, ownerId })));

    if (!hasFailed) {
        return <LoadingState message="Downloading games" />;
    }
    return (
        <EmptyState
            icon="cloud-off-outline"
            title="Waiting to download"
            message="Games will appear here as soon as Creasebook can connect."
        >
            <AppButton variant="outlined" label="Try again" loading={isSubmitting} onPress={submit} />
            {children}
        </EmptyState>
    );
}
