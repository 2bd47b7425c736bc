import { selectIsOffline } from '..';
import {
    addSaves,
    flushPromises,
    type HeadlessPhone,
    installFakeClock,
    startPhoneWithGame,
    startSecondPhone,
} from '../../../../test/sync';
import { calculateBackoffMs } from '../backoff';

installFakeClock();

async function startPhoneWithPendingShot() {
    const { phone, gameId } = await startPhoneWithGame();
    await jest.advanceTimersByTimeAsync(1000);
    phone.network.requests.length = 0;
    addSaves(phone, gameId, 1);
    return { phone, gameId };
}

function countSyncRequests(phone: HeadlessPhone) {
    return phone.network.listRequests('POST /sync').length;
}

describe('sync runs', () => {
    it('shortly after a change', async () => {
        const { phone } = await startPhoneWithPendingShot();

        await jest.advanceTimersByTimeAsync(300);

        expect(phone.serverGames).toMatchObject([{ shots: 1 }]);
    });

    it('on start', async () => {
        const { phone } = await startPhoneWithPendingShot();

        await phone.restart();

        expect(phone.serverGames).toMatchObject([{ shots: 1 }]);
    });

    it('on reconnection', async () => {
        const { phone } = await startPhoneWithPendingShot();
        phone.goOffline();
        await phone.sync();

        phone.goOnline();
        await flushPromises();

        expect(phone.serverGames).toMatchObject([{ shots: 1 }]);
    });

    it('when the app leaves the foreground with a pending change', async () => {
        const { phone } = await startPhoneWithPendingShot();

        phone.foreground.setValue(false);
        await flushPromises();

        expect(phone.serverGames).toMatchObject([{ shots: 1 }]);
    });

    it('on foreground', async () => {
        const { phone, gameId } = await startPhoneWithPendingShot();
        const secondPhone = await startSecondPhone(phone);
        await phone.sync();

        secondPhone.foreground.setValue(true);
        await flushPromises();

        expect(secondPhone.getGame(gameId)).toMatchObject({ shots: 1 });
    });

    it('one request at a time, and once more if requested meanwhile', async () => {
        const { phone } = await startPhoneWithPendingShot();
        const hold = phone.network.holdNextResponse('POST /sync');
        await phone.sync();
        await phone.sync();
        await phone.sync();
        expect(countSyncRequests(phone)).toBe(1);

        await hold.release();
        await flushPromises();

        expect(countSyncRequests(phone)).toBe(2);
    });
});

describe('retries', () => {
    it.each([
        [1, 1_000, 2_000],
        [2, 2_000, 4_000],
        [5, 16_000, 32_000],
        [6, 30_000, 60_000],
        [5_000, 30_000, 60_000],
    ])('after failure %i wait between %i and %i ms', (failureCount, minDelayMs, maxDelayMs) => {
        const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);
        const delaysMs = [calculateBackoffMs(failureCount), calculateBackoffMs(failureCount)];
        random.mockRestore();

        expect(delaysMs).toEqual([minDelayMs, maxDelayMs]);
    });

    it('continue without a limit while the server is unreachable', async () => {
        const { phone } = await startPhoneWithPendingShot();
        phone.network.goOffline();
        await jest.advanceTimersByTimeAsync(2 * 60 * 60_000);

        phone.network.goOnline();
        await jest.advanceTimersByTimeAsync(60_000);

        expect(phone.serverGames).toMatchObject([{ shots: 1 }]);
    });

    it('skip the long delay when the connection returned while a request was in flight', async () => {
        const { phone } = await startPhoneWithPendingShot();
        phone.foreground.setValue(false);
        phone.goOffline();
        await jest.advanceTimersByTimeAsync(10 * 60_000);
        phone.network.goOnline();
        const hold = phone.network.holdNextRequest('POST /sync');
        await phone.sync();
        phone.connectivity.setValue(true);

        hold.triggerTimeout();
        await jest.advanceTimersByTimeAsync(2_000);

        expect(phone.serverGames).toMatchObject([{ shots: 1 }]);
    });

    it('wait for Retry-After, even when there are new changes', async () => {
        const { phone, gameId } = await startPhoneWithPendingShot();
        phone.network.failNextRequest('POST /sync', { status: 429, code: 'throttled', retryAfterSeconds: 120 });
        await phone.sync();
        addSaves(phone, gameId, 1);

        await jest.advanceTimersByTimeAsync(119_999);
        expect(countSyncRequests(phone)).toBe(1);
        await jest.advanceTimersByTimeAsync(1);

        expect(phone.serverGames).toMatchObject([{ shots: 2 }]);
    });
});

describe('the phone is offline and marks nothing as synced', () => {
    it('when a login page answers with status 200', async () => {
        const { phone } = await startPhoneWithPendingShot();
        phone.network.enterCaptivePortal();

        await phone.sync();

        expect(phone.select(selectIsOffline)).toBe(true);
        expect(phone.pendingCount).toBe(1);
    });

    it('when a login service answers with status 200 and its own JSON', async () => {
        const { phone } = await startPhoneWithPendingShot();
        phone.network.stubNextResponse('POST /sync', { status: 200, body: { captive: true } });

        await phone.sync();

        expect(phone.select(selectIsOffline)).toBe(true);
        expect(phone.pendingCount).toBe(1);
    });
});

describe('crash reports', () => {
    it('describe a server error by route, status and code only', async () => {
        const { phone } = await startPhoneWithPendingShot();
        phone.network.failNextRequest('POST /sync', { status: 503 });

        await phone.sync();

        const messages = phone.crashReporter.recordError.mock.calls.map(([error]) => error.message);
        expect(messages).toEqual(['POST /sync failed with status 503 and code service_unavailable']);
    });

    it('omit offline errors', async () => {
        const { phone } = await startPhoneWithPendingShot();
        phone.goOffline();

        await phone.sync();

        expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
    });

    it('do not stop logging or retries when the reporter throws', async () => {
        const { phone, gameId } = await startPhoneWithPendingShot();
        phone.crashReporter.recordError.mockImplementation(() => {
            throw new Error('The native module is unavailable');
        });
        phone.network.failNextRequest('POST /sync', { status: 500 });
        await phone.sync();

        addSaves(phone, gameId, 1);
        await jest.advanceTimersByTimeAsync(2_000);

        expect(phone.serverGames).toMatchObject([{ shots: 2 }]);
    });
});
