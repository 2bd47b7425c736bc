import {
    calculatePeriodTotals,
    calculateSaveStreak,
    calculateSaveThousandths,
    formatGoalsAgainstAverage,
    formatRecord,
    formatSavePercentage,
    formatThousandths,
    type GamesSummary,
    type GameWithShots,
    PERIODS,
    roundToHundredths,
    type ShotTotals,
    summarizeGames,
} from '@creasebook/shared';

import { formatSaveCount } from '../../charts';
import { formatNumber, PERIOD_LABELS } from '../../formatting';

interface ComparisonValue {
    text: string;
    caption?: string;
}

/** How the right season differs from the left. It is the difference of the displayed values, so a reader can check it. */
interface Difference {
    text: string;
    isBetter: boolean;
}

export interface ComparisonRow {
    label: string;
    left: ComparisonValue;
    right: ComparisonValue;
    difference?: Difference;
}

const NO_SHOTS: ShotTotals = { shots: 0, saves: 0, goalsAgainst: 0 };

function describeSaveDifference(left: number | null, right: number | null): Difference | undefined {
    if (left === null || right === null || left === right) {
        return undefined;
    }
    const isBetter = right > left;
    return { isBetter, text: `${formatThousandths(Math.abs(right - left))} ${isBetter ? 'better' : 'lower'}` };
}

function describeAverageDifference(left: number | null, right: number | null): Difference | undefined {
    const hundredths = left === null || right === null ? 0 : roundToHundredths(right) - roundToHundredths(left);
    if (hundredths === 0) {
        return undefined;
    }
    const isBetter = hundredths < 0;
    return { isBetter, text: `${formatGoalsAgainstAverage(Math.abs(hundredths) / 100)} ${isBetter ? 'better' : 'higher'}` };
}

function buildSavePercentageRow(label: string, left: ShotTotals, right: ShotTotals): ComparisonRow {
    return {
        label,
        left: { text: formatSavePercentage(left.saves, left.shots), caption: formatSaveCount(left) },
        right: { text: formatSavePercentage(right.saves, right.shots), caption: formatSaveCount(right) },
        difference: describeSaveDifference(
            calculateSaveThousandths(left.saves, left.shots),
            calculateSaveThousandths(right.saves, right.shots)
        ),
    };
}

function buildCountRow(label: string, left: number, right: number): ComparisonRow {
    return { label, left: { text: formatNumber(left) }, right: { text: formatNumber(right) } };
}

function buildSummaryRows(left: GamesSummary, right: GamesSummary): ComparisonRow[] {
    return [
        buildSavePercentageRow('Save %', left, right),
        {
            label: 'GAA',
            left: { text: formatGoalsAgainstAverage(left.goalsAgainstAverage) },
            right: { text: formatGoalsAgainstAverage(right.goalsAgainstAverage) },
            difference: describeAverageDifference(left.goalsAgainstAverage, right.goalsAgainstAverage),
        },
        { label: 'Record', left: { text: formatRecord(left.record) }, right: { text: formatRecord(right.record) } },
        buildCountRow('Games', left.gameCount, right.gameCount),
        buildCountRow('Shots', left.shots, right.shots),
        buildCountRow('Saves', left.saves, right.saves),
        buildCountRow('Goals against', left.goalsAgainst, right.goalsAgainst),
        buildCountRow('Shutouts', left.shutoutCount, right.shutoutCount),
        buildCountRow('Minutes', Math.round(left.minutesPlayed), Math.round(right.minutesPlayed)),
    ];
}

export function buildTotalsComparison(leftGames: readonly GameWithShots[], rightGames: readonly GameWithShots[]): ComparisonRow[] {
    return [
        ...buildSummaryRows(summarizeGames(leftGames), summarizeGames(rightGames)),
        buildCountRow('Best streak', calculateSaveStreak(leftGames).best, calculateSaveStreak(rightGames).best),
    ];
}

/** Returns a row for each period that either season has. */
export function buildPeriodComparison(leftGames: readonly GameWithShots[], rightGames: readonly GameWithShots[]): ComparisonRow[] {
    const leftRows = calculatePeriodTotals(leftGames);
    const rightRows = calculatePeriodTotals(rightGames);
    return PERIODS.flatMap((period) => {
        const left = leftRows.find((row) => row.key === period);
        const right = rightRows.find((row) => row.key === period);
        return left || right ? buildSavePercentageRow(PERIOD_LABELS[period], left ?? NO_SHOTS, right ?? NO_SHOTS) : [];
    });
}
