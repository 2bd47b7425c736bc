import { calculateBadges, listBadgeAwards } from '@creasebook/shared';

import { listReaderIds } from './access';
import type { AchievementRow, InMemoryDatabase } from './InMemoryDatabase';
import { listOrderedGames, serializeGameWithShots } from './recordReads';

function createAlerts(database: InMemoryDatabase, { ownerId, badgeKey, gameId }: AchievementRow): void {
    for (const recipientId of listReaderIds(database, ownerId)) {
        const key = [recipientId, ownerId, badgeKey, gameId].join('/');
        if (database.users.get(recipientId)?.achievementAlerts && !database.alertsByKey.has(key)) {
            const createdAt = new Date().toISOString();
            database.alertsByKey.set(key, { id: database.createId(), recipientId, ownerId, badgeKey, gameId, createdAt });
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
    rows.filter((row) => !previousIdsByBadgeKey.has(row.badgeKey)).forEach((row) => createAlerts(database, row));
}
