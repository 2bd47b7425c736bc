import type { ReactElement } from 'react';

import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { refreshShareLinks, selectShareLinkStatus } from '../../state/sharing';
import { AppButton, EmptyState, LoadingState } from '../common';

interface ShareLinkLoaderProps {
    userId: string;
    /** What the links are to this user, as a plural noun such as "viewers". */
    subject: string;
    children: ReactElement;
}

/** Renders `children` once the links of `userId` have been read, and a loading or retry state until then. */
export function ShareLinkLoader({ userId, subject, children }: ShareLinkLoaderProps): ReactElement {
    const dispatch = useAppDispatch();
    const status = useAppSelector((state) => selectShareLinkStatus(state, userId));
    const { submit, isSubmitting } = useSubmitOnce(() => dispatch(refreshShareLinks(userId)));

    if (status === 'loading') {
        return <LoadingState message={`Loading your ${subject}`} />;
    }
    if (status === 'failed') {
        return (
            <EmptyState
                icon="cloud-off-outline"
                title={`Couldn’t load your ${subject}`}
                message="Check your connection and try again."
            >
                <AppButton variant="outlined" label="Try again" loading={isSubmitting} onPress={submit} />
            </EmptyState>
        );
    }
    return children;
}
