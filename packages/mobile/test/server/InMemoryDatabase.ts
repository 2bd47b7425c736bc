import type { GameInput, Profile, RecordType, Relation, SeasonInput, ShotInput, UserFields } from './schemas';

export type UserRow = Profile & UserFields & { id: string; createdAt: string; email: string | null };

export interface RecordRow<Fields> {
    ownerId: string;
    fields: Fields;
}

export type SeasonRow = RecordRow<SeasonInput> & { revision: number };
/** `statusUpdatedAt` is the `updatedAt` of the version that supplied status, result and minutesPlayed. */
export type GameRow = RecordRow<GameInput> & { revision: number; statusUpdatedAt: string; shots: Map<string, ShotInput> };

export interface TombstoneRow {
    ownerId: string;
    type: RecordType;
    id: string;
    revision: number;
}

export interface ShareLinkRow {
    id: string;
    ownerId: string;
    viewerId: string | null;
    relation: Relation;
    code: string;
    expiresAt: string;
    status: 'pending' | 'active' | 'revoked';
}

export interface AchievementRow {
    id: string;
    ownerId: string;
    badgeKey: string;
    earnedAt: string;
    gameId: string;
    value: number;
}

export interface AlertRow {
    id: string;
    recipientId: string;
    ownerId: string;
    badgeKey: string;
    gameId: string;
    createdAt: string;
    /** Set when the badge is lost. The row stays, so that earning it again in the same game creates no second alert. */
    isWithdrawn: boolean;
}

export interface ChangeNotification {
    recipientId: string;
    ownerId: string;
}

/** The tables of InMemoryServer. Maps are keyed by id unless their name says otherwise. */
export class InMemoryDatabase {
    readonly users = new Map<string, UserRow>();
    readonly userIdsByDeviceSecret = new Map<string, string>();
    readonly sessionsByAccessToken = new Map<string, { deviceSecret: string; expiresAtMs: number }>();
    readonly deviceTokens: { userId: string; token: string; platform: string }[] = [];
    readonly revisionsByOwnerId = new Map<string, number>();
    readonly seasons = new Map<string, SeasonRow>();
    readonly games = new Map<string, GameRow>();
    readonly shots = new Map<string, RecordRow<ShotInput>>();
    readonly tombstonesByKey = new Map<string, TombstoneRow>();
    readonly shareLinks = new Map<string, ShareLinkRow>();
    readonly failedRedemptionTimesByUserId = new Map<string, number[]>();
    readonly achievementsByOwnerId = new Map<string, AchievementRow[]>();
    readonly alertsByKey = new Map<string, AlertRow>();
    /** Socket notifications that are sent when the current request ends. */
    readonly queuedNotifications: ChangeNotification[] = [];
    private sequenceNumber = 0;

    incrementSequence(): number {
        this.sequenceNumber += 1;
        return this.sequenceNumber;
    }

    createId(): string {
        return `5e57e500-0000-4000-8000-${String(this.incrementSequence()).padStart(12, '0')}`;
    }

    getRevision(ownerId: string): number {
        return this.revisionsByOwnerId.get(ownerId) ?? 0;
    }

    incrementRevision(ownerId: string): number {
        this.revisionsByOwnerId.set(ownerId, this.getRevision(ownerId) + 1);
        return this.getRevision(ownerId);
    }
}

export function listOwnedRows<Row extends { ownerId: string }>(table: Map<string, Row>, ownerId: string): Row[] {
    return [...table.values()].filter((row) => row.ownerId === ownerId);
}

export function deleteRows<Row>(table: Map<string, Row>, predicate: (row: Row) => boolean): void {
    for (const [key, row] of table) {
        if (predicate(row)) {
            table.delete(key);
        }
    }
}
