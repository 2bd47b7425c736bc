import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { noop } from 'es-toolkit';

import type { CrashReporter } from '../types';

/** Crashlytics queues reports on the device and uploads them on a later launch. */
export const crashlyticsReporter: CrashReporter = {
    recordError(error: Error): void {
        recordError(getCrashlytics(), error);
    },
    setUserId(userId: string | null): void {
        // Crashlytics clears the id when it receives an empty string. Its own failures cannot be reported.
        setUserId(getCrashlytics(), userId ?? '').catch(noop);
    },
};
