import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';

import { ApiError, OfflineError, sendRequest } from '..';

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const HTML_HEADERS = { 'Content-Type': 'text/html' };
const LOGIN_PAGE = '<html><body>Accept the terms to use the arena Wi-Fi</body></html>';

let server;

async function startServer(handleRequest) {
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { apiUrl: `http://127.0.0.1:${server.address().port}` };
}

function startServerWithResponse(status, headers, body) {
    return startServer((_request, response) => response.writeHead(status, headers).end(body));
}

afterEach(() => {
    server.closeAllConnections();
    server.close();
    jest.restoreAllMocks();
});

describe('sendRequest', () => {
    it('returns the body of a JSON response', async () => {
        const network = await startServerWithResponse(200, JSON_HEADERS, '{"cursor":7}');

        await expect(sendRequest(network, { url: '/changes' })).resolves.toEqual({ cursor: 7 });
    });

    it.each([202, 204])('accepts status %i without a body', async (status) => {
        const network = await startServerWithResponse(status, {});

        await expect(sendRequest(network, { method: 'DELETE', url: '/me' })).resolves.toBe('');
    });

    it('rejects with the status, code and fields of an API error', async () => {
        const body = '{"code":"validation_failed","message":"Invalid input.","fields":{"email":["Invalid address."]}}';
        const network = await startServerWithResponse(400, JSON_HEADERS, body);

        const error = await sendRequest(network, { url: '/me/email' }).catch((rejection) => rejection);

        expect(error).toBeInstanceOf(ApiError);
        expect(error).toMatchObject({ status: 400, code: 'validation_failed', fields: { email: ['Invalid address.'] } });
    });

    it.each([
        ['120', 120_000],
        ['Sat, 09 Jan 2027 12:00:30 GMT', 30_000],
        ['Sat, 09 Jan 2027 11:00:00 GMT', 0],
        ['soon', null],
    ])('converts Retry-After "%s" to %s ms', async (header, expectedMs) => {
        jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T12:00:00Z'));
        const network = await startServerWithResponse(429, { ...JSON_HEADERS, 'Retry-After': header }, '{"code":"throttled"}');

        await expect(sendRequest(network, { url: '/sync' })).rejects.toMatchObject({ retryAfterMs: expectedMs });
    });

    it.each([200, 401, 403, 502, 511])('treats an HTML page with status %i as offline', async (status) => {
        const network = await startServerWithResponse(status, HTML_HEADERS, LOGIN_PAGE);

        await expect(sendRequest(network, { url: '/me' })).rejects.toBeInstanceOf(OfflineError);
    });

    it('treats an HTML page in place of a file as offline', async () => {
        const network = await startServerWithResponse(200, HTML_HEADERS, LOGIN_PAGE);

        await expect(sendRequest(network, { url: '/file', responseType: 'arraybuffer' })).rejects.toBeInstanceOf(OfflineError);
    });

    it('decodes an API error in place of a file', async () => {
        const network = await startServerWithResponse(401, JSON_HEADERS, '{"code":"not_authenticated"}');

        await expect(sendRequest(network, { url: '/file', responseType: 'arraybuffer' })).rejects.toMatchObject({ status: 401 });
    });

    it('treats a dropped connection as offline', async () => {
        const network = await startServer((request) => request.socket.destroy());

        await expect(sendRequest(network, { url: '/me' })).rejects.toBeInstanceOf(OfflineError);
    });

    it('treats a timeout as offline', async () => {
        const network = await startServer(() => {});

        await expect(sendRequest(network, { url: '/me', timeout: 1 })).rejects.toBeInstanceOf(OfflineError);
    });

    it('keeps the token and the request body out of the error', async () => {
        const network = await startServer((request) => request.socket.destroy());
        const request = { method: 'PUT', url: '/me', headers: { Authorization: 'Bearer abc' }, data: { displayName: 'Demo' } };

        const error = await sendRequest(network, request).catch((rejection) => rejection);

        expect(error.message).toBe('PUT /me received no response (ECONNRESET)');
        expect(inspect(error, { depth: null })).not.toMatch(/Bearer|Demo/);
    });
});
