import type { z } from 'zod';

const LIST_PAGE_SIZE = 500;

export type FieldErrors = Record<string, string[]>;

export interface ApiRequest {
    method: string;
    path: string;
    query: Record<string, string>;
    accessToken: string | null;
    body: unknown;
}

export interface ApiResponse {
    status: number;
    body?: unknown;
    headers?: Record<string, string>;
}

export class HttpError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        readonly details: { fields?: FieldErrors; retryAfterSeconds?: number } = {}
    ) {
        super(message);
    }

    toResponse(): ApiResponse {
        const { fields, retryAfterSeconds } = this.details;
        return {
            status: this.status,
            body: { code: this.code, message: this.message, fields },
            headers: retryAfterSeconds === undefined ? {} : { 'retry-after': String(retryAfterSeconds) },
        };
    }
}

export function createValidationError(fields: FieldErrors): HttpError {
    return new HttpError(400, 'validation_failed', `Invalid fields: ${Object.keys(fields).join(', ')}.`, { fields });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input ?? {});
    if (!result.success) {
        const entries = result.error.issues.map((issue) => [issue.path.join('.') || 'nonFieldErrors', [issue.message]]);
        throw createValidationError(Object.fromEntries(entries));
    }
    return result.data;
}

export function requireFound<Value>(value: Value | undefined): Value {
    if (value === undefined) {
        throw new HttpError(404, 'not_found', 'The resource does not exist.');
    }
    return value;
}

export function createListResponse(request: ApiRequest, items: unknown[]): ApiResponse {
    const startIndex = Number(request.query.cursor ?? 0);
    const endIndex = startIndex + LIST_PAGE_SIZE;
    const nextUrl = `${request.path}?${new URLSearchParams({ ...request.query, cursor: String(endIndex) })}`;
    return { status: 200, body: { results: items.slice(startIndex, endIndex), next: endIndex < items.length ? nextUrl : null } };
}
