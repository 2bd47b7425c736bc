import {
    addGame,
    addSaves,
    addShots,
    finishGame,
    type HeadlessPhone,
    installFakeClock,
    runWithClockOffset,
    startTwoPhonesWithGame,
} from '../../../../test/sync';
import { clearProblem, deleteGame, deleteSeason, deleteShots, updateGame, updateShots } from '../../records';

const ONE_YEAR_MS = 365 * 24 * 60 * 60_000;

installFakeClock();

async function syncInOrder(...phones: HeadlessPhone[]) {
    for (const phone of phones) {
        await phone.sync();
    }
}

describe('edits on two phones', () => {
    it('keep the shots of both', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        addSaves(phoneA, gameId, 2);
        addShots(phoneB, gameId, ['goal']);

        await syncInOrder(phoneA, phoneB, phoneA);

        expect(phoneA.games).toMatchObject([{ shots: 3, goalsAgainst: 1 }]);
        expect(phoneB.games).toEqual(phoneA.games);
    });

    it('let an edit win over the version it was made on, although that phone’s clock is a year ahead', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        runWithClockOffset(ONE_YEAR_MS, () => phoneA.dispatch(updateGame(gameId, { opponent: 'Hawks' })));
        await syncInOrder(phoneA, phoneB);

        phoneB.dispatch(updateGame(gameId, { opponent: 'Storm' }));
        await phoneB.sync();

        expect(phoneB.serverGames).toMatchObject([{ opponent: 'Storm' }]);
    });

    it('end with the server’s version when both have the same updatedAt', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        phoneA.dispatch(updateGame(gameId, { opponent: 'Hawks' }));
        phoneB.dispatch(updateGame(gameId, { opponent: 'Storm' }));

        await syncInOrder(phoneA, phoneB);

        expect([...phoneA.games, ...phoneB.games]).toMatchObject([{ opponent: 'Hawks' }, { opponent: 'Hawks' }]);
    });

    it('keep a game final when a later edit was made on its scheduled version', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        finishGame(phoneA, gameId);
        runWithClockOffset(60_000, () => phoneB.dispatch(updateGame(gameId, { opponent: 'Storm' })));

        await syncInOrder(phoneA, phoneB);

        expect(phoneB.games).toMatchObject([{ opponent: 'Storm', status: 'final', result: 'win', minutesPlayed: 45 }]);
    });

    it('drop an edit to a deleted shot without a notice', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        const shotIds = addSaves(phoneA, gameId, 1);
        await syncInOrder(phoneA, phoneB);
        phoneA.dispatch(deleteShots(gameId, shotIds));
        phoneB.dispatch(updateShots(gameId, shotIds, { outcome: 'goal' }));

        await syncInOrder(phoneA, phoneB);

        expect(phoneB).toMatchObject({ games: [{ shots: 0 }], problems: [], pendingCount: 0 });
    });
});

describe('a deletion', () => {
    it('removes a season and its games from the other phone', async () => {
        const { phoneA, phoneB, seasonId } = await startTwoPhonesWithGame();
        phoneA.dispatch(deleteSeason(seasonId));

        await syncInOrder(phoneA, phoneB);

        expect(phoneB).toMatchObject({ seasons: [], games: [] });
    });

    it('restores a game that has shots its user did not see, and says why', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        phoneA.dispatch(deleteGame(gameId));
        addSaves(phoneB, gameId, 25);

        await syncInOrder(phoneB, phoneA);

        expect(phoneA.games).toMatchObject([{ shots: 25 }]);
        expect(phoneA.problems).toMatchObject([{ cause: 'deletionConflict', record: { id: gameId } }]);
    });

    it('restores a season that has a game its user did not see, and says why', async () => {
        const { phoneA, phoneB, seasonId } = await startTwoPhonesWithGame();
        phoneA.dispatch(deleteSeason(seasonId));
        addGame(phoneB, seasonId, { opponent: 'Storm' });

        await syncInOrder(phoneB, phoneA);

        expect(phoneA).toMatchObject({ seasons: [{ id: seasonId }], games: [{ opponent: 'Storm' }] });
        expect(phoneA.problems).toMatchObject([{ cause: 'deletionConflict', record: { id: seasonId } }]);
    });

    it('is accepted when its user repeats it after seeing the shots', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        phoneA.dispatch(deleteGame(gameId));
        addSaves(phoneB, gameId, 1);
        await syncInOrder(phoneB, phoneA);

        phoneA.dispatch(deleteGame(gameId));
        await phoneA.sync();

        expect(phoneA).toMatchObject({ serverGames: [], problems: [] });
    });

    it('is not repeated when its user dismisses the notice', async () => {
        const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
        phoneA.dispatch(deleteGame(gameId));
        addSaves(phoneB, gameId, 1);
        await syncInOrder(phoneB, phoneA);

        phoneA.dispatch(clearProblem(gameId));

        expect(phoneA).toMatchObject({ games: [{ shots: 1 }], problems: [], pendingCount: 0 });
    });
});
