import type { CrashReporter } from '../../src/services/types';

/** Writes reports to the console, because Crashlytics needs a development build. */
export class FakeCrashReporter implements CrashReporter {
    private userId: string | null = null;

    recordError(error: Error): void {
        console.warn(`Crash report for userId=${this.userId}:`, error);
    }

    setUserId(userId: string | null): void {
        this.userId = userId;
    }
}
