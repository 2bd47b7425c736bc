import { buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';

/**
 * 2024–25: 35 of 40 = .875; GAA (2 × 45 + 3 × 36) ÷ (45 + 18) = 198 ÷ 63 = 3.14.
 * 2025–26: 73 of 80 = .913; GAA (0 × 45 + 4 × 60 + 3 × 45) ÷ (45 + 60 + 48) = 375 ÷ 153 = 2.45.
 */
export const MIXED_LENGTH_SEASONS = {
    2024: [
        buildGame(buildShots(23, 2)),
        buildGame(buildShots(12, 3), { result: 'loss', periodCount: 2, periodLengthMin: 18, minutesPlayed: 18 }),
    ],
    2025: [
        buildGame(buildShots(20, 0), { opponent: 'Valley Storm' }),
        buildGame(buildShots(31, 4), { opponent: 'Eastview Kings', result: 'tie', periodLengthMin: 20, minutesPlayed: 60 }),
        buildGame(buildShots(22, 3), { opponent: 'Lakeshore Lynx', result: 'otl', minutesPlayed: 48 }),
    ],
};
