export type Role = 'goaltender' | 'viewer';
export type CatchingHand = 'left' | 'right';
export type HomeAway = 'home' | 'away';
export type GameStatus = 'scheduled' | 'live' | 'final';
export type GameResult = 'win' | 'loss' | 'tie' | 'otl';
export type PeriodCount = 2 | 3;
export type Period = '1' | '2' | '3' | 'OT';
export type Outcome = 'save' | 'goal';
export type ShotType = 'wrist' | 'slap' | 'snap' | 'backhand' | 'deflection' | 'rebound' | 'breakaway' | 'penalty_shot';
export type NetZone = 'glove_high' | 'glove_low' | 'blocker_high' | 'blocker_low' | 'five_hole';
export type Relation = 'parent' | 'coach' | 'trainer';
export type ReminderLeadHours = 0 | 1 | 3 | 24;

export interface User {
    id: string;
    displayName: string;
    role: Role;
    createdAt: string;
    pushEnabled: boolean;
    reminderLeadHours: ReminderLeadHours;
    achievementAlerts: boolean;
    catchingHand: CatchingHand;
    email: string | null;
}

export interface Season {
    id: string;
    ownerId: string;
    name: string;
    startDate: string;
    endDate: string;
    createdAt: string;
    updatedAt: string;
}

export interface Game {
    id: string;
    ownerId: string;
    seasonId: string;
    opponent: string;
    startAt: string;
    homeAway: HomeAway;
    periodLengthMin: number;
    periodCount: PeriodCount;
    status: GameStatus;
    result: GameResult | null;
    minutesPlayed: number | null;
    shots: number;
    saves: number;
    goalsAgainst: number;
    updatedAt: string;
}

export interface ShotEvent {
    id: string;
    gameId: string;
    ownerId: string;
    period: Period;
    x: number | null;
    y: number | null;
    outcome: Outcome;
    shotType: ShotType | null;
    netZone: NetZone | null;
    deviceId: string | null;
    createdAt: string;
    updatedAt: string;
}

/** A game with its shots in `sortShots` order. Its totals agree with `shotEvents`. */
export type GameWithShots = Game & { shotEvents: ShotEvent[] };

export type GameFormat = Pick<Game, 'periodLengthMin' | 'periodCount'>;

export interface ShotTotals {
    shots: number;
    saves: number;
    goalsAgainst: number;
}
