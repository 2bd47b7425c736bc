import type { Badge, BadgeAward, BadgeStatus } from '@creasebook/shared';

import { formatCount, formatDate, formatNumber } from '../../formatting';

export function formatBadgeName({ family, threshold }: Badge): string {
    return {
        shutout: 'Shutout',
        save_streak: `${threshold}-save streak`,
        career_saves: `${formatNumber(threshold)} career saves`,
        games_played: `${threshold} games played`,
        career_shutouts: threshold === 1 ? 'First career shutout' : `${threshold} career shutouts`,
    }[family];
}

export function formatBadgeRequirement({ family, threshold }: Badge): string {
    return {
        shutout: 'Play a full game and stop every shot.',
        save_streak: `Make ${threshold} saves in a row. A streak carries on from one game to the next.`,
        career_saves: `Make ${formatNumber(threshold)} saves. Every finished game counts.`,
        games_played: `Finish ${threshold} games, whatever the score.`,
        career_shutouts: `Stop every shot in ${formatCount(threshold, 'full game')}.`,
    }[family];
}

/** "412 / 500 saves" */
export function formatBadgeProgress({ badge, progress }: BadgeStatus): string {
    const unit = {
        shutout: 'shutout',
        save_streak: 'in a row',
        career_saves: 'saves',
        games_played: 'games',
        career_shutouts: badge.threshold === 1 ? 'shutout' : 'shutouts',
    }[badge.family];
    return `${formatNumber(progress)} / ${formatNumber(badge.threshold)} ${unit}`;
}

/** The accessible name of a badge: "Shutout, earned Jan 9, 2027" or "500 career saves, 412 / 500 saves". */
export function describeBadgeStatus(status: BadgeStatus): string {
    const detail = status.award ? `earned ${formatDate(status.award.earnedAt)}` : formatBadgeProgress(status);
    return `${formatBadgeName(status.badge)}, ${detail}`;
}

/** The line under the goaltender's name on the badge card. */
export function formatAwardStatistic({ badge, value }: BadgeAward): string {
    return {
        shutout: `${formatCount(value, 'save')} on ${formatCount(value, 'shot')}`,
        save_streak: `${value} saves in a row`,
        career_saves: `${formatNumber(value)} saves and counting`,
        games_played: `${value} games between the pipes`,
        career_shutouts: `${formatCount(value, 'full game')} with no goals against`,
    }[badge.family];
}
