import {
    calculateLocatedTotals,
    calculateShotTotals,
    type GameWithShots,
    getPeriodShots,
    getSelectablePeriods,
    LIMITS,
    PERIODS,
    type ScoresheetRow,
} from '@creasebook/shared';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { formatCount } from '../../formatting';

/** An empty field is 0. Invalid text aborts, so that the row and total checks run only on numbers. */
export const countSchema = z.string().trim().regex(/^\d*$/, { error: 'Enter a whole number', abort: true }).transform(Number);

const rowSchema = z.object({ period: z.enum(PERIODS), shots: countSchema, goals: countSchema });

export interface ScoresheetValues {
    rows: z.input<typeof rowSchema>[];
}

function findRowError(game: GameWithShots, { period, shots, goals }: ScoresheetRow): string | null {
    const located = calculateLocatedTotals(game, period);
    if (goals > shots) {
        return 'Goals can’t be more than shots';
    }
    if (goals < located.goalsAgainst || shots - goals < located.saves) {
        const counts = `${formatCount(located.saves, 'save')} and ${formatCount(located.goalsAgainst, 'goal')}`;
        return `The rink already has ${counts} in this period. To go lower, change them in Shots.`;
    }
    return null;
}

export function createScoresheetSchema(game: GameWithShots): z.ZodType<{ rows: ScoresheetRow[] }, ScoresheetValues> {
    const checkedRowSchema = rowSchema.superRefine((row, context) => {
        const message = findRowError(game, row);
        if (message) {
            context.addIssue({ code: 'custom', path: ['shots'], message });
        }
    });
    const rowsSchema = z
        .array(checkedRowSchema)
        .refine(
            (rows) => sumBy(rows, (row) => row.shots) <= LIMITS.maxShotsPerGame,
            `A game can have up to ${LIMITS.maxShotsPerGame} shots`
        );
    return z.object({ rows: rowsSchema });
}

/** Returns a row for each period that the game's format has or that has shots. */
export function createScoresheetValues(game: GameWithShots): ScoresheetValues {
    const rows = PERIODS.map((period) => ({ period, ...calculateShotTotals(getPeriodShots(game, period)) }))
        .filter(({ period, shots }) => shots > 0 || getSelectablePeriods(game.periodCount).includes(period))
        .map(({ period, shots, goalsAgainst }) =>
            shots === 0 ? { period, shots: '', goals: '' } : { period, shots: String(shots), goals: String(goalsAgainst) }
        );
    return { rows };
}
