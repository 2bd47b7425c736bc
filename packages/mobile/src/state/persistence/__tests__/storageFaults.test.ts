import { sumBy } from 'es-toolkit';

import { selectHasWriteFailed } from '..';
import { generateCareer } from '../../../../dev/demo/generateCareer';
import {
    addGame,
    addSaves,
    addSeason,
    flushPromises,
    type HeadlessPhone,
    installFakeClock,
    startPhone,
    startPhoneWithGame,
} from '../../../../test/sync';
import { deleteSeason } from '../../records';
import { selectStartupStatus, startApp } from '../../startup';

installFakeClock();

it('loads 15,000 shots from storage that refuses values above 2 MB', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.keyValueStorage, 'setItem').mockImplementation(async (key, value) => {
        if (value.length > 2_000_000) {
            throw new Error('Row too big to fit into CursorWindow');
        }
        phone.keyValueStorage.values.set(key, value);
    });
    const career = generateCareer({ ownerId: phone.userId, gameCount: 700 });
    const shotCount = sumBy(career.games, (game) => game.shots);
    phone.server.seedRecords(phone.userId, career);
    await phone.sync();
    phone.goOffline();

    await phone.restart();

    expect(shotCount).toBeGreaterThan(15_000);
    expect(sumBy(phone.games, (game) => game.shotEvents.length)).toBe(shotCount);
});

describe('when storage is full during a game', () => {
    async function recordOnFullStorage() {
        const { phone, gameId } = await startPhoneWithGame();
        phone.goOffline();
        const setItem = jest.spyOn(phone.keyValueStorage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
        addSaves(phone, gameId, 2);
        await flushPromises();
        return { phone, freeStorage: () => setItem.mockRestore() };
    }

    it('the failure is shown until a retry succeeds', async () => {
        const { phone, freeStorage } = await recordOnFullStorage();
        await jest.advanceTimersByTimeAsync(20_000);
        expect(phone.select(selectHasWriteFailed)).toBe(true);

        freeStorage();
        await jest.advanceTimersByTimeAsync(5_000);

        expect(phone.select(selectHasWriteFailed)).toBe(false);
    });

    it('the retry stores the shots', async () => {
        const { phone, freeStorage } = await recordOnFullStorage();
        freeStorage();
        await jest.advanceTimersByTimeAsync(5_000);

        await phone.restart();

        expect(phone.games).toMatchObject([{ shots: 2 }]);
    });

    it('the shots still upload', async () => {
        const { phone } = await recordOnFullStorage();

        phone.goOnline();
        await flushPromises();

        expect(phone.serverGames).toMatchObject([{ shots: 2 }]);
    });

    it('the failure is reported once', async () => {
        const { phone } = await recordOnFullStorage();

        await jest.advanceTimersByTimeAsync(20_000);

        expect(phone.crashReporter.recordError).toHaveBeenCalledTimes(1);
    });
});

describe('the first read', () => {
    async function createProcessWithStoredShot() {
        const { phone, gameId } = await startPhoneWithGame();
        addSaves(phone, gameId, 1);
        await flushPromises();
        phone.createProcess();
        return { phone, storedValues: new Map(phone.keyValueStorage.values) };
    }

    it('blocks every write while it is pending', async () => {
        const { phone, storedValues } = await createProcessWithStoredShot();
        jest.spyOn(phone.keyValueStorage, 'multiGet').mockReturnValue(new Promise(() => {}));

        void phone.dispatch(startApp());
        await jest.advanceTimersByTimeAsync(60_000);

        expect(phone.select(selectStartupStatus)).toBe('loading');
        expect(phone.keyValueStorage.values).toEqual(storedValues);
    });

    it('leaves storage unchanged when it fails', async () => {
        const { phone, storedValues } = await createProcessWithStoredShot();
        jest.spyOn(phone.keyValueStorage, 'multiGet').mockRejectedValue(new Error('database is locked'));

        await phone.dispatch(startApp());
        await jest.advanceTimersByTimeAsync(60_000);

        expect(phone.select(selectStartupStatus)).toBe('failed');
        expect(phone.keyValueStorage.values).toEqual(storedValues);
    });

    it('can be retried after a failure', async () => {
        const { phone } = await createProcessWithStoredShot();
        jest.spyOn(phone.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
        await phone.dispatch(startApp());

        await phone.dispatch(startApp());

        expect(phone.select(selectStartupStatus)).toBe('ready');
        expect(phone.games).toMatchObject([{ shots: 1 }]);
    });
});

describe.each([
    ['truncated', '{"version":2,"value":{"serverVersion":{"opponent":"Wolves'],
    ['of the wrong shape', '{"version":2,"value":{"serverVersion":"Wolves"}}'],
])('a stored game that is %s', (_description, json) => {
    async function restartWithCorruptGame() {
        const { phone, seasonId, gameId } = await startPhoneWithGame();
        addGame(phone, seasonId, { opponent: 'Storm', startAt: '2027-02-01T17:00:00.000Z' });
        await phone.sync();
        const key = `records/${phone.userId}/${phone.userId}/game/${gameId}`;
        phone.keyValueStorage.values.set(key, json);
        phone.goOffline();
        await phone.restart();
        return { phone, key };
    }

    it('does not stop the other games from loading', async () => {
        const { phone } = await restartWithCorruptGame();

        expect(phone.games).toMatchObject([{ opponent: 'Storm' }]);
    });

    it('is moved to a backup key', async () => {
        const { phone, key } = await restartWithCorruptGame();

        expect(phone.keyValueStorage.values.get(`backup/1799517600000/${key}`)).toBe(json);
        expect(phone.keyValueStorage.values.has(key)).toBe(false);
    });

    it('is reported without its content', async () => {
        const { phone, key } = await restartWithCorruptGame();

        expect(phone.crashReporter.recordError.mock.calls).toEqual([[new Error(`The stored value of key=${key} is unreadable`)]]);
    });

    it('is downloaded again, even after another restart', async () => {
        const { phone } = await restartWithCorruptGame();
        phone.network.goOnline();

        await phone.restart();

        expect(phone.games).toMatchObject([{ opponent: 'Wolves' }, { opponent: 'Storm' }]);
    });
});

describe('when the app stops between two writes, no game is left without its season', () => {
    async function restartOffline(phone: HeadlessPhone) {
        phone.goOffline();
        await phone.restart();
    }

    it('after creating both', async () => {
        const phone = await startPhone();
        phone.remainingWriteCount = 2;

        addSeason(phone, 'Fall');
        addGame(phone, addSeason(phone, 'Spring'));
        await restartOffline(phone);

        expect([phone.seasons.length, phone.games.length]).toEqual([2, 0]);
    });

    it('after deleting both', async () => {
        const { phone, seasonId } = await startPhoneWithGame();
        phone.remainingWriteCount = 1;

        phone.dispatch(deleteSeason(seasonId));
        await restartOffline(phone);

        expect([phone.seasons.length, phone.games.length]).toEqual([1, 0]);
    });
});
