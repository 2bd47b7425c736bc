import { range } from 'es-toolkit';

import { buildGame, buildShot, createOwnerWithGame, EARLIER_TIME, FINAL_FIELDS, LATER_TIME, LATEST_TIME } from './records';

describe('the change feed', () => {
    it('returns whole games with their shots and totals', async () => {
        const { owner, season, game, shot, cursor } = await createOwnerWithGame();
        const ownerId = owner.id;

        expect(await owner.syncRecords()).toEqual({
            cursor,
            hasMore: false,
            seasons: [{ ...season, ownerId }],
            games: [
                {
                    ...game,
                    ownerId,
                    shots: 1,
                    saves: 1,
                    goalsAgainst: 0,
                    shotEvents: [{ ...shot, ownerId, deviceId: null, netZone: null }],
                },
            ],
            deletions: [],
            rejections: [],
        });
    });

    it('returns nothing after the latest cursor', async () => {
        const { owner, cursor } = await createOwnerWithGame();

        expect(await owner.syncRecords({ cursor })).toMatchObject({ cursor, seasons: [], games: [] });
    });

    it('returns a game again after one of its shots changed, with its own updatedAt unchanged', async () => {
        const { owner, game, shot, cursor } = await createOwnerWithGame();
        await owner.syncRecords({ shots: [{ ...shot, outcome: 'goal', updatedAt: LATER_TIME }] });

        expect((await owner.syncRecords({ cursor })).games).toMatchObject([{ goalsAgainst: 1, updatedAt: game.updatedAt }]);
    });

    it('pages by 100 records', async () => {
        const { owner, season } = await createOwnerWithGame();
        await owner.syncRecords({ games: range(120).map(() => buildGame(season.id)) });

        const firstPage = await owner.syncRecords();
        const secondPage = await owner.syncRecords({ cursor: firstPage.cursor });

        expect([firstPage.seasons.length, firstPage.games.length, firstPage.hasMore]).toEqual([1, 99, true]);
        expect([secondPage.games.length, secondPage.hasMore]).toEqual([22, false]);
    });

    it('answers a cursor ahead of the server with 409 and applies nothing', async () => {
        const { owner, season, cursor } = await createOwnerWithGame();

        const response = await owner.sendRequest('POST /sync', { cursor: cursor + 100, games: [buildGame(season.id)] });

        expect(response).toMatchObject({ status: 409, body: { code: 'cursor_invalid' } });
        expect(await owner.listResults('/games')).toHaveLength(1);
    });

    it('returns times in UTC', async () => {
        const { owner, season, cursor } = await createOwnerWithGame();

        const { games } = await owner.syncRecords({
            cursor,
            games: [buildGame(season.id, { startAt: '2026-11-07T19:30:00-08:00' })],
        });

        expect(games).toMatchObject([{ startAt: '2026-11-08T03:30:00.000Z' }]);
    });

    it('stores a goal with a net zone and no location', async () => {
        const { owner, game } = await createOwnerWithGame();
        const goal = buildShot(game.id, { x: null, y: null, outcome: 'goal', netZone: 'five_hole' });

        const { games } = await owner.syncRecords({ shots: [goal] });

        expect(games[0].shotEvents).toContainEqual(expect.objectContaining(goal));
    });
});

describe('conflicts', () => {
    it('creates no revision for a repeated upload', async () => {
        const { owner, season, game, shot, cursor } = await createOwnerWithGame();

        const response = await owner.syncRecords({ cursor, seasons: [season], games: [game], shots: [shot] });

        expect(response).toMatchObject({ cursor, games: [{ shots: 1 }], rejections: [] });
    });

    it('keeps the edit with the later updatedAt', async () => {
        const { owner, season } = await createOwnerWithGame();

        const { seasons } = await owner.syncRecords({ seasons: [{ ...season, name: 'U13', updatedAt: LATER_TIME }] });

        expect(seasons).toMatchObject([{ name: 'U13' }]);
    });

    it('keeps the stored record when updatedAt is equal', async () => {
        const { owner, shot } = await createOwnerWithGame();

        expect((await owner.syncRecords({ shots: [{ ...shot, outcome: 'goal' }] })).games).toMatchObject([{ goalsAgainst: 0 }]);
    });

    it('returns the stored record for a superseded edit, whatever the cursor', async () => {
        const { owner, game, cursor } = await createOwnerWithGame();

        const { games } = await owner.syncRecords({
            cursor,
            games: [{ ...game, opponent: 'Valley Storm', updatedAt: EARLIER_TIME }],
        });

        expect(games).toMatchObject([{ opponent: 'Northside Wolves' }]);
    });

    it('takes the details of a later edit without moving the status backward', async () => {
        const { owner, game } = await createOwnerWithGame();

        const { games } = await owner.syncRecords({
            games: [{ ...game, opponent: 'Valley Storm', status: 'scheduled', updatedAt: LATER_TIME }],
        });

        expect(games).toMatchObject([{ opponent: 'Valley Storm', status: 'live' }]);
    });

    it('takes a further status from an older edit without its details', async () => {
        const { owner, game } = await createOwnerWithGame();

        const { games } = await owner.syncRecords({
            games: [{ ...game, ...FINAL_FIELDS, opponent: 'Valley Storm', updatedAt: EARLIER_TIME }],
        });

        expect(games).toMatchObject([{ ...FINAL_FIELDS, opponent: 'Northside Wolves', updatedAt: game.updatedAt }]);
    });

    it('compares a result with the version that supplied the stored result', async () => {
        const { owner, game } = await createOwnerWithGame();
        await owner.syncRecords({ games: [{ ...game, ...FINAL_FIELDS }] });
        await owner.syncRecords({ games: [{ ...game, opponent: 'Valley Storm', updatedAt: LATEST_TIME }] });

        const { games } = await owner.syncRecords({ games: [{ ...game, ...FINAL_FIELDS, result: 'tie', updatedAt: LATER_TIME }] });

        expect(games).toMatchObject([{ opponent: 'Valley Storm', result: 'tie' }]);
    });
});
