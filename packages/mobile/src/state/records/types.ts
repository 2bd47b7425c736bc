import type { ChangesResponse, Game, GameResult, RecordType, Season, ShotEvent } from '@creasebook/shared';

import type { OwnerCaches } from '../../storage';

export interface RecordsState {
    /** Identifies this installation on the shots that it records. */
    deviceId: string | null;
    caches: OwnerCaches;
}

export type SeasonFields = Pick<Season, 'name' | 'startDate' | 'endDate'>;
export type GameFields = Pick<Game, 'seasonId' | 'opponent' | 'startAt' | 'homeAway' | 'periodLengthMin' | 'periodCount'>;
export type ShotFields = Pick<ShotEvent, 'period' | 'x' | 'y' | 'outcome'> & Partial<Pick<ShotEvent, 'shotType' | 'netZone'>>;

export interface GameEnding {
    result: GameResult;
    minutesPlayed: number;
}

export type UploadedDeletion =
    { type: 'season'; id: string } | { type: 'game'; id: string; shotIds: string[] } | { type: 'shot'; id: string; gameId: string };

/** The local changes that one `POST /sync` uploads. */
export interface UploadBatch {
    seasons: Season[];
    games: Game[];
    shots: ShotEvent[];
    deletions: UploadedDeletion[];
}

/** One page of an owner's change feed, with the rejections from the batch that was uploaded with it. */
export interface ChangePage extends ChangesResponse {
    rejections: { type: RecordType; id: string; code: string; fields?: Record<string, unknown> }[];
}
