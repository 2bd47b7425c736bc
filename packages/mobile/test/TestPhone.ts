import { randomBytes, randomUUID } from 'node:crypto';

import { FakeBooleanSignal } from './fakes/FakeBooleanSignal';
import { InMemoryStorage } from './fakes/InMemoryStorage';
import { FakeNetwork, InMemoryServer } from './server';
import { FakePushService } from '../dev/fakes/FakePushService';
import { FakeWakeLock } from '../dev/fakes/FakeWakeLock';
import type { Services } from '../src/services/types';

/** The parts of a phone that outlive an app process. */
export class TestPhone {
    readonly network: FakeNetwork;
    readonly keyValueStorage = new InMemoryStorage();
    readonly secureStorage = new InMemoryStorage();
    readonly push = new FakePushService();
    readonly wakeLock = new FakeWakeLock();
    readonly crashReporter = { recordError: jest.fn(), setUserId: jest.fn() };
    readonly share = {
        shareText: jest.fn().mockResolvedValue(undefined),
        shareFile: jest.fn().mockResolvedValue(undefined),
        shareViewImage: jest.fn().mockResolvedValue(undefined),
        sharePdf: jest.fn().mockResolvedValue(undefined),
        deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
    };
    foreground = new FakeBooleanSignal();
    connectivity = new FakeBooleanSignal();

    constructor(readonly server = new InMemoryServer()) {
        this.network = new FakeNetwork(server);
    }

    /** Creates the services of a new app process. The previous process receives no further device events. */
    createServices(overrides: Partial<Services> = {}): Services {
        const foreground = (this.foreground = new FakeBooleanSignal());
        this.connectivity = new FakeBooleanSignal();
        return {
            deviceName: 'Test phone',
            keyValueStorage: this.keyValueStorage,
            secureStorage: this.secureStorage,
            push: this.push,
            wakeLock: this.wakeLock,
            crashReporter: this.crashReporter,
            share: this.share,
            network: {
                apiUrl: 'https://api.creasebook.test',
                adapter: this.network.adapter,
                openSocket: (url) => this.network.openSocket(url),
                addConnectivityListener: this.connectivity.addListener,
            },
            appLifecycle: { isForeground: () => foreground.value, addForegroundListener: foreground.addListener },
            random: { createUuid: randomUUID, createDeviceSecret: () => randomBytes(32).toString('hex') },
            DateTimeDialog: () => null,
            ...overrides,
        };
    }

    goOffline() {
        this.network.goOffline();
        this.connectivity.setValue(false);
    }

    goOnline() {
        this.network.goOnline();
        this.connectivity.setValue(true);
    }
}
