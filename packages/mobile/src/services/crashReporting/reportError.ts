import { attempt } from 'es-toolkit';

import { OfflineError } from '../api';
import type { CrashReporter } from '../types';

/** Records a caught `error`, except `OfflineError`, which is expected. Never throws, so a broken reporter cannot stop its caller. */
export function reportError(crashReporter: CrashReporter, error: unknown): void {
    if (error instanceof OfflineError) {
        return;
    }
    const report = error instanceof Error ? error : new Error(`A value of type ${typeof error} was thrown`);
    attempt(() => crashReporter.recordError(report));
}
