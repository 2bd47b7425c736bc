import { range } from 'es-toolkit';

import {
    addGame,
    addSaves,
    addSeason,
    addShots,
    finishGame,
    flushPromises,
    type HeadlessPhone,
    installFakeClock,
    startPhone,
    startPhoneWithGame,
} from '../../../../test/sync';
import { deleteGame, deleteSeason, deleteShots, undoLastShot, updateGame, updateShots, type UploadBatch } from '../../records';

installFakeClock();

function listBatches(phone: HeadlessPhone) {
    return phone.network.listRequests('POST /sync').map((request) => request.body as UploadBatch);
}

function listAlertBadgeKeys(phone: HeadlessPhone) {
    const { results } = phone.server.requestAs(phone.userId, 'GET /alerts').body as { results: { badgeKey: string }[] };
    return results.map((alert) => alert.badgeKey).sort();
}

it('uploads a season, a game and its shots in one request', async () => {
    const phone = await startPhone();
    phone.network.requests.length = 0;
    const gameId = addGame(phone, addSeason(phone));
    addSaves(phone, gameId, 40);
    finishGame(phone, gameId);

    await phone.sync();

    expect(listBatches(phone)).toHaveLength(1);
    expect(phone.serverGames).toMatchObject([{ status: 'final', shots: 40 }]);
    expect(phone.pendingCount).toBe(0);
});

it('adds no shot and no alert when it retries a batch whose response was lost', async () => {
    const { phone, gameId } = await startPhoneWithGame();
    addSaves(phone, gameId, 3);
    finishGame(phone, gameId);
    phone.network.loseNextResponse('POST /sync');
    await phone.sync();
    expect(phone.pendingCount).toBe(4);

    await phone.sync();

    expect(phone.pendingCount).toBe(0);
    expect(phone.serverGames).toMatchObject([{ shots: 3 }]);
    expect(listAlertBadgeKeys(phone)).toEqual(['career_shutouts_1', 'shutout']);
});

describe('a change made while its record is being uploaded', () => {
    async function holdUpload() {
        const { phone, gameId } = await startPhoneWithGame();
        const shotIds = addSaves(phone, gameId, 1);
        phone.dispatch(updateGame(gameId, { opponent: 'Hawks' }));
        const hold = phone.network.holdNextResponse('POST /sync');
        await phone.sync();
        const finishUpload = () => hold.release().then(flushPromises);
        return { phone, gameId, shotIds, finishUpload };
    }

    it('reaches the server when it is an Undo', async () => {
        const { phone, gameId, finishUpload } = await holdUpload();

        phone.dispatch(undoLastShot(gameId));
        await finishUpload();

        expect(phone.serverGames).toMatchObject([{ shots: 0 }]);
    });

    it('reaches the server when it turns a save into a goal', async () => {
        const { phone, gameId, shotIds, finishUpload } = await holdUpload();

        phone.dispatch(updateShots(gameId, shotIds, { outcome: 'goal' }));
        await finishUpload();

        expect(phone.serverGames).toMatchObject([{ shots: 1, goalsAgainst: 1 }]);
    });

    it('reaches the server when it edits the game', async () => {
        const { phone, gameId, finishUpload } = await holdUpload();

        phone.dispatch(updateGame(gameId, { opponent: 'Storm' }));
        await finishUpload();

        expect(phone.serverGames).toMatchObject([{ opponent: 'Storm' }]);
    });

    it('reaches the server when it deletes the game', async () => {
        const { phone, gameId, finishUpload } = await holdUpload();

        phone.dispatch(deleteGame(gameId));
        await finishUpload();

        expect(phone.serverGames).toEqual([]);
    });
});

describe('an upload that arrives after its timeout', () => {
    async function timeOutUpload(phone: HeadlessPhone) {
        const hold = phone.network.holdNextRequest('POST /sync');
        await phone.sync();
        hold.triggerTimeout();
        await flushPromises();
        return hold;
    }

    it('does not restore a shot that was undone', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        addSaves(phone, gameId, 1);
        const hold = await timeOutUpload(phone);
        phone.dispatch(undoLastShot(gameId));
        await phone.sync();

        await hold.release();

        expect(phone.serverGames).toMatchObject([{ shots: 0 }]);
    });

    it('does not restore a game that was deleted', async () => {
        const phone = await startPhone();
        const gameId = addGame(phone, addSeason(phone));
        const hold = await timeOutUpload(phone);
        phone.dispatch(deleteGame(gameId));
        await phone.sync();

        await hold.release();

        expect(phone.serverGames).toEqual([]);
    });
});

describe('batches', () => {
    function addSeasonOfGames(phone: HeadlessPhone) {
        const seasonId = addSeason(phone);
        range(50).forEach(() => {
            const gameId = addGame(phone, seasonId);
            addSaves(phone, gameId, 30);
            addShots(phone, gameId, ['goal']);
            finishGame(phone, gameId);
        });
        return seasonId;
    }

    it('are bounded, and repeat until a whole season is uploaded', async () => {
        const phone = await startPhone();
        phone.network.requests.length = 0;
        addSeasonOfGames(phone);

        await phone.sync();

        expect(listBatches(phone).map((batch) => batch.games.length)).toEqual([9, 9, 9, 9, 9, 5]);
        expect(phone.serverGames.flatMap((game) => game.shotEvents)).toHaveLength(1550);
        expect(phone.pendingCount).toBe(0);
    });

    it('never separate the saves of a final game from its goal', async () => {
        const phone = await startPhone();
        addSeasonOfGames(phone);

        await phone.sync();

        for (const { games, shots } of listBatches(phone)) {
            expect(shots.filter((shot) => shot.outcome === 'goal').map((shot) => shot.gameId)).toEqual(
                games.map((game) => game.id)
            );
        }
        expect(listAlertBadgeKeys(phone)).not.toContain('shutout');
    });

    it('delete a season only after all of its games', async () => {
        const phone = await startPhone();
        const seasonId = addSeasonOfGames(phone);
        await phone.sync();

        phone.dispatch(deleteSeason(seasonId));
        await phone.sync();

        expect(phone.serverGames).toEqual([]);
        expect(phone.seasons).toEqual([]);
        expect(phone.pendingCount).toBe(0);
    });

    it('upload a game that has more shot deletions than one request may hold', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        range(4).forEach(() => phone.dispatch(deleteShots(gameId, addSaves(phone, gameId, 300))));
        addSaves(phone, gameId, 2);

        await phone.sync();

        expect(phone.serverGames).toMatchObject([{ shots: 2 }]);
        expect(phone.pendingCount).toBe(0);
    });
});

it.each([400, 403, 413, 429, 500, 503])('keeps every change after status %i', async (status) => {
    const { phone, gameId } = await startPhoneWithGame();
    addSaves(phone, gameId, 2);
    phone.network.failNextRequest('POST /sync', { status, code: status === 403 ? 'no_access' : undefined });

    await phone.sync();

    expect(phone.pendingCount).toBe(2);
    expect(phone.getGame(gameId)).toMatchObject({ shots: 2 });
});
