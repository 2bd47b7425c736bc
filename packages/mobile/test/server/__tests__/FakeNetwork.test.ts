import { create as createAxios } from 'axios';

import { FakeNetwork, InMemoryServer } from '..';

async function createSignedInClient() {
    const server = new InMemoryServer();
    const network = new FakeNetwork(server);
    const { user, deviceSecret } = server.seedAccount();
    const client = createAxios({ baseURL: 'http://api.test', adapter: network.adapter });
    const { accessToken } = (await client.post('/auth/session', { deviceSecret })).data;
    client.defaults.headers.Authorization = `Bearer ${accessToken}`;
    return { server, network, client, user, accessToken };
}

describe('FakeNetwork', () => {
    it('does not reach the server while offline', async () => {
        const { network, client, user } = await createSignedInClient();
        network.goOffline();

        await expect(client.put('/me', { displayName: 'Renamed' })).rejects.toMatchObject({ code: 'ERR_NETWORK' });
        expect(user.displayName).toBe('Demo Goalie');
    });

    it('commits a request whose response is lost', async () => {
        const { network, client, user } = await createSignedInClient();
        network.loseNextResponse('PUT /me');

        await expect(client.put('/me', { displayName: 'Renamed' })).rejects.toMatchObject({ code: 'ERR_NETWORK' });
        expect(user.displayName).toBe('Renamed');
    });

    it('delivers a held request after the client has timed out', async () => {
        const { network, client, user } = await createSignedInClient();
        const hold = network.holdNextRequest('PUT /me');
        const response = client.put('/me', { displayName: 'Renamed' });
        await hold.waitUntilHeld();
        hold.triggerTimeout();
        await expect(response).rejects.toMatchObject({ code: 'ECONNABORTED' });
        expect(user.displayName).toBe('Demo Goalie');

        await hold.release();

        expect(user.displayName).toBe('Renamed');
    });

    it('returns the state from before the hold in a held response', async () => {
        const { server, network, client, user } = await createSignedInClient();
        const hold = network.holdNextResponse('GET /me');
        const response = client.get('/me');
        await hold.waitUntilHeld();
        server.requestAs(user.id, 'PUT /me', { displayName: 'Renamed' });

        await hold.release();

        expect((await response).data.displayName).toBe('Demo Goalie');
    });

    it('closes a socket with code 4401 when its token has expired', async () => {
        const { server, network, accessToken } = await createSignedInClient();
        server.expireAccessTokens();
        const socket = network.openSocket('ws://api.test/ws');
        socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));

        expect(await new Promise((resolve) => (socket.onclose = resolve))).toEqual({ code: 4401 });
    });
});
