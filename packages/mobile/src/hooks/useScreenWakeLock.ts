import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './useServices';
import { reportError } from '../services/crashReporting/reportError';

/** Keeps the display on while `isEnabled` is true and the calling screen is focused. */
export function useScreenWakeLock(isEnabled = true): void {
    const { wakeLock, crashReporter } = useServices();

    useFocusEffect(
        useCallback(() => {
            if (!isEnabled) {
                return undefined;
            }
            const reportFailure = (error: unknown): void => reportError(crashReporter, error);
            wakeLock.acquire().catch(reportFailure);
            return () => {
                wakeLock.release().catch(reportFailure);
            };
        }, [crashReporter, isEnabled, wakeLock])
    );
}
