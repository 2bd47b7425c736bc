import { noop } from 'es-toolkit';

import type { KeyValueStorage } from '../../src/services/types';
import { selectGame, selectGames, selectPendingCount, selectSeasons, selectSyncProblems } from '../../src/state/records';
import { signInWithSecret } from '../../src/state/session';
import { startApp } from '../../src/state/startup';
import { createAppStore } from '../../src/state/store';
import { syncNow } from '../../src/state/sync';
import type { AppStore, RootState } from '../../src/state/types';
import { InMemoryServer } from '../server';
import { TestPhone } from '../TestPhone';

const { setImmediate: setRealImmediate } = jest.requireActual('node:timers');

/** Runs every promise callback that is ready, and no timer. */
export function flushPromises() {
    return new Promise((resolve) => setRealImmediate(resolve));
}

function createUnsettledPromise() {
    return new Promise<never>(noop);
}

/** A phone that runs the real store without screens. It has no socket, so it syncs only when a test or a timer says so. */
export class HeadlessPhone extends TestPhone {
    store!: AppStore;
    userId = '';
    deviceSecret = '';
    /** Writes beyond this count never complete, as if the process had been killed before them. */
    remainingWriteCount = Infinity;
    private processId = 0;

    /** Terminates the running process, whose storage writes and requests then have no effect, and creates another store. */
    createProcess() {
        const processId = ++this.processId;
        const isRunning = () => processId === this.processId;
        const canWrite = () => isRunning() && this.remainingWriteCount-- > 0;
        this.remainingWriteCount = Infinity;

        const keyValueStorage: KeyValueStorage = {
            getAllKeys: () => this.keyValueStorage.getAllKeys(),
            getItem: (key) => this.keyValueStorage.getItem(key),
            multiGet: (keys) => this.keyValueStorage.multiGet(keys),
            setItem: (key, value) => (canWrite() ? this.keyValueStorage.setItem(key, value) : createUnsettledPromise()),
            removeItem: (key) => (canWrite() ? this.keyValueStorage.removeItem(key) : createUnsettledPromise()),
        };
        const services = this.createServices({ keyValueStorage });
        services.network.adapter = (config) => (isRunning() ? this.network.adapter(config) : createUnsettledPromise());
        services.network.openSocket = () => ({ onopen: null, onmessage: null, onclose: null, send: noop, close: noop });
        // Records are ordered by id, so ids are sequential to make a generated sequence reproducible.
        services.random.createUuid = () =>
            `a0000000-0000-4000-8000-${String(this.server.database.incrementSequence()).padStart(12, '0')}`;
        this.store = createAppStore(services);
    }

    async restart() {
        await flushPromises();
        this.createProcess();
        await this.dispatch(startApp());
        await flushPromises();
    }

    async signIn(deviceSecret: string) {
        this.deviceSecret = deviceSecret;
        this.userId = (await this.dispatch(signInWithSecret(deviceSecret))).id;
        await flushPromises();
    }

    /** Returns when the sync has finished or is waiting for a held request. */
    async sync() {
        void this.dispatch(syncNow());
        await flushPromises();
    }

    get dispatch() {
        return this.store.dispatch;
    }

    select<Result>(selector: (state: RootState, userId: string) => Result) {
        return selector(this.store.getState(), this.userId);
    }

    get seasons() {
        return this.select(selectSeasons);
    }

    get games() {
        return this.select(selectGames);
    }

    get problems() {
        return this.select(selectSyncProblems);
    }

    get pendingCount() {
        return this.select(selectPendingCount);
    }

    get serverGames() {
        return this.server.listGames(this.userId);
    }

    getGame(gameId: string) {
        return selectGame(this.store.getState(), this.userId, gameId);
    }

    listStorageKeys(prefix: string) {
        return [...this.keyValueStorage.values.keys()].filter((key) => key.startsWith(prefix));
    }
}

/** Starts a phone and signs in, by default as a new goaltender on a new server. */
export async function startPhone(server = new InMemoryServer(), deviceSecret = server.seedAccount().deviceSecret) {
    const phone = new HeadlessPhone(server);
    await phone.restart();
    await phone.signIn(deviceSecret);
    return phone;
}

export function startSecondPhone(firstPhone: HeadlessPhone) {
    return startPhone(firstPhone.server, firstPhone.deviceSecret);
}
