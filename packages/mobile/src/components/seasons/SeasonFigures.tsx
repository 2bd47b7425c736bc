import { formatGoalsAgainstAverage, formatRecord, formatSavePercentage, type GamesSummary } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { ScoreboardFigures } from '../common';

export function SeasonFigures({ summary }: { summary: GamesSummary }): ReactElement {
    return (
        <ScoreboardFigures
            size={46}
            figures={[
                { label: 'Save %', value: formatSavePercentage(summary.saves, summary.shots), isAccent: true },
                { label: 'GAA', value: formatGoalsAgainstAverage(summary.goalsAgainstAverage) },
                { label: 'W-L-T-OTL', value: formatRecord(summary.record) },
            ]}
        />
    );
}
