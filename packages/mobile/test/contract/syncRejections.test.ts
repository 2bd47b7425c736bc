import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { createAccount } from './client';
import { buildGame, buildSaves, buildSeason, buildShot, createOwnerWithGame, LATER_TIME } from './records';

describe('deletions', () => {
    it('deletes a game and then its season in one request, in any order', async () => {
        const { owner, season, game, shot } = await createOwnerWithGame();
        const deletions = [
            { type: 'season', id: season.id },
            { type: 'game', id: game.id, shotIds: [shot.id] },
        ];

        expect(await owner.syncRecords({ deletions })).toMatchObject({ seasons: [], games: [], rejections: [] });
    });

    it('keeps and returns a game that has a shot its deletion did not list', async () => {
        const { owner, game, cursor } = await createOwnerWithGame();

        const response = await owner.syncRecords({ cursor, deletions: [{ type: 'game', id: game.id, shotIds: [] }] });

        expect(response).toMatchObject({
            games: [{ shots: 1 }],
            rejections: [{ type: 'game', id: game.id, code: 'deletion_conflict' }],
        });
    });

    it('keeps a season that still has a game', async () => {
        const { owner, season } = await createOwnerWithGame();

        const { rejections } = await owner.syncRecords({ deletions: [{ type: 'season', id: season.id }] });

        expect(rejections).toMatchObject([{ type: 'season', code: 'deletion_conflict' }]);
    });

    it('does not restore a shot whose upload arrives after its deletion', async () => {
        const { owner, game } = await createOwnerWithGame();
        const lateShot = buildShot(game.id);
        await owner.syncRecords({ deletions: [{ type: 'shot', id: lateShot.id }] });

        const response = await owner.syncRecords({ shots: [lateShot] });

        expect(response).toMatchObject({ games: [{ shots: 1 }], rejections: [{ id: lateShot.id, code: 'record_deleted' }] });
    });

    it('rejects an edit and a new shot of a deleted game, and returns its tombstone', async () => {
        const { owner, game, shot } = await createOwnerWithGame();
        const { cursor } = await owner.syncRecords({ deletions: [{ type: 'game', id: game.id, shotIds: [shot.id] }] });

        const response = await owner.syncRecords({
            cursor,
            games: [{ ...game, updatedAt: LATER_TIME }],
            shots: [buildShot(game.id)],
        });

        expect(response).toMatchObject({
            deletions: [{ type: 'game', id: game.id }],
            rejections: [
                { type: 'game', code: 'record_deleted' },
                { type: 'shot', code: 'parent_deleted' },
            ],
        });
    });

    it("reports parent_deleted, not record_deleted, for a deleted season's game", async () => {
        const { owner, season, game } = await createOwnerWithGame();
        await owner.sendRequest(`DELETE /seasons/${season.id}`);

        expect((await owner.syncRecords({ games: [game] })).rejections).toMatchObject([{ code: 'parent_deleted' }]);
    });

    it('accepts a repeated deletion without a new revision', async () => {
        const { owner, game, shot } = await createOwnerWithGame();
        const deletions = [{ type: 'game', id: game.id, shotIds: [shot.id] }];
        const { cursor } = await owner.syncRecords({ deletions });

        expect(await owner.syncRecords({ cursor, deletions })).toMatchObject({ cursor, rejections: [] });
    });
});

describe('rejections', () => {
    it('accepts the valid records that follow an invalid one', async () => {
        const { owner, game } = await createOwnerWithGame();
        const invalidShot = buildShot(game.id, { x: 1.5 });

        const response = await owner.syncRecords({ shots: [invalidShot, buildShot(game.id)] });

        expect(response).toMatchObject({
            games: [{ shots: 2 }],
            rejections: [{ type: 'shot', id: invalidShot.id, code: 'validation_failed', fields: { x: [expect.any(String)] } }],
        });
    });

    it.each([{ netZone: 'five_hole' }, { x: null }])('rejects a save with the fields %j', async (fields) => {
        const { owner, game } = await createOwnerWithGame();

        const { rejections } = await owner.syncRecords({ shots: [buildShot(game.id, fields)] });

        expect(rejections).toMatchObject([{ code: 'validation_failed' }]);
    });

    it('reports parent_missing for a game in an unknown season', async () => {
        const owner = await createAccount();

        expect((await owner.syncRecords({ games: [buildGame(randomUUID())] })).rejections).toMatchObject([
            { code: 'parent_missing' },
        ]);
    });

    it('does not move a shot to another game', async () => {
        const { owner, season, shot } = await createOwnerWithGame();
        const otherGame = buildGame(season.id);

        const { rejections } = await owner.syncRecords({
            games: [otherGame],
            shots: [{ ...shot, gameId: otherGame.id, updatedAt: LATER_TIME }],
        });

        expect(rejections).toMatchObject([{ code: 'validation_failed', fields: { gameId: [expect.any(String)] } }]);
    });

    it("reports id_conflict, and reveals nothing, for every use of another account's game", async () => {
        const { game, shot } = await createOwnerWithGame();
        const stranger = await createAccount();
        const season = buildSeason();

        const response = await stranger.syncRecords({
            seasons: [season],
            games: [{ ...game, seasonId: season.id, updatedAt: LATER_TIME }],
            shots: [buildShot(game.id)],
            deletions: [{ type: 'game', id: game.id, shotIds: [shot.id] }],
        });

        expect(response).toMatchObject({ games: [], deletions: [], rejections: range(3).map(() => ({ code: 'id_conflict' })) });
    });

    it('returns 403 for a viewer account', async () => {
        const viewer = await createAccount('viewer');

        expect(await viewer.sendRequest('POST /sync', {})).toMatchObject({ status: 403, body: { code: 'no_access' } });
    });
});

describe('limits', () => {
    it("rejects a game's 301st shot", async () => {
        const { owner, game } = await createOwnerWithGame();

        const response = await owner.syncRecords({ shots: buildSaves(game.id, 300) });

        expect(response).toMatchObject({ games: [{ shots: 300 }], rejections: [{ type: 'shot', code: 'limit_exceeded' }] });
    });

    it("rejects an account's 201st season", async () => {
        const owner = await createAccount();

        const { rejections } = await owner.syncRecords({ seasons: range(201).map(() => buildSeason()) });

        expect(rejections).toMatchObject([{ type: 'season', code: 'limit_exceeded' }]);
    });

    it('refuses a request with 1,001 records', async () => {
        const { owner, game } = await createOwnerWithGame();

        const response = await owner.sendRequest('POST /sync', { shots: buildSaves(game.id, 1001) });

        expect(response).toMatchObject({ status: 400, body: { code: 'limit_exceeded' } });
    });

    it('refuses a body above 1 MB', async () => {
        const owner = await createAccount();

        const response = await owner.sendRequest('POST /sync', { seasons: [buildSeason({ name: 'a'.repeat(1_100_000) })] });

        expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
    });
});
