import { isUndefined, omitBy } from 'es-toolkit';

/** Returns the current time, or 1 ms after `previousTimestamp` if the clock is not past it. */
export function createTimestamp(previousTimestamp?: string): string {
    const earliestTimeMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
    return new Date(Math.max(Date.now(), earliestTimeMs)).toISOString();
}

/** Returns `record` with the defined values of `fields`. The result wins over `record` whatever the phones' clocks say. */
export function createNextVersion<Version extends { updatedAt: string }>(
    record: Version,
    fields: Partial<NoInfer<Version>>
): Version {
    return { ...record, ...omitBy(fields, isUndefined), updatedAt: createTimestamp(record.updatedAt) };
}
