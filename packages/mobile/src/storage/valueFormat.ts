import { z } from 'zod';

import type { KeyValueStorage } from '../services/types';

export interface ValueFormat<Value> {
    /** The version that is written. */
    version: number;
    /** Accepts the values of `version` and of every earlier version, and outputs the current shape. */
    schema: z.ZodType<Value>;
}

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

/** A `value` of null removes `key`. */
export function writeValue<Value>(
    storage: KeyValueStorage,
    key: string,
    format: ValueFormat<Value>,
    value: Value | null
): Promise<void> {
    return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify({ version: format.version, value }));
}

/** Throws if `json` is malformed, does not match the schema, or was written by a later version of the app. */
export function parseValue<Value>(format: ValueFormat<Value>, json: string): Value {
    const { version, value } = envelopeSchema.parse(JSON.parse(json));
    if (version > format.version) {
        throw new Error(`version=${version} is later than the supported version=${format.version}`);
    }
    return format.schema.parse(value);
}
