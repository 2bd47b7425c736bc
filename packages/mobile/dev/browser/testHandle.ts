import { router } from 'expo-router';

import type { Services } from '../../src/services/types';
import { flushStorage } from '../../src/state/persistence';
import { signInWithSecret } from '../../src/state/session';
import { syncNow } from '../../src/state/sync';
import type { AppStore } from '../../src/state/types';
import type { FakePushService } from '../fakes/FakePushService';

/** What the browser tests, screenshots and benchmarks reach through `window.creasebook`. */
export interface TestHandle {
    store: AppStore;
    services: Services & { push: FakePushService };
    router: typeof router;
    /** Resolves once the account's records have been downloaded and stored. */
    signIn(deviceSecret: string): Promise<void>;
}

declare global {
    interface Window {
        creasebook: TestHandle;
    }
}

export function exposeTestHandle(store: AppStore, services: TestHandle['services']): void {
    async function signIn(deviceSecret: string): Promise<void> {
        await store.dispatch(signInWithSecret(deviceSecret));
        await store.dispatch(syncNow());
        await store.dispatch(flushStorage());
    }
    window.creasebook = { store, services, router, signIn };
}
