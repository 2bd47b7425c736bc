import { calculateBadges, listBadgeAwards } from '@creasebook/shared';

import { listReaderIds } from './access';
import { type AchievementRow, type InMemoryDatabase, listOwnedRows } from './InMemoryDatabase';
import { listOrderedGames, serializeGameWithShots } from './recordReads';

function createAlerts(database: InMemoryDatabase, { ownerId, badgeKey, gameId }: AchievementRow): void {
    for (const recipientId of listReaderIds(database, ownerId)) {
        const key = [recipientId, ownerId, badgeKey, gameId].join('/');
        const existingAlert = database.alertsByKey.get(key);
        if (existingAlert) {
            existingAlert.isWithdrawn = false;
        } else if (database.users.get(recipientId)?.achievementAlerts) {
            const createdAt = new Date().toISOString();
            database.alertsByKey.set(key, {
                id: database.createId(),
                recipientId,
                ownerId,
                badgeKey,
                gameId,
                createdAt,
                isWithdrawn: false,
            });
        }
    }
}

/** Replaces the owner's achievements, and creates alerts for the badges that went from absent to earned. */
export function recalculateAchievements(database: InMemoryDatabase, ownerId: string): void {
    const previousIdsByBadgeKey = new Map(database.achievementsByOwnerId.get(ownerId)?.map((row) => [row.badgeKey, row.id]));
    const games = listOrderedGames(database, ownerId).map(serializeGameWithShots);
    const rows = listBadgeAwards(calculateBadges(games)).map(({ badge, ...award }) => ({
        id: previousIdsByBadgeKey.get(badge.key) ?? database.createId(),
        ownerId,
        badgeKey: badge.key,
        ...award,
    }));
    database.achievementsByOwnerId.set(ownerId, rows);
    for (const alert of listOwnedRows(database.alertsByKey, ownerId)) {
        alert.isWithdrawn ||= !rows.some((row) => row.badgeKey === alert.badgeKey);
    }
    rows.filter((row) => !previousIdsByBadgeKey.has(row.badgeKey)).forEach((row) => createAlerts(database, row));
}
