import { useState } from 'react';

import { useServices } from './useServices';
import { useSubmitOnce } from './useSubmitOnce';
import { hasErrorCode } from '../services/api';
import { reportError } from '../services/crashReporting/reportError';

interface RequestState<Arguments extends unknown[]> {
    submit: (...args: Arguments) => Promise<void>;
    isSubmitting: boolean;
    /** The rejection of the latest call, or null. */
    error: unknown;
}

/** Runs a user-initiated `action` once per double tap, and keeps its rejection for display instead of rethrowing it. */
export function useRequest<Arguments extends unknown[]>(action: (...args: Arguments) => Promise<unknown>): RequestState<Arguments> {
    const { crashReporter } = useServices();
    const [error, setError] = useState<unknown>(null);
    const submission = useSubmitOnce(async (...args: Arguments) => {
        setError(null);
        try {
            await action(...args);
        } catch (rejection) {
            setError(rejection);
            if (!hasErrorCode(rejection, 'throttled')) {
                reportError(crashReporter, rejection);
            }
        }
    });
    return { ...submission, error };
}
