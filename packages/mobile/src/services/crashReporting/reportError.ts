import { attempt } from 'es-toolkit';

import { OfflineError, SessionEndedError } from '../api';
import type { CrashReporter } from '../types';

/** Records a caught `error`, unless it only means being offline or signed out. Never throws, even if the reporter does. */
export function reportError(crashReporter: CrashReporter, error: unknown): void {
    if (error instanceof OfflineError || error instanceof SessionEndedError) {
        return;
    }
    const report = error instanceof Error ? error : new Error(`A value of type ${typeof error} was thrown`);
    attempt(() => crashReporter.recordError(report));
}
