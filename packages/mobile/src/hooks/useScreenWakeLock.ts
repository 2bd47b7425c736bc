import { useEffect } from 'react';

import { useServices } from './useServices';
import { reportError } from '../services/crashReporting/reportError';

/** Keeps the display on while the calling component is mounted. */
export function useScreenWakeLock(): void {
    const { wakeLock, crashReporter } = useServices();

    useEffect(() => {
        const reportFailure = (error: unknown): void => reportError(crashReporter, error);
        wakeLock.acquire().catch(reportFailure);
        return () => {
            wakeLock.release().catch(reportFailure);
        };
    }, [crashReporter, wakeLock]);
}
