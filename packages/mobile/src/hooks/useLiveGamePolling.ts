import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useCurrentUser } from './useCurrentUser';
import { useAppDispatch } from '../state/hooks';
import { POLL_INTERVAL_MS } from '../state/liveUpdates';
import { syncOwner } from '../state/sync';

/** Reads the changes of `ownerId` at an interval while the screen is focused, because an open socket can lose a notification. */
export function useLiveGamePolling(ownerId: string, isEnabled = true): void {
    const dispatch = useAppDispatch();
    const userId = useCurrentUser().id;

    useFocusEffect(
        useCallback(() => {
            if (!isEnabled) {
                return undefined;
            }
            const timer = setInterval(() => void dispatch(syncOwner({ userId, ownerId })), POLL_INTERVAL_MS);
            return () => clearInterval(timer);
        }, [dispatch, isEnabled, ownerId, userId])
    );
}
