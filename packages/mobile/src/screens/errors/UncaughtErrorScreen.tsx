import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { FailureScreen } from './FailureScreen';
import { useServices } from '../../hooks/useServices';
import { reportError } from '../../services/crashReporting/reportError';

export function UncaughtErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
    const { crashReporter } = useServices();

    useEffect(() => {
        reportError(crashReporter, error);
        hideSplashScreen();
    }, [crashReporter, error]);

    return (
        <FailureScreen
            title="Something went wrong"
            message="This screen stopped working. Your games are still here."
            onRetry={retry}
        />
    );
}
