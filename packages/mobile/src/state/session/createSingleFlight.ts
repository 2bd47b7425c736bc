type SingleFlight<Result> = (key: string, runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs one task per `key` at a time. A caller that arrives meanwhile shares the running task's result. */
export function createSingleFlight<Result>(): SingleFlight<Result> {
    const tasksByKey = new Map<string, Promise<Result>>();
    return (key, runTask) => {
        const task = tasksByKey.get(key) ?? runTask().finally(() => tasksByKey.delete(key));
        tasksByKey.set(key, task);
        return task;
    };
}
