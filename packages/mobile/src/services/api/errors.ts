export interface ApiErrorBody extends Record<string, unknown> {
    code: string;
    fields?: Record<string, string[]>;
}

/** The request did not reach the API, or the response did not come from it. The server may still have applied the request. */
export class OfflineError extends Error {
    override readonly name = 'OfflineError';

    constructor(
        message: string,
        readonly retryAfterMs: number | null = null
    ) {
        super(message);
    }
}

/** An error response from the API. `message` holds only the route, status and code, so it is safe in a crash report. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly code: string;
    readonly fields: Record<string, string[]>;

    constructor(
        route: string,
        readonly status: number,
        readonly body: ApiErrorBody,
        readonly retryAfterMs: number | null = null
    ) {
        super(`${route} failed with status ${status} and code ${body.code}`);
        this.code = body.code;
        this.fields = body.fields ?? {};
    }
}

/** The user was not signed in, or stopped being signed in before the response arrived. */
export class SessionEndedError extends Error {
    override readonly name = 'SessionEndedError';

    constructor(userId: string) {
        super(`The session of userId=${userId} has ended`);
    }
}

export function hasErrorCode<Code extends string>(error: unknown, code: Code): error is ApiError & { code: Code } {
    return error instanceof ApiError && error.code === code;
}
