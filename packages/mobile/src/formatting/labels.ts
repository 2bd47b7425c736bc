import type { Game, GameResult, Outcome, Period, ShotType } from '@creasebook/shared';

export const PERIOD_LABELS: Record<Period, string> = { 1: 'P1', 2: 'P2', 3: 'P3', OT: 'OT' };

export const OUTCOME_LABELS: Record<Outcome, string> = { save: 'Save', goal: 'Goal' };

export const SHOT_TYPE_LABELS: Record<ShotType, string> = {
    wrist: 'Wrist',
    slap: 'Slap',
    snap: 'Snap',
    backhand: 'Backhand',
    deflection: 'Deflection',
    rebound: 'Rebound',
    breakaway: 'Breakaway',
    penalty_shot: 'Penalty shot',
};

export const RESULT_LABELS: Record<GameResult, string> = { win: 'Win', loss: 'Loss', tie: 'Tie', otl: 'OT loss' };

export const RESULT_ABBREVIATIONS: Record<GameResult, string> = { win: 'W', loss: 'L', tie: 'T', otl: 'OTL' };

export const DANGER_ZONE_LABELS = { high: 'In close', mid: 'Mid range', perimeter: 'Far or wide' };

export const NET_ZONE_LABELS = {
    glove_high: 'Glove high',
    glove_low: 'Glove low',
    blocker_high: 'Blocker high',
    blocker_low: 'Blocker low',
    five_hole: 'Five-hole',
};

/** "vs Northside Wolves" at home, "at Northside Wolves" away. */
export function formatMatchup(game: Pick<Game, 'homeAway' | 'opponent'>): string {
    return `${game.homeAway === 'home' ? 'vs' : 'at'} ${game.opponent}`;
}
