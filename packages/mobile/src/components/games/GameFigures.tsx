import { formatSavePercentage, type ShotTotals } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { ScoreboardFigures } from '../common';

export function GameFigures({ totals, size }: { totals: ShotTotals; size?: number }): ReactElement {
    return (
        <ScoreboardFigures
            size={size}
            figures={[
                { label: 'Shots', value: totals.shots },
                { label: 'Saves', value: totals.saves },
                { label: 'GA', value: totals.goalsAgainst },
                { label: 'Save %', value: formatSavePercentage(totals.saves, totals.shots), isAccent: true },
            ]}
        />
    );
}
