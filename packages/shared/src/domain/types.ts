import type { Game } from '../api/schema';

export type * from '../api/schema';

export type GameFormat = Pick<Game, 'periodLengthMin' | 'periodCount'>;

export interface ShotTotals {
    shots: number;
    saves: number;
    goalsAgainst: number;
}
