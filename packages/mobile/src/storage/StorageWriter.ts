import { mapValues } from 'es-toolkit';

import { CacheWriter } from './CacheWriter';
import { createOwnerCache } from './entries';
import type { OwnerCaches } from './types';
import { type ValueFormat, writeValue } from './valueFormat';
import type { KeyValueStorage } from '../services/types';

export interface StorageContent {
    caches: OwnerCaches;
    /** The values that can be written in any order, by key. */
    values: Record<string, { format: ValueFormat<unknown>; value: unknown }>;
}

/** Makes storage match the app's state. Values are immutable, so a changed value is one with a new reference. */
export class StorageWriter {
    private readonly cacheWriters: Record<string, CacheWriter>;
    private readonly storedValues: StorageContent['values'];

    constructor(
        private readonly storage: KeyValueStorage,
        storedContent: StorageContent
    ) {
        this.cacheWriters = mapValues(storedContent.caches, (cache) => new CacheWriter(storage, cache));
        this.storedValues = { ...storedContent.values };
    }

    /** Calls must not overlap. Returns the errors; a failure in one cache or value does not stop the others. */
    async writeContent({ caches, values }: StorageContent): Promise<unknown[]> {
        const results = await Promise.allSettled([...this.writeCaches(caches), ...this.writeValues(values)]);
        return results.filter((result) => result.status === 'rejected').map((result) => result.reason);
    }

    private writeCaches(caches: OwnerCaches): Promise<void>[] {
        for (const [cacheKey, cache] of Object.entries(caches)) {
            this.cacheWriters[cacheKey] ??= new CacheWriter(this.storage, createOwnerCache(cache));
        }
        return Object.entries(this.cacheWriters).map(([cacheKey, writer]) =>
            writer.writeCache(caches[cacheKey] ?? createOwnerCache(writer.scope))
        );
    }

    private writeValues(values: StorageContent['values']): Promise<void>[] {
        return Object.entries({ ...this.storedValues, ...values }).map(async ([key, { format }]) => {
            const value = values[key]?.value ?? null;
            if (value !== this.storedValues[key]?.value) {
                await writeValue(this.storage, key, format, value);
                this.storedValues[key] = { format, value };
            }
        });
    }
}
