import { union, without } from 'es-toolkit';

import type { SecureStorage, Services } from '../../services/types';

/** The keychain cannot be enumerated, so this key holds the comma-separated ids of the users who have a secret. */
const USER_IDS_KEY = 'userIds';

/** A secret is stored here before the server first sees it, so that a retry after a lost response reaches the same account. */
const UNASSIGNED_SECRET_KEY = 'unassignedDeviceSecret';

const getSecretKey = (userId: string): string => `deviceSecret.${userId}`;
const getTokenKey = (userId: string): string => `accessToken.${userId}`;

/** Retries a failed read once. A second failure rejects, so that it is never mistaken for a missing value. */
function readItem(storage: SecureStorage, key: string): Promise<string | null> {
    return storage.getItem(key).catch(() => storage.getItem(key));
}

export async function readCredentialUserIds(storage: SecureStorage): Promise<string[]> {
    const userIds = await readItem(storage, USER_IDS_KEY);
    return userIds ? userIds.split(',') : [];
}

export function readDeviceSecret(storage: SecureStorage, userId: string): Promise<string | null> {
    return readItem(storage, getSecretKey(userId));
}

export function readAccessToken(storage: SecureStorage, userId: string): Promise<string | null> {
    return readItem(storage, getTokenKey(userId));
}

export function writeAccessToken(storage: SecureStorage, userId: string, accessToken: string): Promise<void> {
    return storage.setItem(getTokenKey(userId), accessToken);
}

export async function createUnassignedSecret({ secureStorage, random }: Services): Promise<string> {
    const deviceSecret = random.createDeviceSecret();
    await secureStorage.setItem(UNASSIGNED_SECRET_KEY, deviceSecret);
    return deviceSecret;
}

export async function getOrCreateUnassignedSecret(services: Services): Promise<string> {
    return (await readItem(services.secureStorage, UNASSIGNED_SECRET_KEY)) ?? createUnassignedSecret(services);
}

/** The write order keeps `deviceSecret` reachable if the app stops between any two writes. */
export async function writeCredential(
    storage: SecureStorage,
    { userId, deviceSecret, accessToken }: { userId: string; deviceSecret: string; accessToken: string }
): Promise<void> {
    await storage.setItem(getSecretKey(userId), deviceSecret);
    await writeAccessToken(storage, userId, accessToken);
    await storage.setItem(USER_IDS_KEY, union(await readCredentialUserIds(storage), [userId]).join(','));
    if ((await readItem(storage, UNASSIGNED_SECRET_KEY)) === deviceSecret) {
        await storage.removeItem(UNASSIGNED_SECRET_KEY);
    }
}

export async function removeCredential(storage: SecureStorage, userId: string): Promise<void> {
    await storage.removeItem(getTokenKey(userId));
    await storage.removeItem(getSecretKey(userId));
    const userIds = without(await readCredentialUserIds(storage), userId);
    await (userIds.length > 0 ? storage.setItem(USER_IDS_KEY, userIds.join(',')) : storage.removeItem(USER_IDS_KEY));
}
