import { router } from 'expo-router';

export function returnToViewerHome(): void {
    router.dismissTo('/viewer');
}
