import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { createAccount } from './client';
import { buildGame, buildSeason, buildShot, createOwnerWithGame } from './records';

describe('creating a record', () => {
    it('assigns the owner and an id', async () => {
        const owner = await createAccount();

        const response = await owner.sendRequest('POST /seasons', buildSeason({ id: undefined, ownerId: randomUUID() }));

        expect(response).toMatchObject({ status: 201, body: { id: expect.any(String), ownerId: owner.id } });
    });

    it('returns the stored record when the request is repeated', async () => {
        const { owner, season } = await createOwnerWithGame();

        expect(await owner.sendRequest('POST /seasons', season)).toMatchObject({ status: 201, body: season });
    });

    it("updates the game's totals for a new shot", async () => {
        const { owner, game } = await createOwnerWithGame();

        await owner.sendRequest('POST /shots', buildShot(game.id, { outcome: 'goal' }));

        expect((await owner.sendRequest(`GET /games/${game.id}`)).body).toMatchObject({ shots: 2, saves: 1, goalsAgainst: 1 });
    });

    it('counts the length of a name in code points', async () => {
        const { owner, season } = await createOwnerWithGame();
        const opponent = '🥅'.repeat(40);

        expect((await owner.sendRequest('POST /games', buildGame(season.id, { opponent }))).body.opponent).toBe(opponent);
    });

    it.each([
        ['opponent', { opponent: 'a'.repeat(41) }],
        ['opponent', { opponent: '   ' }],
        ['periodLengthMin', { periodLengthMin: 31 }],
        ['periodCount', { periodCount: 4 }],
        ['startAt', { startAt: '2026-11-07T10:00:00' }],
        ['startAt', { startAt: '2201-06-01T10:00:00Z' }],
        ['minutesPlayed', { status: 'final', result: 'win', minutesPlayed: 241 }],
        ['result', { status: 'final', minutesPlayed: 45 }],
        ['seasonId', { seasonId: '00000000-0000-4000-8000-000000000000' }],
    ])('names the field %s for the game fields %j', async (fieldName, fields) => {
        const { owner, season } = await createOwnerWithGame();

        const { status, body } = await owner.sendRequest('POST /games', buildGame(season.id, fields));

        expect([status, body.code, Object.keys(body.fields)]).toEqual([400, 'validation_failed', [fieldName]]);
    });

    it('returns 403 for a viewer account', async () => {
        const viewer = await createAccount('viewer');

        expect(await viewer.sendRequest('POST /seasons', buildSeason())).toMatchObject({
            status: 403,
            body: { code: 'no_access' },
        });
    });

    it("returns 403 for a shot in another account's game", async () => {
        const { game } = await createOwnerWithGame();
        const stranger = await createAccount();

        expect((await stranger.sendRequest('POST /shots', buildShot(game.id))).status).toBe(403);
    });
});

describe('reading records', () => {
    it('filters games by seasonId', async () => {
        const { owner, season, game } = await createOwnerWithGame();
        const otherSeason = buildSeason();
        await owner.syncRecords({ seasons: [otherSeason], games: [buildGame(otherSeason.id)] });

        expect(await owner.listResults(`/games?seasonId=${season.id}`)).toMatchObject([{ id: game.id }]);
    });

    it('links to the next page of a long list', async () => {
        const { owner, season } = await createOwnerWithGame();
        await owner.syncRecords({ games: range(500).map(() => buildGame(season.id)) });

        const firstPage = (await owner.sendRequest('GET /games')).body;
        const secondPage = (await owner.sendRequest(`GET ${firstPage.next}`)).body;

        expect([firstPage.results.length, secondPage.results.length, secondPage.next]).toEqual([500, 1, null]);
    });

    it('requires gameId to list shots', async () => {
        const owner = await createAccount();

        expect(await owner.sendRequest('GET /shots')).toMatchObject({
            status: 400,
            body: { fields: { gameId: [expect.any(String)] } },
        });
    });

    it('returns 404 not_found for an unknown id', async () => {
        const owner = await createAccount();

        expect(await owner.sendRequest(`GET /games/${randomUUID()}`)).toMatchObject({ status: 404, body: { code: 'not_found' } });
    });
});

describe('changing a record', () => {
    it('keeps the omitted fields on PATCH', async () => {
        const { owner, game } = await createOwnerWithGame();

        const { body } = await owner.sendRequest(`PATCH /games/${game.id}`, { opponent: 'Valley Storm' });

        expect(body).toMatchObject({ opponent: 'Valley Storm', status: 'live', shots: 1 });
    });

    it('replaces the fields on PUT', async () => {
        const { owner, shot } = await createOwnerWithGame();

        await owner.sendRequest(`PUT /shots/${shot.id}`, { ...shot, period: 'OT', shotType: 'penalty_shot' });

        expect(await owner.listResults(`/shots?gameId=${shot.gameId}`)).toMatchObject([{ period: 'OT', shotType: 'penalty_shot' }]);
    });

    it('refuses a backward status', async () => {
        const { owner, game } = await createOwnerWithGame();

        const response = await owner.sendRequest(`PATCH /games/${game.id}`, { status: 'scheduled' });

        expect(response).toMatchObject({ status: 400, body: { fields: { status: [expect.any(String)] } } });
    });

    it("deletes a season's games with it, and leaves a tombstone for each", async () => {
        const { owner, season, game, cursor } = await createOwnerWithGame();

        await owner.sendRequest(`DELETE /seasons/${season.id}`);

        expect(new Set((await owner.syncRecords({ cursor })).deletions)).toEqual(
            new Set([
                { type: 'season', id: season.id },
                { type: 'game', id: game.id },
            ])
        );
    });

    it.each(['GET', 'PUT', 'PATCH', 'DELETE'])("returns 403 for %s on another account's game", async (method) => {
        const { game } = await createOwnerWithGame();
        const stranger = await createAccount();

        const response = await stranger.sendRequest(`${method} /games/${game.id}`, method.startsWith('P') ? game : undefined);

        expect(response).toMatchObject({ status: 403, body: { code: 'no_access' } });
    });
});
