import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import { refreshShareLinks } from '../state/sharing';
import { selectLastSyncedAt } from '../state/sync';

/**
 * Reads the links of `ownerId` when the screen gains focus, and after each sync while it has focus. The server's
 * notification of a redeemed code starts a sync, so the new viewer shows at once.
 */
export function useShareLinkRefresh(ownerId: string): void {
    const dispatch = useAppDispatch();
    const isFocused = useIsFocused();
    const lastSyncedAt = useAppSelector((state) => (isFocused ? selectLastSyncedAt(state, ownerId) : null));

    useEffect(() => {
        if (isFocused) {
            void dispatch(refreshShareLinks(ownerId));
        }
    }, [dispatch, isFocused, lastSyncedAt, ownerId]);
}
