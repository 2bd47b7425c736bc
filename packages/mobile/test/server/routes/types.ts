import type { Caller } from '../access';
import type { ApiRequest, ApiResponse } from '../http';
import type { InMemoryDatabase } from '../InMemoryDatabase';

export interface PublicContext {
    database: InMemoryDatabase;
    request: ApiRequest;
}

/** `id` is the path's `{id}` segment, or an empty string. */
export type RouteContext = PublicContext & Caller & { id: string };

/** Handlers keyed by method and path template, for example `DELETE /shares/{id}`. */
export type Routes<Context = RouteContext> = Record<string, (context: Context) => ApiResponse>;
