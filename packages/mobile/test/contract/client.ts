import { randomBytes } from 'node:crypto';

import { create as createAxios } from 'axios';

import { FakeNetwork, InMemoryServer } from '../server';

const apiUrl = process.env.CONTRACT_API_URL;

/** The suite runs against the Django server at CONTRACT_API_URL, or else against the in-memory server. */
const httpClient = createAxios({
    baseURL: apiUrl ?? 'http://api.test',
    adapter: apiUrl ? 'http' : new FakeNetwork(new InMemoryServer()).adapter,
    proxy: false,
    validateStatus: null,
});

export function createDeviceSecret() {
    return randomBytes(32).toString('hex');
}

/** `route` is a method and a URL, for example `GET /games?seasonId=1`. */
export async function sendRequest(route: string, data?: unknown, accessToken?: string) {
    const [method, url] = route.split(' ');
    const response = await httpClient.request({
        method,
        url,
        data,
        headers: { Authorization: accessToken && `Bearer ${accessToken}` },
    });
    return { status: response.status, body: response.data, headers: response.headers };
}

export async function createAccount(role = 'goaltender') {
    const deviceSecret = createDeviceSecret();
    const profile = { displayName: role === 'goaltender' ? 'Demo Goalie' : 'Demo Parent', role };
    const { accessToken, user } = (await sendRequest('POST /auth/session', { deviceSecret, profile })).body;
    const sendAuthenticatedRequest = (route: string, data?: unknown) => sendRequest(route, data, accessToken);
    return {
        id: user.id as string,
        deviceSecret,
        sendRequest: sendAuthenticatedRequest,
        syncRecords: async (upload: object = {}) => (await sendAuthenticatedRequest('POST /sync', upload)).body,
        listResults: async (url: string) => (await sendAuthenticatedRequest(`GET ${url}`)).body.results,
    };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function createInvite(owner: Account) {
    return (await owner.sendRequest('POST /shares', { relation: 'parent' })).body;
}

export async function createLinkedViewer(owner: Account) {
    const viewer = await createAccount('viewer');
    const { id: linkId, code } = await createInvite(owner);
    await viewer.sendRequest('POST /shares/redeem', { code });
    return { ...viewer, linkId, code };
}
