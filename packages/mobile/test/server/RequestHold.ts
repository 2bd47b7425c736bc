import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { noop } from 'es-toolkit';

function createSignal(): { promise: Promise<void>; resolve: () => void } {
    let resolve: () => void = noop;
    const promise = new Promise<void>((resolvePromise) => {
        resolve = resolvePromise;
    });
    return { promise, resolve };
}

/** Pauses one request or response in transit until the test releases it. */
export class RequestHold {
    private readonly heldSignal = createSignal();
    private readonly releaseSignal = createSignal();
    private readonly timeoutSignal = createSignal();

    waitUntilHeld(): Promise<void> {
        return this.heldSignal.promise;
    }

    /** A held request reaches the server before this resolves, even if the client has timed out. */
    async release(): Promise<void> {
        this.releaseSignal.resolve();
        await this.releaseSignal.promise;
    }

    /** Fails the client's call now, without waiting for its configured timeout. */
    triggerTimeout(): void {
        this.timeoutSignal.resolve();
    }

    /** Calls `resume` on release. Rejects if the request of `config` times out first. */
    pause<Result>(config: InternalAxiosRequestConfig, resume: () => Result): Promise<Result> {
        const timer = config.timeout ? setTimeout(this.timeoutSignal.resolve, config.timeout) : undefined;
        this.heldSignal.resolve();
        const timeout = this.timeoutSignal.promise.then(() => {
            throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
        });
        return Promise.race([this.releaseSignal.promise.then(resume), timeout]).finally(() => clearTimeout(timer));
    }
}
