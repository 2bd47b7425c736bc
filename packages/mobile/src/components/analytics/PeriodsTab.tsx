import type { GameWithShots } from '@creasebook/shared';
import type { ReactElement, ReactNode } from 'react';

import { PeriodBars } from './PeriodBars';
import { PeriodTable } from './PeriodTable';
import { ResponsiveColumns } from './ResponsiveColumns';

export function PeriodsTab({ games, footer }: { games: readonly GameWithShots[]; footer: ReactNode }): ReactElement {
    return (
        <ResponsiveColumns
            primary={<PeriodBars games={games} />}
            secondary={
                <>
                    <PeriodTable games={games} />
                    {footer}
                </>
            }
        />
    );
}
