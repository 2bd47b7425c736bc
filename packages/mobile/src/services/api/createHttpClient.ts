import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import { isPlainObject } from 'es-toolkit';

import { ApiError, type ApiErrorBody, OfflineError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const STATUSES_WITHOUT_BODY = [202, 204];

/** Creates the client for the Creasebook API. Its requests reject with `OfflineError` or `ApiError`. */
export function createHttpClient(config: Pick<AxiosRequestConfig, 'baseURL' | 'adapter'>): AxiosInstance {
    const client = create({ ...config, timeout: REQUEST_TIMEOUT_MS });
    client.interceptors.response.use(verifyResponseOrigin, (error: unknown) => Promise.reject(convertError(error)));
    return client;
}

/** A captive portal answers any request with status 200 and its login page. */
function verifyResponseOrigin(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
    const isFromApi =
        response.config.responseType === 'arraybuffer'
            ? response.headers['content-type'] === 'application/zip'
            : STATUSES_WITHOUT_BODY.includes(response.status) || isPlainObject(response.data);
    if (!isFromApi) {
        throw createForeignResponseError(response);
    }
    return response;
}

/** An `AxiosError` holds the bearer token and the request body, so it never leaves this module. */
function convertError(error: unknown): unknown {
    if (!isAxiosError<unknown>(error)) {
        return error;
    }
    const { response } = error;
    if (!response) {
        return new OfflineError(`${formatRoute(error.config)} received no response (${error.code})`);
    }
    if (!isApiErrorBody(response.data)) {
        return createForeignResponseError(response);
    }
    return new ApiError(formatRoute(response.config), response.status, response.data, parseRetryAfter(response));
}

function createForeignResponseError(response: AxiosResponse<unknown>): OfflineError {
    const message = `${formatRoute(response.config)} received status ${response.status} with a body that is not from the API`;
    return new OfflineError(message, parseRetryAfter(response));
}

function isApiErrorBody(body: unknown): body is ApiErrorBody {
    return isPlainObject(body) && typeof body.code === 'string';
}

function formatRoute({ method, url }: AxiosRequestConfig = {}): string {
    return `${method?.toUpperCase()} ${url}`;
}

/** Returns the `Retry-After` header, which is a number of seconds or an HTTP date, in milliseconds. */
function parseRetryAfter(response: AxiosResponse<unknown>): number | null {
    const header = String(response.headers['retry-after'] ?? '');
    const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
    return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}
