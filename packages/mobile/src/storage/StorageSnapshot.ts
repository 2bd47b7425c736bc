import { createOwnerCache } from './entries';
import { CURSOR_FORMAT, DEVICE_ID_FORMAT, GAME_FORMAT, SEASONS_FORMAT } from './formats';
import { DEVICE_ID_KEY, getCacheKey, parseKey } from './keys';
import type { OwnerCaches } from './types';
import { parseValue, type ValueFormat } from './valueFormat';
import type { KeyValueStorage } from '../services/types';

/** The content of storage at start-up. Parsing skips an unreadable value and adds it to `unreadableValues`. */
export class StorageSnapshot {
    /** The raw text of each unreadable value, by key. */
    readonly unreadableValues = new Map<string, string>();

    private constructor(private readonly jsonByKey: ReadonlyMap<string, string | null>) {}

    static async read(storage: KeyValueStorage): Promise<StorageSnapshot> {
        const keys = (await storage.getAllKeys()).filter((key) => parseKey(key) !== null);
        return new StorageSnapshot(new Map(await storage.multiGet([DEVICE_ID_KEY, ...keys])));
    }

    parseDeviceId(): string | null {
        return this.parseStoredValue(DEVICE_ID_KEY, DEVICE_ID_FORMAT);
    }

    /** A cache with an unreadable value has no cursor, so that its records are downloaded again. */
    parseCaches(): OwnerCaches {
        const caches: OwnerCaches = {};
        for (const key of this.jsonByKey.keys()) {
            const parsedKey = parseKey(key);
            if (parsedKey === null || parsedKey.kind === 'userValue') {
                continue;
            }
            const cache = (caches[getCacheKey(parsedKey.scope)] ??= createOwnerCache(parsedKey.scope));
            if (parsedKey.kind === 'game') {
                const entry = this.parseStoredValue(key, GAME_FORMAT);
                if (entry) {
                    // Immer does not descend into a frozen object, which saves it a visit to every shot of a career.
                    cache.games[parsedKey.gameId] = Object.freeze(entry);
                }
            } else if (parsedKey.kind === 'seasons') {
                cache.seasons = this.parseStoredValue(key, SEASONS_FORMAT) ?? {};
            } else {
                cache.cursor = this.parseStoredValue(key, CURSOR_FORMAT);
            }
        }
        for (const [cacheKey, cache] of Object.entries(caches)) {
            if ([...this.unreadableValues.keys()].some((key) => key.startsWith(`${cacheKey}/`))) {
                cache.cursor = null;
            }
        }
        return caches;
    }

    /** Returns the values stored under `name`, by user id. */
    parseUserValues<Value>(name: string, format: ValueFormat<Value>): Record<string, Value> {
        const values: Record<string, Value> = {};
        for (const key of this.jsonByKey.keys()) {
            const parsedKey = parseKey(key);
            if (parsedKey?.kind === 'userValue' && parsedKey.name === name) {
                const value = this.parseStoredValue(key, format);
                if (value !== null) {
                    values[parsedKey.userId] = value;
                }
            }
        }
        return values;
    }

    private parseStoredValue<Value>(key: string, format: ValueFormat<Value>): Value | null {
        const json = this.jsonByKey.get(key) ?? null;
        if (json === null) {
            return null;
        }
        try {
            return parseValue(format, json);
        } catch {
            // The error is dropped because its message can quote the stored text, which contains names.
            this.unreadableValues.set(key, json);
            return null;
        }
    }
}
