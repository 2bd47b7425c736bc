import { type Game, type GameWithShots, LIMITS, type Relation, type Season, type ShotEvent, type User } from '@creasebook/shared';
import { type AxiosInstance, create as createAxios } from 'axios';

import type { Career } from './generateCareer';

export interface ApiSession {
    user: User;
    /** Sends the user's access token with every request. */
    client: AxiosInstance;
}

interface SyncBatch {
    seasons: Season[];
    games: Game[];
    shots: ShotEvent[];
}

/** Signs in with `deviceSecret`, creating the account from `profile` if the secret is unknown. */
export async function openSession(
    apiUrl: string,
    deviceSecret: string,
    profile: Pick<User, 'displayName' | 'role'>
): Promise<ApiSession> {
    const client = createAxios({ baseURL: apiUrl, proxy: false });
    const { data } = await client.post<{ accessToken: string; user: User }>('/auth/session', { deviceSecret, profile });
    client.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
    return { user: data.user, client };
}

/** Splits the records at the request limit, keeping each game with its shots. */
function createSyncBatches(seasons: Season[], games: GameWithShots[]): SyncBatch[] {
    let batch: SyncBatch = { seasons, games: [], shots: [] };
    const batches = [batch];
    for (const { shotEvents, ...game } of games) {
        const recordCount = batch.seasons.length + batch.games.length + batch.shots.length;
        if (recordCount + 1 + shotEvents.length > LIMITS.maxRecordsPerSync) {
            batch = { seasons: [], games: [], shots: [] };
            batches.push(batch);
        }
        batch.games.push(game);
        batch.shots.push(...shotEvents);
    }
    return batches;
}

/** Uploads `career` through `POST /sync`. Throws if the server rejects a record. */
export async function uploadCareer(session: ApiSession, career: Career): Promise<void> {
    let cursor = 0;
    for (const batch of createSyncBatches(career.seasons, career.games)) {
        const { data } = await session.client.post<{ cursor: number; rejections: unknown[] }>('/sync', { cursor, ...batch });
        if (data.rejections.length > 0) {
            throw new Error(`POST /sync rejected ${data.rejections.length} records; first: ${JSON.stringify(data.rejections[0])}`);
        }
        cursor = data.cursor;
    }
}

/** Creates an active share link from `owner` to `viewer`, unless one exists. */
export async function linkViewer(owner: ApiSession, viewer: ApiSession, relation: Relation): Promise<void> {
    const { data: links } = await viewer.client.get<{ results: { ownerId: string }[] }>('/shares');
    if (links.results.some((link) => link.ownerId === owner.user.id)) {
        return;
    }
    const { data: invite } = await owner.client.post<{ code: string }>('/shares', { relation });
    await viewer.client.post('/shares/redeem', { code: invite.code });
}
