import { findCaller, notifyReaders } from './access';
import { applyUpload, uploadSchema } from './applyUpload';
import { type ApiRequest, type ApiResponse, HttpError, requireFound } from './http';
import { type ChangeNotification, deleteRows, InMemoryDatabase, type ShareLinkRow, type UserRow } from './InMemoryDatabase';
import { recalculateAchievements } from './recalculateAchievements';
import { listOrderedGames, serializeGameWithShots } from './recordReads';
import { accountRoutes, createUser, eraseOwnerRecords, issueAccessToken, publicRoutes } from './routes/accountRoutes';
import { achievementRoutes } from './routes/achievementRoutes';
import { recordRoutes } from './routes/recordRoutes';
import { createShareLink, sharingRoutes } from './routes/sharingRoutes';
import { syncRoutes } from './routes/syncRoutes';
import type { Routes } from './routes/types';

const MAX_BODY_BYTES = 1024 * 1024;
const ID_SEGMENT_PATTERN = /[0-9a-f-]{36}$/i;

const authenticatedRoutes: Routes = { ...accountRoutes, ...recordRoutes, ...syncRoutes, ...sharingRoutes, ...achievementRoutes };

export interface SeededAccount {
    user: UserRow;
    deviceSecret: string;
}

/** A game may carry its shots in `shotEvents`. */
export interface SeedRecords {
    seasons?: object[];
    games?: { id: string; shotEvents?: object[] }[];
    shots?: object[];
}

export function parseUrl(url: string): Pick<ApiRequest, 'path' | 'query'> {
    const { pathname, searchParams } = new URL(url, 'http://api.test');
    return { path: pathname, query: Object.fromEntries(searchParams) };
}

/** The API for tests. The contract suite keeps it equivalent to the Django server. */
export class InMemoryServer {
    readonly database = new InMemoryDatabase();
    readonly changeListeners = new Set<(notification: ChangeNotification) => void>();

    handleRequest(request: ApiRequest): ApiResponse {
        try {
            return this.routeRequest(request);
        } catch (error) {
            if (error instanceof HttpError) {
                return error.toResponse();
            }
            throw error;
        }
    }

    /** Sends a request as `userId` from another phone. `route` is a method and a URL, for example `DELETE /shares/1`. */
    requestAs(userId: string, route: string, body?: unknown): ApiResponse {
        const [method = '', url = ''] = route.split(' ');
        const deviceSecret = this.createDeviceSecret();
        this.database.userIdsByDeviceSecret.set(deviceSecret, userId);
        return this.handleRequest({ method, ...parseUrl(url), accessToken: issueAccessToken(this.database, deviceSecret), body });
    }

    seedAccount(fields: Partial<UserRow> = {}): SeededAccount {
        const deviceSecret = this.createDeviceSecret();
        const user = createUser(this.database, deviceSecret, { displayName: 'Demo Goalie', role: 'goaltender', ...fields });
        return { user, deviceSecret };
    }

    /** Stores records as one upload with no size limit, and throws if any is rejected. */
    seedRecords(ownerId: string, { seasons, games = [], shots = [] }: SeedRecords): void {
        const allShots = [...games.flatMap((game) => game.shotEvents ?? []), ...shots];
        const upload = uploadSchema.parse({ seasons, games, shots: allShots });
        const [rejection] = this.runTransaction(ownerId, () => applyUpload(this.database, ownerId, upload));
        if (rejection) {
            throw new Error(`seedRecords rejected a record: ${JSON.stringify(rejection)}`);
        }
    }

    /** Creates a pending link, or an active one when `fields.viewerId` is set. */
    seedShareLink(ownerId: string, fields: Partial<ShareLinkRow> = {}): ShareLinkRow {
        const link = createShareLink(this.database, ownerId, 'parent');
        link.status = fields.viewerId ? 'active' : 'pending';
        return Object.assign(link, fields);
    }

    listGames(ownerId: string): ReturnType<typeof serializeGameWithShots>[] {
        return listOrderedGames(this.database, ownerId).map(serializeGameWithShots);
    }

    expireAccessTokens(): void {
        this.database.sessionsByAccessToken.clear();
    }

    /** Deletes every device credential of `userId`, so that token renewal is refused. */
    revokeCredentials(userId: string): void {
        deleteRows(this.database.userIdsByDeviceSecret, (credentialUserId) => credentialUserId === userId);
    }

    /** Simulates a restore from a backup that predates every record of `ownerId`. */
    restoreEmptyBackup(ownerId: string): void {
        eraseOwnerRecords(this.database, ownerId);
    }

    private createDeviceSecret(): string {
        return String(this.database.incrementSequence()).padStart(64, 'e');
    }

    private routeRequest(request: ApiRequest): ApiResponse {
        const { database } = this;
        if (new TextEncoder().encode(JSON.stringify(request.body ?? null)).length > MAX_BODY_BYTES) {
            throw new HttpError(413, 'body_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes.`);
        }
        const routeKey = `${request.method} ${request.path.replace(ID_SEGMENT_PATTERN, '{id}')}`;
        const handlePublicRoute = publicRoutes[routeKey];
        if (handlePublicRoute) {
            return handlePublicRoute({ database, request });
        }
        const handleRoute = requireFound(authenticatedRoutes[routeKey]);
        const caller = findCaller(database, request.accessToken);
        if (!caller) {
            throw new HttpError(401, 'not_authenticated', 'The access token is missing, expired or revoked.');
        }
        const id = ID_SEGMENT_PATTERN.exec(request.path)?.[0] ?? '';
        return this.runTransaction(caller.user.id, () => handleRoute({ database, request, ...caller, id }));
    }

    private runTransaction<Result>(ownerId: string, operation: () => Result): Result {
        const previousRevision = this.database.getRevision(ownerId);
        const result = operation();
        if (this.database.getRevision(ownerId) > previousRevision) {
            recalculateAchievements(this.database, ownerId);
            notifyReaders(this.database, ownerId);
        }
        for (const notification of this.database.queuedNotifications.splice(0)) {
            this.changeListeners.forEach((listener) => listener(notification));
        }
        return result;
    }
}
