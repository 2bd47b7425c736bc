import { router } from 'expo-router';

/** Replaces the whole navigation history with the start screen, so that Back cannot reach the previous profile's screens. */
export function openStartScreen(): void {
    // dismissAll requires two screens. canDismiss is unreliable here, because a route guard may be about to remove Sign-in.
    router.push('/');
    router.dismissAll();
    router.replace('/');
}
