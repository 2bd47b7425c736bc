import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { attempt, isPlainObject } from 'es-toolkit';

import type { NetworkService } from '../types';
import { ApiError, type ApiErrorBody, OfflineError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const STATUSES_WITHOUT_BODY = [202, 204];

/** Sends one request to the API and returns the response body. Rejects with `OfflineError` or `ApiError`. */
export async function sendRequest<Body = void>(network: NetworkService, request: AxiosRequestConfig): Promise<Body> {
    const response = await axios
        .request<Body>({ baseURL: network.apiUrl, adapter: network.adapter, timeout: REQUEST_TIMEOUT_MS, ...request })
        .catch((error: unknown) => Promise.reject(convertError(error)));
    if (!isApiResponse(response)) {
        throw createForeignResponseError(response);
    }
    return response.data;
}

/** A captive portal answers any request with status 200 and its login page. */
function isApiResponse(response: AxiosResponse<unknown>): boolean {
    if (isFileRequest(response.config)) {
        return response.headers['content-type'] === 'application/zip';
    }
    return STATUSES_WITHOUT_BODY.includes(response.status) || isPlainObject(response.data);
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
    const body = isFileRequest(response.config) ? decodeJson(response.data as ArrayBuffer) : response.data;
    if (!isApiErrorBody(body)) {
        return createForeignResponseError(response);
    }
    return new ApiError(formatRoute(response.config), response.status, body, parseRetryAfter(response));
}

function isFileRequest(request: AxiosRequestConfig): boolean {
    return request.responseType === 'arraybuffer';
}

/** Returns null when `bytes` is not JSON. */
function decodeJson(bytes: ArrayBuffer): unknown {
    const [, value] = attempt((): unknown => JSON.parse(new TextDecoder().decode(bytes)));
    return value;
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
