import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { reportError } from './crashReporting/reportError';
import type { CrashReporter } from './types';

const TASK_NAME = 'creasebook-refresh';

/** The shortest interval that Android allows. Both systems choose the actual time, and wait for a network connection. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at module scope of the entry point: the system can run `refresh` without mounting any component. */
export function registerBackgroundRefresh(refresh: () => Promise<void>, crashReporter: CrashReporter): void {
    defineTask(TASK_NAME, async () => {
        try {
            await refresh();
            return BackgroundTaskResult.Success;
        } catch (error) {
            reportError(crashReporter, error);
            return BackgroundTaskResult.Failed;
        }
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) => reportError(crashReporter, error));
}
