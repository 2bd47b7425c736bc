/** The cumulative count that a badge measures. */
export type BadgeFamily = 'shutout' | 'save_streak' | 'career_saves' | 'games_played' | 'career_shutouts';

export type BadgeTier = 'bronze' | 'silver' | 'gold';

export const SHUTOUT_BADGE = { key: 'shutout', family: 'shutout', threshold: 1, tier: 'gold' } as const;

/** Every badge, in display order. A badge is earned when its family's count reaches `threshold`. */
export const BADGES = [
    SHUTOUT_BADGE,
    { key: 'save_streak_10', family: 'save_streak', threshold: 10, tier: 'bronze' },
    { key: 'save_streak_25', family: 'save_streak', threshold: 25, tier: 'silver' },
    { key: 'save_streak_50', family: 'save_streak', threshold: 50, tier: 'gold' },
    { key: 'career_saves_100', family: 'career_saves', threshold: 100, tier: 'bronze' },
    { key: 'career_saves_500', family: 'career_saves', threshold: 500, tier: 'silver' },
    { key: 'career_saves_1000', family: 'career_saves', threshold: 1000, tier: 'gold' },
    { key: 'games_played_10', family: 'games_played', threshold: 10, tier: 'bronze' },
    { key: 'games_played_50', family: 'games_played', threshold: 50, tier: 'silver' },
    { key: 'games_played_100', family: 'games_played', threshold: 100, tier: 'gold' },
    { key: 'career_shutouts_1', family: 'career_shutouts', threshold: 1, tier: 'bronze' },
    { key: 'career_shutouts_5', family: 'career_shutouts', threshold: 5, tier: 'silver' },
    { key: 'career_shutouts_10', family: 'career_shutouts', threshold: 10, tier: 'gold' },
] as const satisfies readonly { key: string; family: BadgeFamily; threshold: number; tier: BadgeTier }[];

export type Badge = (typeof BADGES)[number];
