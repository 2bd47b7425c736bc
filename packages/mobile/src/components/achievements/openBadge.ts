import { router } from 'expo-router';

/** `gameId` selects the card of one shutout game instead of the first. */
export function openBadge(params: { ownerId: string; badgeKey: string; gameId?: string }): void {
    router.navigate({ pathname: '/badge/[ownerId]/[badgeKey]', params });
}
