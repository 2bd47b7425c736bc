import { useLocalSearchParams } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { NoAccessScreen } from './NoAccessScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ViewedGoaltenderContext } from '../../hooks/useGoaltender';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectViewedGoaltender } from '../../state/sharing';
import { syncOwner } from '../../state/sync';

/** Renders `children` only while the viewer has a link to the route's `ownerId`, which it checks with the server on opening. */
export function ViewerAccessGate({ children }: PropsWithChildren): ReactElement {
    const { ownerId } = useLocalSearchParams<{ ownerId: string }>();
    const dispatch = useAppDispatch();
    const userId = useCurrentUser().id;
    const goaltender = useAppSelector((state) => selectViewedGoaltender(state, userId, ownerId));
    const isLinked = goaltender !== undefined;

    useEffect(() => {
        if (isLinked) {
            void dispatch(syncOwner({ userId, ownerId }));
        }
    }, [dispatch, isLinked, ownerId, userId]);

    return isLinked ? <ViewedGoaltenderContext value={goaltender}>{children}</ViewedGoaltenderContext> : <NoAccessScreen />;
}
