import { router } from 'expo-router';

/** Replaces the whole navigation history with the start screen, so that Back cannot reach the previous profile's screens. */
export function openStartScreen(): void {
    if (router.canDismiss()) {
        router.dismissAll();
    }
    router.replace('/');
}
