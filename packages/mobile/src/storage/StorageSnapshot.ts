import { createOwnerCache, getSyncedGame } from './entries';
import { CURSOR_FORMAT, DEVICE_ID_FORMAT, GAME_FORMAT, SEASONS_FORMAT } from './formats';
import { DEVICE_ID_KEY, getCacheKey, type ParsedKey, parseKey } from './keys';
import type { GameEntry, OwnerCache, OwnerCaches } from './types';
import { parseValue, type ValueFormat } from './valueFormat';
import type { KeyValueStorage } from '../services/types';

function addGame(cache: OwnerCache, gameId: string, entry: GameEntry): void {
    const syncedGame = getSyncedGame(entry);
    if (syncedGame) {
        // Immer does not traverse a frozen object, so it skips the shots of every synced game.
        cache.syncedGames[gameId] = Object.freeze(syncedGame);
    } else {
        cache.changedGames[gameId] = entry;
    }
}

/** The content of storage at start-up. Parsing skips an unreadable value and adds it to `unreadableValues`. */
export class StorageSnapshot {
    /** The raw text of each unreadable value, by key. */
    readonly unreadableValues = new Map<string, string>();

    private constructor(
        private readonly parsedKeys: ReadonlyMap<string, ParsedKey>,
        private readonly jsonByKey: ReadonlyMap<string, string | null>
    ) {}

    static async read(storage: KeyValueStorage): Promise<StorageSnapshot> {
        const parsedKeys = new Map<string, ParsedKey>();
        for (const key of await storage.getAllKeys()) {
            const parsedKey = parseKey(key);
            if (parsedKey) {
                parsedKeys.set(key, parsedKey);
            }
        }
        return new StorageSnapshot(parsedKeys, new Map(await storage.multiGet([DEVICE_ID_KEY, ...parsedKeys.keys()])));
    }

    parseDeviceId(): string | null {
        return this.parseStoredValue(DEVICE_ID_KEY, DEVICE_ID_FORMAT);
    }

    /** A cache with an unreadable value has no cursor, so that its records are downloaded again. */
    parseCaches(): OwnerCaches {
        const caches: OwnerCaches = {};
        for (const [key, parsedKey] of this.parsedKeys) {
            if (parsedKey.kind === 'userValue') {
                continue;
            }
            const cache = (caches[getCacheKey(parsedKey.scope)] ??= createOwnerCache(parsedKey.scope));
            if (parsedKey.kind === 'game') {
                const entry = this.parseStoredValue(key, GAME_FORMAT);
                if (entry) {
                    addGame(cache, parsedKey.gameId, entry);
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
        for (const [key, parsedKey] of this.parsedKeys) {
            if (parsedKey.kind === 'userValue' && parsedKey.name === name) {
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
