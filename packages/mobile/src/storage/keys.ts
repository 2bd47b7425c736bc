import type { CacheScope } from './types';

export const DEVICE_ID_KEY = 'deviceId';

export type ParsedKey =
    | { kind: 'seasons' | 'cursor'; scope: CacheScope }
    | { kind: 'game'; scope: CacheScope; gameId: string }
    | { kind: 'userValue'; userId: string; name: string };

export const getCacheKey = ({ userId, ownerId }: CacheScope): string => `records/${userId}/${ownerId}`;
export const getSeasonsKey = (scope: CacheScope): string => `${getCacheKey(scope)}/seasons`;
export const getCursorKey = (scope: CacheScope): string => `${getCacheKey(scope)}/cursor`;
export const getGameKey = (scope: CacheScope, gameId: string): string => `${getCacheKey(scope)}/game/${gameId}`;
export const getUserValueKey = (userId: string, name: string): string => `values/${userId}/${name}`;
export const getBackupKey = (key: string, timestampMs: number): string => `backup/${timestampMs}/${key}`;

export function isBackupKeyOfUser(key: string, userId: string): boolean {
    const [namespace, , , keyUserId] = key.split('/');
    return namespace === 'backup' && keyUserId === userId;
}

/** Returns null for a key that holds neither records nor a user value. */
export function parseKey(key: string): ParsedKey | null {
    const [namespace, userId, ownerIdOrName, kind, gameId] = key.split('/');
    if (!userId || !ownerIdOrName) {
        return null;
    }
    if (namespace === 'values') {
        return { kind: 'userValue', userId, name: ownerIdOrName };
    }
    if (namespace !== 'records') {
        return null;
    }
    const scope = { userId, ownerId: ownerIdOrName };
    if (kind === 'game' && gameId) {
        return { kind, scope, gameId };
    }
    return kind === 'seasons' || kind === 'cursor' ? { kind, scope } : null;
}
