import { z } from 'zod';

import { listReaderIds, notifyReaders, requireAccess } from '../access';
import { createListResponse, HttpError, parseInput, requireFound } from '../http';
import { type InMemoryDatabase, listOwnedRows, type ShareLinkRow, type UserRow } from '../InMemoryDatabase';
import { type Relation, relationSchema } from '../schemas';
import type { Routes } from './types';

const HOUR_MS = 3_600_000;
const CODE_LIFETIME_MS = 7 * 24 * HOUR_MS;
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const MAX_OPEN_LINK_COUNT = 50;
const MAX_FAILED_REDEMPTION_COUNT = 10;

const codeSchema = z
    .string()
    .transform((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().length(6));

/** Codes follow a sequence, so that tests are deterministic. */
function createCode(sequenceNumber: number): string {
    const digits = [...sequenceNumber.toString(CODE_ALPHABET.length).padStart(3, '0')];
    return `K7M${digits.map((digit) => CODE_ALPHABET[parseInt(digit, CODE_ALPHABET.length)]).join('')}`;
}

export function createShareLink(database: InMemoryDatabase, ownerId: string, relation: Relation): ShareLinkRow {
    const link: ShareLinkRow = {
        id: database.createId(),
        ownerId,
        viewerId: null,
        relation,
        code: createCode(database.incrementSequence()),
        expiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
        status: 'pending',
    };
    database.shareLinks.set(link.id, link);
    return link;
}

function serializeLink(database: InMemoryDatabase, link: ShareLinkRow): object {
    const owner = requireFound(database.users.get(link.ownerId));
    const viewerName = database.users.get(link.viewerId ?? '')?.displayName ?? null;
    return { ...link, ownerName: owner.displayName, ownerCatchingHand: owner.catchingHand, viewerName };
}

function isRedeemable(link: ShareLinkRow): boolean {
    return link.status === 'pending' && Date.parse(link.expiresAt) > Date.now();
}

function isActiveFor(link: ShareLinkRow, viewer: UserRow): boolean {
    return link.status === 'active' && link.viewerId === viewer.id;
}

function redeemCode(database: InMemoryDatabase, user: UserRow, code: string): ShareLinkRow {
    const failureTimes = (database.failedRedemptionTimesByUserId.get(user.id) ?? []).filter((time) => time > Date.now() - HOUR_MS);
    if (failureTimes.length >= MAX_FAILED_REDEMPTION_COUNT) {
        const retryAfterSeconds = Math.ceil((Math.min(...failureTimes) + HOUR_MS - Date.now()) / 1000);
        throw new HttpError(429, 'throttled', 'Too many failed redemptions.', { retryAfterSeconds });
    }
    const link = [...database.shareLinks.values()].find((candidate) => candidate.code === code);
    if (link?.ownerId === user.id) {
        throw new HttpError(400, 'own_code', 'The caller created this code.');
    }
    if (link && isActiveFor(link, user)) {
        return link;
    }
    if (!link || !isRedeemable(link)) {
        database.failedRedemptionTimesByUserId.set(user.id, [...failureTimes, Date.now()]);
        throw link
            ? new HttpError(410, 'code_invalid', 'The code is expired, revoked or used.')
            : new HttpError(404, 'code_not_found', 'No link has this code.');
    }
    if (listReaderIds(database, link.ownerId).includes(user.id)) {
        throw new HttpError(409, 'already_linked', 'The caller already has an active link to this owner.');
    }
    link.viewerId = user.id;
    link.status = 'active';
    notifyReaders(database, link.ownerId);
    return link;
}

export const sharingRoutes: Routes = {
    'POST /shares': ({ database, request, user }) => {
        requireAccess(user.role === 'goaltender');
        const { relation } = parseInput(z.object({ relation: relationSchema }), request.body);
        const ownLinks = listOwnedRows(database.shareLinks, user.id);
        if (ownLinks.filter((link) => link.status === 'active' || isRedeemable(link)).length >= MAX_OPEN_LINK_COUNT) {
            throw new HttpError(400, 'limit_exceeded', `The account already has ${MAX_OPEN_LINK_COUNT} open links.`);
        }
        return { status: 201, body: serializeLink(database, createShareLink(database, user.id, relation)) };
    },

    'GET /shares': ({ database, request, user }) => {
        const links = [...database.shareLinks.values()].filter((link) => link.ownerId === user.id || isActiveFor(link, user));
        const results = links.map((link) => serializeLink(database, link)).reverse();
        return createListResponse(request, results);
    },

    'POST /shares/redeem': ({ database, request, user }) => {
        const { code } = parseInput(z.object({ code: codeSchema }), request.body);
        const link = redeemCode(database, user, code);
        return { status: 200, body: serializeLink(database, link) };
    },

    'DELETE /shares/{id}': ({ database, user, id }) => {
        const link = requireFound(database.shareLinks.get(id));
        requireAccess(link.ownerId === user.id || link.viewerId === user.id);
        // Queued before the revocation, so that the viewer receives this last notification.
        notifyReaders(database, link.ownerId);
        link.status = 'revoked';
        return { status: 204 };
    },
};
