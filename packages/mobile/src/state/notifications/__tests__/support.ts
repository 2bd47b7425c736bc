import { range } from 'es-toolkit';

import { startStore } from '../../../../test/accountFixtures';
import type { SeededAccount } from '../../../../test/server';
import { TestPhone } from '../../../../test/TestPhone';
import { createGame, createSeason, endGame, recordShots, selectSeasons } from '../../records';
import { requireCurrentUserId, signInWithSecret } from '../../session';
import type { AppStore, AppThunk } from '../../types';

export const HOUR_MS = 3_600_000;
export const SAVE = { period: '1', x: 0.5, y: 0.85, outcome: 'save' } as const;

/** Saturday, January 16, 2027 at 9:00 AM local time. */
export function installFakeClock() {
    jest.useFakeTimers({ now: new Date('2027-01-16T09:00') });
}

/** Runs the pending promises and the upload delay. */
export function flushEffects() {
    return jest.advanceTimersByTimeAsync(1000);
}

/** The app's state layer on one phone, without screens. */
export class HeadlessApp {
    store!: AppStore;

    constructor(readonly phone: TestPhone) {}

    /** Terminates any running process, and starts one from the phone's storage. */
    async restartProcess() {
        this.phone.network.dropSockets();
        await jest.advanceTimersByTimeAsync(0);
        this.store = await startStore(this.phone);
    }

    async runThunk<Result>(thunk: AppThunk<Result>) {
        const result = await this.store.dispatch(thunk);
        await flushEffects();
        return result;
    }

    async enterForeground() {
        this.phone.foreground.setValue(false);
        this.phone.foreground.setValue(true);
        await flushEffects();
    }

    listScheduledTimes() {
        return [...this.phone.push.scheduledReminders.values()].map((reminder) => reminder.at);
    }

    listDeliveredNotifications() {
        this.phone.push.deliverDueNotifications();
        return this.phone.push.deliveredNotifications;
    }
}

export async function startSignedInApp(phone = new TestPhone(), account: SeededAccount = phone.server.seedAccount()) {
    const app = new HeadlessApp(phone);
    await app.restartProcess();
    await app.runThunk(signInWithSecret(account.deviceSecret));
    return { app, phone, account };
}

/** Starts a second phone whose viewer follows `ownerId`. */
export async function startViewerApp(ownerPhone: TestPhone, ownerId: string, settings: object) {
    const { server } = ownerPhone;
    const account = server.seedAccount({ displayName: 'Demo Parent', role: 'viewer', ...settings });
    const link = server.seedShareLink(ownerId, { viewerId: account.user.id });
    return { ...(await startSignedInApp(new TestPhone(server), account)), link };
}

/** `localStartTime` has the form `2027-01-16T16:30`. Returns the game's id. */
export function addGame(localStartTime: string, status: 'scheduled' | 'live' = 'scheduled'): AppThunk<string> {
    return (dispatch, getState) => {
        const [existingSeason] = selectSeasons(getState(), requireCurrentUserId(getState()));
        const season =
            existingSeason ?? dispatch(createSeason({ name: '2026–27', startDate: '2026-09-01', endDate: '2027-08-31' }));
        const startAt = new Date(localStartTime).toISOString();
        const fields = { opponent: 'Northside Wolves', homeAway: 'home', periodLengthMin: 15, periodCount: 3 } as const;
        return dispatch(createGame({ ...fields, seasonId: season.id, startAt }, status)).id;
    };
}

/** Logs a shutout of 3 saves, which earns `shutout` and `career_shutouts_1` the first time. Returns the game's id. */
export function logShutout(localStartTime = '2027-01-16T08:00'): AppThunk<string> {
    return (dispatch) => {
        const gameId = dispatch(addGame(localStartTime, 'live'));
        const saves = range(3).map(() => SAVE);
        dispatch(recordShots(gameId, saves));
        dispatch(endGame(gameId, { result: 'win', minutesPlayed: 45 }));
        return gameId;
    };
}
