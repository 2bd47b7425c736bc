import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundRefresh } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));

function registerTask(refresh = async () => {}) {
    const crashReporter = { recordError: jest.fn(), setUserId: jest.fn() };
    registerBackgroundRefresh(refresh, crashReporter);
    const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
    const runTask = () => executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
    return { taskName, runTask, crashReporter };
}

it('registers the task that it defines, at the shortest interval', () => {
    const { taskName } = registerTask();

    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

it('succeeds after refreshing', async () => {
    const refresh = jest.fn().mockResolvedValue(undefined);

    expect(await registerTask(refresh).runTask()).toBe(BackgroundTaskResult.Success);
    expect(refresh).toHaveBeenCalledTimes(1);
});

it('fails and reports the error when refreshing throws', async () => {
    const error = new Error('refresh failed');
    const { runTask, crashReporter } = registerTask(() => Promise.reject(error));

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
    expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});
