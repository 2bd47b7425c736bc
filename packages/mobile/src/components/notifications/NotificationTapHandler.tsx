import { router, useSegments } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { NotificationTarget } from '../../services/push/types';
import { useAppStore } from '../../state/hooks';
import { selectCurrentUserId, selectSignedInUser, switchProfile } from '../../state/session';
import { openBadge } from '../achievements';
import { openStartScreen } from '../auth';

function openTarget(target: NotificationTarget): void {
    if (target.type === 'game') {
        router.push(`/game/${target.gameId}`);
    } else {
        openBadge({ ownerId: target.ownerId, badgeKey: target.badgeKey });
    }
}

/** Opens the game or badge of a tapped notification, in the profile that it belongs to. */
export function NotificationTapHandler(): null {
    const { push } = useServices();
    const store = useAppStore();
    const [target, setTarget] = useState<NotificationTarget | null>(null);
    const openedTarget = useRef<NotificationTarget>(null);
    const isInsideApp = useSegments()[0] === '(app)';

    useEffect(
        () =>
            push.addTapListener((tappedTarget) => {
                if (!selectSignedInUser(store.getState(), tappedTarget.userId)) {
                    return;
                }
                if (selectCurrentUserId(store.getState()) !== tappedTarget.userId) {
                    void store.dispatch(switchProfile(tappedTarget.userId));
                    openStartScreen();
                }
                setTarget(tappedTarget);
            }),
        [push, store]
    );

    // On a cold start the redirect to the first screen must finish, or it would replace the target.
    useEffect(() => {
        if (target && isInsideApp && openedTarget.current !== target) {
            openedTarget.current = target;
            openTarget(target);
        }
    }, [isInsideApp, target]);

    return null;
}
