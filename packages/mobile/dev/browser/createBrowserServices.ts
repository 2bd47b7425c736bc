import * as indexedDb from 'idb-keyval';

import { createDeviceServices } from '../../src/services/deviceServices';
import type { KeyValueStorage, SecureStorage, Services } from '../../src/services/types';
import { API_URL_OVERRIDE_KEY, DEV_API_PORT } from '../apiAddress';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { downloadShareService } from './downloadShareService';
import { FakeWakeLock } from '../fakes/FakeWakeLock';

/** AsyncStorage uses localStorage in a browser, whose 5 MB quota is smaller than a long career. */
const keyValueStorage: KeyValueStorage = {
    getItem: async (key) => (await indexedDb.get<string>(key)) ?? null,
    setItem: (key, value) => indexedDb.set(key, value),
    removeItem: (key) => indexedDb.del(key),
    getAllKeys: () => indexedDb.keys<string>(),
    async multiGet(keys) {
        const values = await indexedDb.getMany<string | undefined>([...keys]);
        return keys.map((key, index) => [key, values[index] ?? null] as const);
    },
};

const secureStorage: SecureStorage = {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
};

/** Creates the services for the browser preview, with a stand-in for each native module that a browser lacks. */
export function createBrowserServices(): Omit<Services, 'push' | 'crashReporter'> {
    const apiUrl = localStorage.getItem(API_URL_OVERRIDE_KEY) ?? `http://${location.hostname}:${DEV_API_PORT}`;
    return {
        ...createDeviceServices(apiUrl),
        deviceName: 'Browser',
        keyValueStorage,
        secureStorage,
        share: downloadShareService,
        wakeLock: new FakeWakeLock(),
        DateTimeDialog: BrowserDateTimeDialog,
    };
}
