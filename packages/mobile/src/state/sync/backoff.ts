import { random } from 'es-toolkit';

const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure up to `MAX_DELAY_MS`. The jitter spreads out the phones that failed at the same moment. */
export function calculateBackoffMs(failureCount: number): number {
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
    return random(delayMs / 2, delayMs);
}
