import { getBackupKey, getCursorKey, isBackupKeyOfUser, parseKey } from './keys';
import type { KeyValueStorage } from '../services/types';

/** The cursor is removed first: once `key` is gone, nothing else shows that its record must be downloaded again. */
export async function moveValueToBackup(storage: KeyValueStorage, key: string, json: string): Promise<void> {
    const parsedKey = parseKey(key);
    if (parsedKey?.kind === 'game' || parsedKey?.kind === 'seasons') {
        await storage.removeItem(getCursorKey(parsedKey.scope));
    }
    await storage.setItem(getBackupKey(key, Date.now()), json);
    await storage.removeItem(key);
}

export async function removeBackups(storage: KeyValueStorage, userId: string): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => isBackupKeyOfUser(key, userId));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
}
