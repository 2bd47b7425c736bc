import { buildCareer, buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';

import type { TestPhone } from './TestPhone';
import { createGame, createSeason, recordShot } from '../src/state/records';
import { signInWithSecret } from '../src/state/session';
import { startApp } from '../src/state/startup';
import { createAppStore } from '../src/state/store';
import type { AppStore } from '../src/state/types';

export const RECOVERY_EMAIL = 'parent@example.com';

/** Starts an app process without screens, after the previous one has finished its writes. Turns fake timers on. */
export async function startStore(phone: TestPhone) {
    jest.useFakeTimers({ now: Date.now() });
    await jest.advanceTimersByTimeAsync(0);
    const store = createAppStore(phone.createServices());
    await store.dispatch(startApp());
    await jest.advanceTimersByTimeAsync(0);
    return store;
}

/** Creates an account with `userFields` on the server and signs it in. */
export async function addProfile(phone: TestPhone, store: AppStore, userFields = {}) {
    const account = phone.server.seedAccount(userFields);
    await store.dispatch(signInWithSecret(account.deviceSecret));
    await jest.advanceTimersByTimeAsync(0);
    return account;
}

export async function startSignedInStore(phone: TestPhone, userFields = {}) {
    const store = await startStore(phone);
    return { store, ...(await addProfile(phone, store, userFields)) };
}

/** Makes three local changes: a season, a live game against `opponent`, and one save. */
export function logGame(store: AppStore, opponent = 'Harbour Hawks') {
    const season = store.dispatch(createSeason({ name: '2026–27', startDate: '2026-09-01', endDate: '2027-08-31' }));
    const format = { periodLengthMin: 15, periodCount: 3 } as const;
    const game = store.dispatch(
        createGame({ ...format, seasonId: season.id, opponent, startAt: new Date().toISOString(), homeAway: 'home' }, 'live')
    );
    store.dispatch(recordShot(game.id, { period: '1', x: 0.5, y: 0.85, outcome: 'save' }));
}

/** Stores one season with one final game of 10 shots on the server. */
export function seedFinalGame(phone: TestPhone, ownerId: string) {
    phone.server.seedRecords(ownerId, buildCareer({ 2026: [buildGame(buildShots(9, 1))] }));
}

/** The in-memory server has no recovery routes. This makes it accept any emailed code for `userId`. */
export function stubRecovery({ server }: TestPhone, userId: string) {
    const handleRequest = server.handleRequest.bind(server);
    server.handleRequest = (request) => {
        if (request.path === '/auth/recovery') {
            return { status: 202 };
        }
        if (request.path === '/auth/recovery/verify') {
            server.database.userIdsByDeviceSecret.set(request.body.deviceSecret, userId);
            return handleRequest({ ...request, path: '/auth/session' });
        }
        return handleRequest(request);
    };
}
