import type {
    CatchingHand,
    GameFormat,
    GameResult,
    GameStatus,
    HomeAway,
    NetZone,
    Outcome,
    Period,
    PeriodCount,
    Relation,
    ReminderLeadHours,
    Role,
    ShotType,
} from './types';

export const ROLES = ['goaltender', 'viewer'] as const satisfies readonly Role[];
export const CATCHING_HANDS = ['left', 'right'] as const satisfies readonly CatchingHand[];
export const RELATIONS = ['parent', 'coach', 'trainer'] as const satisfies readonly Relation[];
export const REMINDER_LEAD_HOURS = [0, 1, 3, 24] as const satisfies readonly ReminderLeadHours[];
export const HOME_AWAY_VALUES = ['home', 'away'] as const satisfies readonly HomeAway[];
/** In order of progress. A game's status never moves to a lower index. */
export const GAME_STATUSES = ['scheduled', 'live', 'final'] as const satisfies readonly GameStatus[];
export const GAME_RESULTS = ['win', 'loss', 'tie', 'otl'] as const satisfies readonly GameResult[];
export const PERIOD_COUNTS = [2, 3] as const satisfies readonly PeriodCount[];
export const PERIODS = ['1', '2', '3', 'OT'] as const satisfies readonly Period[];
export const OUTCOMES = ['save', 'goal'] as const satisfies readonly Outcome[];
export const SHOT_TYPES = [
    'wrist',
    'slap',
    'snap',
    'backhand',
    'deflection',
    'rebound',
    'breakaway',
    'penalty_shot',
] as const satisfies readonly ShotType[];
export const NET_ZONES = [
    'glove_high',
    'glove_low',
    'blocker_high',
    'blocker_low',
    'five_hole',
] as const satisfies readonly NetZone[];

export const DEFAULT_GAME_FORMAT: GameFormat = { periodLengthMin: 15, periodCount: 3 };

/** The limits that the server enforces. Text lengths are in code points. */
export const LIMITS = {
    maxNameLength: 40,
    minPeriodLengthMin: 1,
    maxPeriodLengthMin: 30,
    maxMinutesPlayed: 240,
    minYear: 1970,
    maxYear: 2200,
    maxShotsPerGame: 300,
    maxGamesPerAccount: 10_000,
    maxSeasonsPerAccount: 200,
    maxRecordsPerSync: 1_000,
    inviteCodeLength: 6,
} as const;
