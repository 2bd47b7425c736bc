import type { GameWithShots } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { PeriodBars } from './PeriodBars';
import { PeriodTable } from './PeriodTable';
import { ResponsiveColumns } from './ResponsiveColumns';

export function PeriodsTab({ games }: { games: readonly GameWithShots[] }): ReactElement {
    return <ResponsiveColumns primary={<PeriodBars games={games} />} secondary={<PeriodTable games={games} />} />;
}
