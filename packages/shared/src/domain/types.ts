import type { components, Game } from '../api/schema';

export type * from '../api/schema';

export type CatchingHand = 'left' | 'right';
export type NetZone = 'glove_high' | 'glove_low' | 'blocker_high' | 'blocker_low' | 'five_hole';
export type Relation = 'parent' | 'coach' | 'trainer';
export type User = components['schemas']['User'] & { catchingHand: CatchingHand };
export type ShotEvent = Omit<components['schemas']['ShotEvent'], 'x' | 'y'> & {
    x: number | null;
    y: number | null;
    netZone: NetZone | null;
};
export type GameWithShots = Game & { shotEvents: ShotEvent[] };

export type GameFormat = Pick<Game, 'periodLengthMin' | 'periodCount'>;

export type ShotTotals = Record<'shots' | 'saves' | 'goalsAgainst', number>;
