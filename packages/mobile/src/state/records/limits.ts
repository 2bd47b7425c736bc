import { LIMITS, type RecordType } from '@creasebook/shared';

/** Shots are counted per game; games and seasons per account. */
export const RECORD_LIMITS: Record<RecordType, number> = {
    season: LIMITS.maxSeasonsPerAccount,
    game: LIMITS.maxGamesPerAccount,
    shot: LIMITS.maxShotsPerGame,
};

export class RecordLimitError extends Error {
    override readonly name = 'RecordLimitError';

    constructor(
        readonly recordType: RecordType,
        recordCount: number
    ) {
        super(`recordCount=${recordCount} exceeds the limit of ${RECORD_LIMITS[recordType]} for recordType=${recordType}`);
    }
}

export function assertWithinLimit(recordType: RecordType, recordCount: number): void {
    if (recordCount > RECORD_LIMITS[recordType]) {
        throw new RecordLimitError(recordType, recordCount);
    }
}
