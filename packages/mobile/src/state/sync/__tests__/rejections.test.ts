import {
    addGame,
    addSaves,
    addSeason,
    addShots,
    flushPromises,
    installFakeClock,
    startPhone,
    startPhoneWithGame,
    startTwoPhonesWithGame,
} from '../../../../test/sync';
import {
    clearProblem,
    deleteGame,
    deleteSeason,
    deleteShots,
    discardRejectedChanges,
    keepRejectedGame,
    updateGame,
    updateSeason,
} from '../../records';

const INVALID_NAME = '';

installFakeClock();

describe('an invalid record', () => {
    async function syncInvalidGame() {
        const phone = await startPhone();
        const seasonId = addSeason(phone);
        const gameId = addGame(phone, seasonId, { opponent: INVALID_NAME });
        addSaves(phone, gameId, 2);
        addSaves(phone, addGame(phone, seasonId, { opponent: 'Storm', startAt: '2027-01-01T17:00:00.000Z' }), 3);
        await phone.sync();
        return { phone, gameId };
    }

    it('does not block the valid records queued after it', async () => {
        const { phone } = await syncInvalidGame();

        expect(phone.serverGames).toMatchObject([{ opponent: 'Storm', shots: 3 }]);
    });

    it('is kept and shown, also after a restart', async () => {
        const { phone, gameId } = await syncInvalidGame();

        await phone.restart();

        expect(phone.problems).toMatchObject([{ cause: 'invalid', fieldNames: ['opponent'], record: { id: gameId, shots: 2 } }]);
    });

    it('is not uploaded again while it is unchanged', async () => {
        const { phone } = await syncInvalidGame();

        await phone.sync();

        expect(phone.network.listRequests('POST /sync').at(-1)?.body).toMatchObject({ games: [], shots: [] });
    });

    it('uploads with its shots once it is fixed', async () => {
        const { phone, gameId } = await syncInvalidGame();

        phone.dispatch(updateGame(gameId, { opponent: 'Hawks' }));
        await phone.sync();

        expect(phone).toMatchObject({ serverGames: [{ shots: 3 }, { opponent: 'Hawks', shots: 2 }], problems: [] });
    });

    it('blocks the games of a new season until the season is fixed', async () => {
        const phone = await startPhone();
        const seasonId = addSeason(phone, INVALID_NAME);
        addSaves(phone, addGame(phone, seasonId), 2);
        await phone.sync();
        expect(phone.problems).toMatchObject([{ recordType: 'season', cause: 'invalid' }]);

        phone.dispatch(updateSeason(seasonId, { name: 'Spring' }));
        await phone.sync();

        expect(phone).toMatchObject({ serverGames: [{ shots: 2 }], problems: [] });
    });

    it('returns to the server version when discarded, without losing a pending shot', async () => {
        const { phone, gameId } = await startPhoneWithGame();
        phone.dispatch(updateGame(gameId, { opponent: INVALID_NAME }));
        await phone.sync();
        addSaves(phone, gameId, 1);

        phone.dispatch(discardRejectedChanges(gameId));

        expect(phone).toMatchObject({ games: [{ opponent: 'Wolves', shots: 1 }], problems: [] });
    });
});

describe('a game that another phone deleted while this one logged it', () => {
    async function logDeletedGame() {
        const { phoneA, phoneB, seasonId, gameId } = await startTwoPhonesWithGame();
        addSaves(phoneB, gameId, 2);
        await phoneB.sync();
        await phoneA.sync();
        phoneA.dispatch(deleteGame(gameId));
        await phoneA.sync();
        addShots(phoneB, gameId, ['goal']);
        await phoneB.sync();
        return { phone: phoneB, seasonId, gameId };
    }

    it('stays on the phone with its synced and unsynced shots', async () => {
        const { phone } = await logDeletedGame();

        expect(phone).toMatchObject({ games: [{ shots: 3 }], problems: [{ cause: 'recordDeleted' }] });
    });

    it('can be kept as a new game', async () => {
        const { phone, seasonId, gameId } = await logDeletedGame();

        phone.dispatch(keepRejectedGame(gameId, seasonId));
        await phone.sync();

        expect(phone).toMatchObject({ serverGames: [{ saves: 2, goalsAgainst: 1 }], problems: [], pendingCount: 0 });
    });

    it('is kept once on a double tap', async () => {
        const { phone, seasonId, gameId } = await logDeletedGame();

        phone.dispatch(keepRejectedGame(gameId, seasonId));
        phone.dispatch(keepRejectedGame(gameId, seasonId));

        expect(phone.games).toHaveLength(1);
    });

    it('is not lost if the app stops after the first write of keeping it', async () => {
        const { phone, seasonId, gameId } = await logDeletedGame();
        phone.remainingWriteCount = 1;

        phone.dispatch(keepRejectedGame(gameId, seasonId));
        await phone.restart();

        expect(phone.serverGames).toMatchObject([{ shots: 3 }]);
    });

    it('is removed when discarded', async () => {
        const { phone, gameId } = await logDeletedGame();

        phone.dispatch(discardRejectedChanges(gameId));
        await phone.sync();

        expect(phone).toMatchObject({ games: [], problems: [], pendingCount: 0 });
    });

    it('keeps a shot that was recorded while the tombstone was in transit', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        phoneA.dispatch(deleteGame(gameId));
        await phoneA.sync();
        const hold = phoneB.network.holdNextResponse('POST /sync');
        await phoneB.sync();

        addSaves(phoneB, gameId, 1);
        await hold.release();
        await flushPromises();

        expect(phoneB.problems).toMatchObject([{ cause: 'recordDeleted', record: { shots: 1 } }]);
    });
});

describe('a game whose season another phone deleted', () => {
    it('can be kept in another season', async () => {
        const { phoneA, phoneB, seasonId } = await startTwoPhonesWithGame();
        phoneA.dispatch(deleteSeason(seasonId));
        await phoneA.sync();
        const gameId = addGame(phoneB, seasonId, { opponent: 'Storm' });
        addSaves(phoneB, gameId, 20);
        await phoneB.sync();
        expect(phoneB.problems).toMatchObject([{ cause: 'seasonDeleted', record: { id: gameId } }]);

        const otherSeasonId = addSeason(phoneB, 'Spring');
        phoneB.dispatch(keepRejectedGame(gameId, otherSeasonId));
        await phoneB.sync();

        expect(phoneB.serverGames).toMatchObject([{ opponent: 'Storm', seasonId: otherSeasonId, shots: 20 }]);
    });

    it('is moved, not copied, if the server still has it', async () => {
        const { phoneA, phoneB, seasonId, gameId } = await startTwoPhonesWithGame();
        const deletedSeasonId = addSeason(phoneB, 'Spring');
        await phoneB.sync();
        await phoneA.sync();
        phoneA.dispatch(deleteSeason(deletedSeasonId));
        await phoneA.sync();
        phoneB.dispatch(updateGame(gameId, { seasonId: deletedSeasonId }));
        await phoneB.sync();

        phoneB.dispatch(keepRejectedGame(gameId, seasonId));
        await phoneB.sync();

        expect(phoneB).toMatchObject({ serverGames: [{ id: gameId, seasonId }], problems: [] });
    });
});

it('keeps its own game, and receives nothing of the other, when another account has the same game id', async () => {
    const phone = await startPhone();
    const gameId = addGame(phone, addSeason(phone));
    const otherPhone = await startPhone(phone.server);
    const otherSeasonId = addSeason(otherPhone);
    await otherPhone.sync();
    const otherGame = { ...phone.getGame(gameId)!, seasonId: otherSeasonId, opponent: 'Private' };
    phone.server.seedRecords(otherPhone.userId, { games: [otherGame] });

    await phone.sync();

    expect(phone.problems).toMatchObject([{ cause: 'idConflict', record: { opponent: 'Wolves' } }]);
    expect(JSON.stringify(phone.store.getState())).not.toContain('Private');
});

describe('shots over the limit after two phones logged one game', () => {
    async function exceedShotLimit() {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        const syncedShotIds = addSaves(phoneA, gameId, 299);
        addSaves(phoneB, gameId, 3);
        await phoneA.sync();
        await phoneB.sync();
        return { phone: phoneB, gameId, syncedShotIds };
    }

    it('are kept and shown', async () => {
        const { phone } = await exceedShotLimit();

        expect(phone.problems).toMatchObject([{ cause: 'limitExceeded', rejectedShotCount: 2, record: { shots: 302 } }]);
    });

    it('upload when retried after other shots are deleted', async () => {
        const { phone, gameId, syncedShotIds } = await exceedShotLimit();
        phone.dispatch(deleteShots(gameId, syncedShotIds));

        phone.dispatch(clearProblem(gameId));
        await phone.sync();

        expect(phone).toMatchObject({ serverGames: [{ shots: 3 }], problems: [] });
    });

    it('are the only shots that discarding removes', async () => {
        const { phone, gameId } = await exceedShotLimit();

        phone.dispatch(discardRejectedChanges(gameId));

        expect(phone).toMatchObject({ games: [{ shots: 300 }], problems: [] });
    });
});
