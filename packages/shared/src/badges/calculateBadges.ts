import { maxBy } from 'es-toolkit';

import { type Badge, type BadgeFamily, BADGES } from './definitions';
import { isShutout } from '../domain/games';
import { sortGames } from '../domain/ordering';
import type { GameWithShots } from '../domain/types';
import { advanceSaveStreak, EMPTY_SAVE_STREAK } from '../statistics/streaks';

export interface BadgeAward {
    badge: Badge;
    /** The first game that reached the threshold. */
    gameId: string;
    /** That game's `startAt`. */
    earnedAt: string;
    /** The threshold; for `shutout`, the game's saves. */
    value: number;
}

export interface BadgeStatus {
    badge: Badge;
    /** The family's count, capped at the threshold. For a streak it is the best streak. */
    progress: number;
    award: BadgeAward | null;
}

export function createBadgeAward(badge: Badge, game: GameWithShots): BadgeAward {
    return { badge, gameId: game.id, earnedAt: game.startAt, value: badge.family === 'shutout' ? game.saves : badge.threshold };
}

/** Returns the status of every badge, in `BADGES` order. Only final games count. */
export function calculateBadges(games: readonly GameWithShots[]): BadgeStatus[] {
    const countsByFamily: Record<BadgeFamily, number> = {
        shutout: 0,
        save_streak: 0,
        career_saves: 0,
        games_played: 0,
        career_shutouts: 0,
    };
    const awards = new Map<Badge, BadgeAward>();
    let streak = EMPTY_SAVE_STREAK;

    for (const game of sortGames(games.filter(({ status }) => status === 'final'))) {
        streak = advanceSaveStreak(streak, game.shotEvents);
        countsByFamily.save_streak = streak.best;
        countsByFamily.career_saves += game.saves;
        countsByFamily.games_played += 1;
        if (isShutout(game)) {
            countsByFamily.shutout = 1;
            countsByFamily.career_shutouts += 1;
        }
        for (const badge of BADGES) {
            if (countsByFamily[badge.family] >= badge.threshold && !awards.has(badge)) {
                awards.set(badge, createBadgeAward(badge, game));
            }
        }
        if (awards.size === BADGES.length) {
            break;
        }
    }

    return BADGES.map((badge) => ({
        badge,
        progress: Math.min(countsByFamily[badge.family], badge.threshold),
        award: awards.get(badge) ?? null,
    }));
}

export function listBadgeAwards(statuses: readonly BadgeStatus[]): BadgeAward[] {
    return statuses.flatMap((status) => status.award ?? []);
}

/** Returns the award with the latest `earnedAt`. A tie goes to the first in `BADGES` order. */
export function findNewestAward(statuses: readonly BadgeStatus[]): BadgeAward | undefined {
    return maxBy(listBadgeAwards(statuses), (award) => Date.parse(award.earnedAt));
}

/** Returns the locked badge with the largest completed fraction. A tie goes to the first in `BADGES` order. */
export function findNextBadge(statuses: readonly BadgeStatus[]): BadgeStatus | undefined {
    // A threshold of 1 has no partial progress to show.
    const candidates = statuses.filter((status) => status.award === null && status.badge.threshold > 1);
    return maxBy(candidates, (status) => status.progress / status.badge.threshold);
}
