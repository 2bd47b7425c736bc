import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the current time, updated every `intervalMs` and whenever the app enters or leaves the foreground. */
export function useCurrentTime(intervalMs = 30_000): Date {
    const { appLifecycle } = useServices();
    const [currentTime, setCurrentTime] = useState(() => new Date());

    useEffect(() => {
        const updateTime = (): void => setCurrentTime(new Date());
        const timer = setInterval(updateTime, intervalMs);
        const unsubscribe = appLifecycle.addForegroundListener(updateTime);
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [appLifecycle, intervalMs]);

    return currentTime;
}
