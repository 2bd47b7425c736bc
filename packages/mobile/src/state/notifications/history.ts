import { z } from 'zod';

/** Times are milliseconds since the epoch. The reminder counts as delivered once `remindAtMs` has passed. */
const reminderRecordSchema = z.object({ gameId: z.string(), startAtMs: z.number(), remindAtMs: z.number() });

/** One user's handled alerts and reminders on this phone. It is persisted, so that a restart repeats none. */
export const notificationHistorySchema = z.object({
    /** False from sign-in until the first download of alerts, which announces none of them. */
    hasAlertBaseline: z.boolean(),
    /** The `getAlertKey` of each alert that was announced or deliberately skipped. */
    handledAlertKeys: z.array(z.string()),
    /** Badges that this phone announced itself and whose server alert has not arrived. That alert can name another game. */
    badgeKeysAwaitingServerAlert: z.array(z.string()),
    reminders: z.array(reminderRecordSchema),
    permissionRefusal: z.enum(['postponed', 'denied']).nullable(),
});

export type ReminderRecord = z.infer<typeof reminderRecordSchema>;
export type NotificationHistory = z.infer<typeof notificationHistorySchema>;

export interface BadgeAlert {
    ownerId: string;
    ownerName: string;
    badgeKey: string;
    gameId: string;
}

export function createEmptyHistory(): NotificationHistory {
    return {
        hasAlertBaseline: false,
        handledAlertKeys: [],
        badgeKeysAwaitingServerAlert: [],
        reminders: [],
        permissionRefusal: null,
    };
}

export function getAlertKey({ ownerId, badgeKey, gameId }: BadgeAlert): string {
    return `${ownerId}/${badgeKey}/${gameId}`;
}
