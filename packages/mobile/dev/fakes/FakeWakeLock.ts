import type { ScreenWakeLock } from '../../src/services/types';

export class FakeWakeLock implements ScreenWakeLock {
    isAcquired = false;

    async acquire(): Promise<void> {
        this.isAcquired = true;
    }

    async release(): Promise<void> {
        this.isAcquired = false;
    }
}
