import { createAccount, createInvite, createLinkedViewer } from './client';
import { createOwnerWithGame } from './records';

const DAY_MS = 86_400_000;
const UNKNOWN_CODE = 'ZZZZZZ';

describe('invites', () => {
    it('creates a pending link whose 6-character code is valid for 7 days', async () => {
        const owner = await createAccount();

        const { status, body } = await owner.sendRequest('POST /shares', { relation: 'coach' });

        expect(status).toBe(201);
        expect(body).toEqual({
            id: expect.any(String),
            ownerId: owner.id,
            ownerName: 'Demo Goalie',
            ownerCatchingHand: 'left',
            viewerId: null,
            viewerName: null,
            relation: 'coach',
            status: 'pending',
            code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
            expiresAt: expect.any(String),
        });
        expect(Math.round((Date.parse(body.expiresAt) - Date.now()) / DAY_MS)).toBe(7);
    });

    it('lists the newest link first', async () => {
        const owner = await createAccount();
        const [olderLink, newerLink] = [await createInvite(owner), await createInvite(owner)];

        expect(await owner.listResults('/shares')).toEqual([newerLink, olderLink]);
    });

    it('refuses the 51st open link', async () => {
        const owner = await createAccount();
        for (let requestCount = 0; requestCount < 50; requestCount += 1) {
            await createInvite(owner);
        }

        expect(await createInvite(owner)).toMatchObject({ code: 'limit_exceeded' });
    });

    it('returns 403 for a viewer account', async () => {
        expect(await createInvite(await createAccount('viewer'))).toMatchObject({ code: 'no_access' });
    });
});

describe('POST /shares/redeem', () => {
    it('ignores letter case, spaces and hyphens', async () => {
        const { code } = await createInvite(await createAccount());
        const viewer = await createAccount('viewer');

        const response = await viewer.sendRequest('POST /shares/redeem', {
            code: ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase(),
        });

        expect(response).toMatchObject({ status: 200, body: { status: 'active', viewerId: viewer.id, viewerName: 'Demo Parent' } });
    });

    it('succeeds again for the same viewer', async () => {
        const viewer = await createLinkedViewer(await createAccount());

        expect(await viewer.sendRequest('POST /shares/redeem', { code: viewer.code })).toMatchObject({
            status: 200,
            body: { id: viewer.linkId },
        });
    });

    it('returns 410 for a code that another viewer used', async () => {
        const { code } = await createLinkedViewer(await createAccount());
        const otherViewer = await createAccount('viewer');

        expect(await otherViewer.sendRequest('POST /shares/redeem', { code })).toMatchObject({
            status: 410,
            body: { code: 'code_invalid' },
        });
    });

    it('returns 410 to a revoked viewer', async () => {
        const owner = await createAccount();
        const viewer = await createLinkedViewer(owner);
        await owner.sendRequest(`DELETE /shares/${viewer.linkId}`);

        expect((await viewer.sendRequest('POST /shares/redeem', { code: viewer.code })).status).toBe(410);
    });

    it('returns 400 for a code of 5 characters', async () => {
        const viewer = await createAccount('viewer');

        expect(await viewer.sendRequest('POST /shares/redeem', { code: 'K7MQ4' })).toMatchObject({
            status: 400,
            body: { code: 'validation_failed' },
        });
    });

    it('returns 404 for an unknown code', async () => {
        const viewer = await createAccount('viewer');

        expect(await viewer.sendRequest('POST /shares/redeem', { code: UNKNOWN_CODE })).toMatchObject({
            status: 404,
            body: { code: 'code_not_found' },
        });
    });

    it("returns 400 for the caller's own code", async () => {
        const owner = await createAccount();
        const { code } = await createInvite(owner);

        expect(await owner.sendRequest('POST /shares/redeem', { code })).toMatchObject({ status: 400, body: { code: 'own_code' } });
    });

    it('returns 409 for a second code of a linked owner', async () => {
        const owner = await createAccount();
        const viewer = await createLinkedViewer(owner);
        const { code } = await createInvite(owner);

        expect(await viewer.sendRequest('POST /shares/redeem', { code })).toMatchObject({
            status: 409,
            body: { code: 'already_linked' },
        });
    });

    it('throttles even a valid code after 10 failures', async () => {
        const { code } = await createInvite(await createAccount());
        const viewer = await createAccount('viewer');
        for (let requestCount = 0; requestCount < 10; requestCount += 1) {
            await viewer.sendRequest('POST /shares/redeem', { code: UNKNOWN_CODE });
        }

        expect(await viewer.sendRequest('POST /shares/redeem', { code })).toMatchObject({
            status: 429,
            body: { code: 'throttled' },
            headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
        });
    });
});

describe('a viewer', () => {
    it("reads the owner's feed, which has no rejections", async () => {
        const { owner } = await createOwnerWithGame();
        const viewer = await createLinkedViewer(owner);

        const { body } = await viewer.sendRequest(`GET /changes?ownerId=${owner.id}`);

        expect(body).toEqual({ ...(await owner.syncRecords()), rejections: undefined });
    });

    it("cannot change the owner's game", async () => {
        const { owner, game } = await createOwnerWithGame();
        const viewer = await createLinkedViewer(owner);

        expect((await viewer.sendRequest(`PATCH /games/${game.id}`, { opponent: 'Valley Storm' })).status).toBe(403);
    });

    it.each(['/changes', '/seasons', '/games', '/achievements'])('loses access to %s when revoked', async (path) => {
        const owner = await createAccount();
        const viewer = await createLinkedViewer(owner);
        expect((await viewer.sendRequest(`GET ${path}?ownerId=${owner.id}`)).status).toBe(200);

        await owner.sendRequest(`DELETE /shares/${viewer.linkId}`);

        expect(await viewer.sendRequest(`GET ${path}?ownerId=${owner.id}`)).toMatchObject({
            status: 403,
            body: { code: 'no_access' },
        });
    });

    it('can leave, after which only the owner lists the link', async () => {
        const owner = await createAccount();
        const viewer = await createLinkedViewer(owner);

        await viewer.sendRequest(`DELETE /shares/${viewer.linkId}`);

        expect(await viewer.listResults('/shares')).toEqual([]);
        expect(await owner.listResults('/shares')).toMatchObject([{ status: 'revoked' }]);
    });

    it("cannot revoke another viewer's link", async () => {
        const owner = await createAccount();
        const [viewer, otherViewer] = [await createLinkedViewer(owner), await createLinkedViewer(owner)];

        expect((await viewer.sendRequest(`DELETE /shares/${otherViewer.linkId}`)).status).toBe(403);
    });

    it('has no link after the owner deletes the account', async () => {
        const owner = await createAccount();
        const viewer = await createLinkedViewer(owner);

        await owner.sendRequest('DELETE /me');

        expect(await viewer.listResults('/shares')).toEqual([]);
    });
});
