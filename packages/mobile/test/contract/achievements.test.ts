import { type Account, createLinkedViewer } from './client';
import { BASE_TIME, buildGame, buildSaves, createOwnerWithGame, EARLIER_TIME, FINAL_FIELDS } from './records';

/** Returns the gameId of each `shutout` entry of /achievements or /alerts. */
async function listShutoutGameIds(account: Account, url: string) {
    const results: { badgeKey: string; gameId: string }[] = await account.listResults(url);
    return results.filter(({ badgeKey }) => badgeKey === 'shutout').map(({ gameId }) => gameId);
}

async function uploadShutout(owner: Account, seasonId: string, startAt = BASE_TIME) {
    const game = buildGame(seasonId, { ...FINAL_FIELDS, startAt });
    await owner.syncRecords({ games: [game], shots: buildSaves(game.id, 20) });
    return game.id;
}

describe('GET /achievements', () => {
    it('lists the badges of a 20-save shutout', async () => {
        const { owner, season } = await createOwnerWithGame();
        const gameId = await uploadShutout(owner, season.id);
        const sharedFields = { id: expect.any(String), ownerId: owner.id, gameId, earnedAt: BASE_TIME };

        expect(new Set(await owner.listResults('/achievements'))).toEqual(
            new Set([
                { ...sharedFields, badgeKey: 'shutout', value: 20 },
                { ...sharedFields, badgeKey: 'save_streak_10', value: 10 },
                { ...sharedFields, badgeKey: 'career_shutouts_1', value: 1 },
            ])
        );
    });

    it('removes the shutout when minutesPlayed falls to 30 of 45', async () => {
        const { owner, season } = await createOwnerWithGame();
        const gameId = await uploadShutout(owner, season.id);

        await owner.sendRequest(`PATCH /games/${gameId}`, { minutesPlayed: 30 });

        expect(await owner.listResults('/achievements')).toMatchObject([{ badgeKey: 'save_streak_10' }]);
    });

    it('removes every badge when the season is deleted', async () => {
        const { owner, season } = await createOwnerWithGame();
        await uploadShutout(owner, season.id);

        await owner.sendRequest(`DELETE /seasons/${season.id}`);

        expect(await owner.listResults('/achievements')).toEqual([]);
    });

    it('moves a badge to an earlier game that is entered afterwards', async () => {
        const { owner, season } = await createOwnerWithGame();
        await uploadShutout(owner, season.id);

        const earlierGameId = await uploadShutout(owner, season.id, EARLIER_TIME);

        expect(await listShutoutGameIds(owner, '/achievements')).toEqual([earlierGameId]);
    });
});

describe('GET /alerts', () => {
    it('alerts the owner to a new badge', async () => {
        const { owner, season } = await createOwnerWithGame();
        const gameId = await uploadShutout(owner, season.id);

        expect(await owner.listResults('/alerts')).toContainEqual({
            id: expect.any(String),
            ownerId: owner.id,
            ownerName: 'Demo Goalie',
            badgeKey: 'shutout',
            gameId,
            createdAt: expect.any(String),
        });
    });

    it('omits the alert of a badge that is no longer held', async () => {
        const { owner, season } = await createOwnerWithGame();
        const gameId = await uploadShutout(owner, season.id);

        await owner.sendRequest(`PATCH /games/${gameId}`, { minutesPlayed: 30 });

        expect(await listShutoutGameIds(owner, '/alerts')).toEqual([]);
    });

    it('creates no second alert when a game is edited back and forth', async () => {
        const { owner, season } = await createOwnerWithGame();
        const gameId = await uploadShutout(owner, season.id);
        const alertsBeforeEdits = await owner.listResults('/alerts');

        await owner.sendRequest(`PATCH /games/${gameId}`, { minutesPlayed: 30 });
        await owner.sendRequest(`PATCH /games/${gameId}`, { minutesPlayed: 45 });

        expect(await owner.listResults('/alerts')).toEqual(alertsBeforeEdits);
    });

    it('creates no alert when a badge moves to another game', async () => {
        const { owner, season } = await createOwnerWithGame();
        const gameId = await uploadShutout(owner, season.id);

        await uploadShutout(owner, season.id, EARLIER_TIME);

        expect(await listShutoutGameIds(owner, '/alerts')).toEqual([gameId]);
    });

    it('lists only the new alert for a real shutout after a deleted practice entry', async () => {
        const { owner, season } = await createOwnerWithGame();
        await owner.sendRequest(`DELETE /games/${await uploadShutout(owner, season.id)}`);

        const gameId = await uploadShutout(owner, season.id);

        expect(await listShutoutGameIds(owner, '/alerts')).toEqual([gameId]);
    });

    it('alerts a viewer who opted in before the badge was earned', async () => {
        const { owner, season } = await createOwnerWithGame();
        const viewer = await createLinkedViewer(owner);
        await viewer.sendRequest('PUT /me', { achievementAlerts: true });

        const gameId = await uploadShutout(owner, season.id);

        expect(await listShutoutGameIds(viewer, '/alerts')).toEqual([gameId]);
    });

    it('does not alert a viewer who opted in afterwards', async () => {
        const { owner, season } = await createOwnerWithGame();
        const viewer = await createLinkedViewer(owner);
        await uploadShutout(owner, season.id);

        await viewer.sendRequest('PUT /me', { achievementAlerts: true });

        expect(await viewer.listResults('/alerts')).toEqual([]);
    });

    it("omits a revoked viewer's alerts", async () => {
        const { owner, season } = await createOwnerWithGame();
        const viewer = await createLinkedViewer(owner);
        await viewer.sendRequest('PUT /me', { achievementAlerts: true });
        await uploadShutout(owner, season.id);

        await owner.sendRequest(`DELETE /shares/${viewer.linkId}`);

        expect(await viewer.listResults('/alerts')).toEqual([]);
    });
});
