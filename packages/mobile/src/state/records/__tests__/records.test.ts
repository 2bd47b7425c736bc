import { range } from 'es-toolkit';

import {
    deleteSeason,
    RecordLimitError,
    recordShot,
    selectCurrentUserCache,
    selectDeviceId,
    selectFinalGames,
    selectOwnerIdOfGame,
    startGame,
    undoLastShot,
    updateGame,
    updateShots,
} from '..';
import {
    addGame,
    addSaves,
    addSeason,
    addShots,
    finishGame,
    flushPromises,
    installFakeClock,
    runWithClockOffset,
    startPhone,
    startPhoneWithGame,
} from '../../../../test/sync';

const SAVE = { period: '1', x: 0.5, y: 0.85, outcome: 'save' } as const;

installFakeClock();

describe('Undo', () => {
    it('removes the goal that was recorded last before a restart', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        phone.goOffline();
        addShots(phone, gameId, ['save', 'save', 'goal']);
        await phone.restart();

        expect(phone.dispatch(undoLastShot(gameId))).toMatchObject({ outcome: 'goal' });
        expect(phone.getGame(gameId)).toMatchObject({ shots: 2, saves: 2, goalsAgainst: 0 });
    });

    it('removes the last shot after the clock moves back', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        addSaves(phone, gameId, 2);
        runWithClockOffset(-60 * 60_000, () => addShots(phone, gameId, ['goal']));

        expect(phone.dispatch(undoLastShot(gameId))).toMatchObject({ outcome: 'goal' });
    });

    it('does nothing in a game with no shots', async () => {
        const { phone, gameId } = await startPhoneWithGame();

        expect(phone.dispatch(undoLastShot(gameId))).toBeUndefined();
        expect(phone.pendingCount).toBe(0);
    });
});

describe('recording a shot', () => {
    it('keeps the order of shots after the clock moves back', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        addSaves(phone, gameId, 2);

        runWithClockOffset(-60 * 60_000, () => addShots(phone, gameId, ['goal']));

        expect(phone.getGame(gameId)?.shotEvents.map((shot) => shot.outcome)).toEqual(['save', 'save', 'goal']);
    });

    it('does not change the game’s updatedAt', async () => {
        const { phone, gameId } = await startPhoneWithGame();

        runWithClockOffset(60_000, () => addSaves(phone, gameId, 1));

        expect(phone.getGame(gameId)?.updatedAt).toBe('2027-01-09T18:00:00.000Z');
    });

    it('writes only the value of its game', async () => {
        const { phone, seasonId, gameId } = await startPhoneWithGame();
        addGame(phone, seasonId);
        await flushPromises();
        const setItem = jest.spyOn(phone.keyValueStorage, 'setItem');

        addSaves(phone, gameId, 1);
        await flushPromises();

        expect(setItem.mock.calls.map(([key]) => key)).toEqual([`records/${phone.userId}/${phone.userId}/game/${gameId}`]);
    });

    it('does not copy the synced games', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        const { syncedGames } = phone.select(selectCurrentUserCache)!;

        addSaves(phone, gameId, 1);

        expect(phone.select(selectCurrentUserCache)?.syncedGames).toBe(syncedGames);
    });

    it('leaves no changed game once it is uploaded', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        addSaves(phone, gameId, 1);

        await phone.sync();

        expect(phone.select(selectCurrentUserCache)?.changedGames).toEqual({});
    });

    it('keeps the reference of the final games', async () => {
        const { phone, seasonId, gameId } = await startPhoneWithGame();
        finishGame(phone, addGame(phone, seasonId));
        const finalGames = phone.select(selectFinalGames);

        addSaves(phone, gameId, 1);

        expect(phone.select(selectFinalGames)).toBe(finalGames);
    });

    it('uses the same deviceId after a restart', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        const { deviceId } = phone.dispatch(recordShot(gameId, SAVE));

        await phone.restart();

        expect(deviceId).toEqual(expect.any(String));
        expect(phone.select(selectDeviceId)).toBe(deviceId);
    });

    it('stores a shot that has no location', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        phone.dispatch(recordShot(gameId, { ...SAVE, x: null, y: null }));

        await phone.restart();

        expect(phone.getGame(gameId)?.shotEvents).toMatchObject([{ x: null, y: null }]);
    });
});

describe('count limits', () => {
    it('refuse every shot of a list that would exceed 300 in a game', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        addSaves(phone, gameId, 299);

        expect(() => addSaves(phone, gameId, 2)).toThrow(RecordLimitError);
        expect(phone.getGame(gameId)?.shots).toBe(299);
    });

    it('refuse season 201', async () => {
        const phone = await startPhone();
        range(200).forEach(() => addSeason(phone));

        expect(() => addSeason(phone)).toThrow(RecordLimitError);
    });
});

it('loads only the games with local changes as changed games', async () => {
    const { phone, seasonId } = await startPhoneWithGame();
    phone.goOffline();
    const pendingGameId = addGame(phone, seasonId);

    await phone.restart();

    expect(Object.keys(phone.select(selectCurrentUserCache)!.changedGames)).toEqual([pendingGameId]);
});

it('clears the net zone when a goal becomes a save', async () => {
    const { phone, gameId } = await startPhoneWithGame();
    const goal = phone.dispatch(recordShot(gameId, { ...SAVE, outcome: 'goal', netZone: 'five_hole' }));

    phone.dispatch(updateShots(gameId, [goal.id], { outcome: 'save' }));

    expect(phone.getGame(gameId)?.shotEvents).toMatchObject([{ outcome: 'save', netZone: null }]);
});

it('leaves a field unchanged when its new value is undefined', async () => {
    const { phone, gameId } = await startPhoneWithGame();

    phone.dispatch(updateGame(gameId, { opponent: undefined, periodCount: 2 }));

    expect(phone.getGame(gameId)).toMatchObject({ opponent: 'Wolves', periodCount: 2 });
});

it('does not start a final game again', async () => {
    const { phone, gameId } = await startPhoneWithGame();
    finishGame(phone, gameId);

    phone.dispatch(startGame(gameId));

    expect(phone.getGame(gameId)?.status).toBe('final');
});

it('orders games by startAt, not by creation', async () => {
    const phone = await startPhone();
    const seasonId = addSeason(phone);
    addGame(phone, seasonId, { opponent: 'Afternoon', startAt: '2027-01-09T15:00:00-08:00' });
    addGame(phone, seasonId, { opponent: 'Morning', startAt: '2027-01-09T17:00:00Z' });

    expect(phone.games.map((game) => game.opponent)).toEqual(['Morning', 'Afternoon']);
});

it('deletes only the games of the deleted season', async () => {
    const { phone, seasonId } = await startPhoneWithGame();
    const otherGameId = addGame(phone, addSeason(phone, 'Spring'));

    phone.dispatch(deleteSeason(seasonId));

    expect(phone).toMatchObject({ seasons: [{ name: 'Spring' }], games: [{ id: otherGameId }] });
});

it('finds no owner for a game id that names an inherited property', async () => {
    const { phone } = await startPhoneWithGame();

    expect(selectOwnerIdOfGame(phone.store.getState(), 'constructor')).toBeUndefined();
});
