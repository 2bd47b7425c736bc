import axios, { type AxiosAdapter, AxiosError, AxiosHeaders, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { cloneDeep } from 'es-toolkit';

import { FakeSocket } from './FakeSocket';
import { type ApiRequest, type ApiResponse, HttpError } from './http';
import { type InMemoryServer, parseUrl } from './InMemoryServer';
import { RequestHold } from './RequestHold';

const CAPTIVE_PORTAL_RESPONSE: ApiResponse = {
    status: 200,
    headers: { 'content-type': 'text/html' },
    body: '<html><body>Log in to use the arena Wi-Fi</body></html>',
};

export interface ForcedError {
    status: number;
    code?: string;
    retryAfterSeconds?: number;
}

interface Fault {
    /** A prefix of the method and path, for example `POST /sync`. */
    route: string;
    intercept: (sendRequest: () => ApiResponse, config: InternalAxiosRequestConfig) => ApiResponse | Promise<ApiResponse>;
}

function toApiRequest(config: InternalAxiosRequestConfig): ApiRequest {
    return {
        method: (config.method ?? 'get').toUpperCase(),
        ...parseUrl(axios.getUri(config)),
        accessToken: /^Bearer (.+)$/.exec(String(config.headers.get('Authorization')))?.[1] ?? null,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    };
}

function toAxiosResponse(config: InternalAxiosRequestConfig, { status, body = '', headers }: ApiResponse): AxiosResponse {
    const isJson = typeof body !== 'string';
    const response = {
        config,
        status,
        statusText: '',
        headers: new AxiosHeaders(isJson ? { 'content-type': 'application/json', ...headers } : headers),
        data: isJson ? JSON.stringify(body) : body,
    };
    if (config.validateStatus && !config.validateStatus(status)) {
        throw new AxiosError(`Request failed with status code ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
}

function throwNetworkError(config: InternalAxiosRequestConfig): never {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function matchesRoute(request: ApiRequest, route: string): boolean {
    return `${request.method} ${request.path}`.startsWith(route);
}

/** One phone's connection to an InMemoryServer. Each `…Next…` method applies once, to the next request that matches `route`. */
export class FakeNetwork {
    /** Every request that the phone attempted, including those that never reached the server. */
    readonly requests: ApiRequest[] = [];
    readonly sockets: FakeSocket[] = [];
    private condition: 'online' | 'offline' | 'captivePortal' = 'online';
    private faults: Fault[] = [];

    constructor(private readonly server: InMemoryServer) {}

    readonly adapter: AxiosAdapter = async (config) => {
        const request = toApiRequest(config);
        this.requests.push(request);
        if (this.condition === 'offline') {
            throwNetworkError(config);
        }
        if (this.condition === 'captivePortal') {
            return toAxiosResponse(config, CAPTIVE_PORTAL_RESPONSE);
        }
        const fault = this.faults.find(({ route }) => matchesRoute(request, route));
        this.faults = this.faults.filter((candidate) => candidate !== fault);
        const sendRequest = (): ApiResponse => this.server.handleRequest(request);
        return toAxiosResponse(config, fault ? await fault.intercept(sendRequest, config) : sendRequest());
    };

    readonly openSocket = (url: string): FakeSocket => {
        const socket = new FakeSocket(this.server, url);
        this.sockets.push(socket);
        if (this.condition !== 'online') {
            socket.dropConnection();
        }
        return socket;
    };

    listRequests(route: string): ApiRequest[] {
        return this.requests.filter((request) => matchesRoute(request, route));
    }

    goOffline(): void {
        this.condition = 'offline';
        this.dropSockets();
    }

    /** Answers every request with status 200 and an HTML login page, until goOnline is called. */
    enterCaptivePortal(): void {
        this.condition = 'captivePortal';
        this.dropSockets();
    }

    goOnline(): void {
        this.condition = 'online';
    }

    dropSockets(): void {
        this.sockets.forEach((socket) => socket.dropConnection());
    }

    /** Cancels the faults that no request has matched yet. */
    clearFaults(): void {
        this.faults = [];
    }

    /** The server handles the request, and the phone sees a network error. */
    loseNextResponse(route: string): void {
        this.faults.push({
            route,
            intercept: (sendRequest, config) => {
                sendRequest();
                return throwNetworkError(config);
            },
        });
    }

    /** Answers with `response` without reaching the server. */
    stubNextResponse(route: string, response: ApiResponse): void {
        this.faults.push({ route, intercept: () => response });
    }

    failNextRequest(route: string, { status, code = 'service_unavailable', retryAfterSeconds }: ForcedError): void {
        this.stubNextResponse(route, new HttpError(status, code, `Forced status ${status}.`, { retryAfterSeconds }).toResponse());
    }

    /** The server sees the request only after its release. */
    holdNextRequest(route: string): RequestHold {
        const hold = new RequestHold();
        this.faults.push({ route, intercept: (sendRequest, config) => hold.pause(config, sendRequest) });
        return hold;
    }

    /** The server handles the request at once, and the phone sees the response only after its release. */
    holdNextResponse(route: string): RequestHold {
        const hold = new RequestHold();
        this.faults.push({
            route,
            intercept: (sendRequest, config) => {
                const response = cloneDeep(sendRequest());
                return hold.pause(config, () => response);
            },
        });
        return hold;
    }
}
