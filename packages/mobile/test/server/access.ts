import { HttpError } from './http';
import { type InMemoryDatabase, listOwnedRows, type UserRow } from './InMemoryDatabase';

export interface Caller {
    user: UserRow;
    deviceSecret: string;
}

export function findUserByDeviceSecret(database: InMemoryDatabase, deviceSecret: string): UserRow | undefined {
    return database.users.get(database.userIdsByDeviceSecret.get(deviceSecret) ?? '');
}

export function findCaller(database: InMemoryDatabase, accessToken: string | null): Caller | undefined {
    const session = database.sessionsByAccessToken.get(accessToken ?? '');
    if (!session || session.expiresAtMs <= Date.now()) {
        return undefined;
    }
    const user = findUserByDeviceSecret(database, session.deviceSecret);
    return user && { user, deviceSecret: session.deviceSecret };
}

/** Returns the ids of the owner and of every active viewer. */
export function listReaderIds(database: InMemoryDatabase, ownerId: string): string[] {
    const activeLinks = listOwnedRows(database.shareLinks, ownerId).filter((link) => link.status === 'active');
    return [ownerId, ...activeLinks.flatMap((link) => link.viewerId ?? [])];
}

export function requireAccess(isAllowed: boolean): void {
    if (!isAllowed) {
        throw new HttpError(403, 'no_access', 'The caller has no access to this resource.');
    }
}

export function requireReadAccess(database: InMemoryDatabase, user: UserRow, ownerId: string): void {
    requireAccess(listReaderIds(database, ownerId).includes(user.id));
}

export function notifyReaders(database: InMemoryDatabase, ownerId: string): void {
    database.queuedNotifications.push(...listReaderIds(database, ownerId).map((recipientId) => ({ recipientId, ownerId })));
}
