import { remove } from 'es-toolkit';
import { z } from 'zod';

import { findUserByDeviceSecret, notifyReaders } from '../access';
import { HttpError, parseInput } from '../http';
import { deleteRows, type InMemoryDatabase, type UserRow } from '../InMemoryDatabase';
import { type Profile, profileSchema, userFieldsSchema } from '../schemas';
import type { PublicContext, Routes } from './types';

const ACCESS_TOKEN_LIFETIME_MS = 3_600_000;

const sessionSchema = z.object({ deviceSecret: z.hex().length(64), profile: profileSchema.optional() });
const deviceSchema = z.object({ token: z.string().min(1), platform: z.enum(['ios', 'android']) });

export function createUser(database: InMemoryDatabase, deviceSecret: string, profile: Profile): UserRow {
    const isGoaltender = profile.role === 'goaltender';
    const user: UserRow = {
        id: database.createId(),
        createdAt: new Date().toISOString(),
        email: null,
        pushEnabled: false,
        reminderLeadHours: isGoaltender ? 3 : 0,
        achievementAlerts: isGoaltender,
        catchingHand: 'left',
        ...profile,
    };
    database.users.set(user.id, user);
    database.userIdsByDeviceSecret.set(deviceSecret, user.id);
    return user;
}

export function issueAccessToken(database: InMemoryDatabase, deviceSecret: string): string {
    const accessToken = `access-token-${database.incrementSequence()}`;
    database.sessionsByAccessToken.set(accessToken, { deviceSecret, expiresAtMs: Date.now() + ACCESS_TOKEN_LIFETIME_MS });
    return accessToken;
}

export function eraseOwnerRecords(database: InMemoryDatabase, ownerId: string): void {
    const tables: Map<string, { ownerId: string }>[] = [database.seasons, database.games, database.shots, database.tombstonesByKey];
    tables.forEach((table) => deleteRows(table, (row) => row.ownerId === ownerId));
    database.achievementsByOwnerId.delete(ownerId);
    database.revisionsByOwnerId.delete(ownerId);
}

export const publicRoutes: Routes<PublicContext> = {
    'GET /health': () => ({ status: 200, body: { status: 'ok' } }),

    'POST /auth/session': ({ database, request }) => {
        const { deviceSecret, profile } = parseInput(sessionSchema, request.body);
        const knownUser = findUserByDeviceSecret(database, deviceSecret);
        const user = knownUser ?? (profile && createUser(database, deviceSecret, profile));
        if (!user) {
            throw new HttpError(401, 'unknown_device', 'deviceSecret matches no account.');
        }
        return { status: knownUser ? 200 : 201, body: { accessToken: issueAccessToken(database, deviceSecret), user } };
    },
};

export const accountRoutes: Routes = {
    'DELETE /auth/session': ({ database, user, deviceSecret }) => {
        if (user.email === null) {
            throw new HttpError(409, 'recovery_email_required', 'The account has no verified email.');
        }
        database.userIdsByDeviceSecret.delete(deviceSecret);
        return { status: 204 };
    },

    'GET /me': ({ user }) => ({ status: 200, body: user }),

    'PUT /me': ({ request, user }) => {
        Object.assign(user, parseInput(userFieldsSchema.partial(), request.body));
        return { status: 200, body: user };
    },

    'DELETE /me': ({ database, user }) => {
        notifyReaders(database, user.id);
        eraseOwnerRecords(database, user.id);
        deleteRows(database.shareLinks, (link) => link.ownerId === user.id || link.viewerId === user.id);
        deleteRows(database.alertsByKey, (alert) => alert.ownerId === user.id || alert.recipientId === user.id);
        deleteRows(database.userIdsByDeviceSecret, (userId) => userId === user.id);
        remove(database.deviceTokens, (device) => device.userId === user.id);
        database.users.delete(user.id);
        return { status: 204 };
    },

    'POST /devices': ({ database, request, user }) => {
        const { token, platform } = parseInput(deviceSchema, request.body);
        remove(database.deviceTokens, (device) => device.userId === user.id && device.token === token);
        database.deviceTokens.push({ userId: user.id, token, platform });
        return { status: 204 };
    },
};
