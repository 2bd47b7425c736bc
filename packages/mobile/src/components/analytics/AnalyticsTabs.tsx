import type { CatchingHand, GameWithShots, Season } from '@creasebook/shared';
import { Activity, type ReactElement, useMemo } from 'react';

import { CompareTab } from './CompareTab';
import { HeatMapTab } from './HeatMapTab';
import { PeriodsTab } from './PeriodsTab';
import { TrendTab } from './TrendTab';

export const ANALYTICS_TABS = [
    { value: 'trend', label: 'Trend' },
    { value: 'heatMap', label: 'Heat map' },
    { value: 'periods', label: 'Periods' },
    { value: 'compare', label: 'Compare' },
] as const;

export type AnalyticsTab = (typeof ANALYTICS_TABS)[number]['value'];

interface AnalyticsTabsProps {
    selectedTab: AnalyticsTab;
    /** The games that match the season filter. Without any, only Compare has content. */
    games: readonly GameWithShots[];
    careerGames: readonly GameWithShots[];
    playedSeasons: readonly Season[];
    catchingHand: CatchingHand;
}

/** Shows the selected tab. React renders the hidden ones at idle priority and preserves their state. */
export function AnalyticsTabs({
    selectedTab,
    games,
    careerGames,
    playedSeasons,
    catchingHand,
}: AnalyticsTabsProps): ReactElement[] {
    const contents = useMemo(
        () => ({
            trend: games.length > 0 && <TrendTab games={games} />,
            heatMap: games.length > 0 && <HeatMapTab games={games} catchingHand={catchingHand} />,
            periods: games.length > 0 && <PeriodsTab games={games} />,
            compare: <CompareTab seasons={playedSeasons} games={careerGames} />,
        }),
        [games, careerGames, playedSeasons, catchingHand]
    );

    return ANALYTICS_TABS.map(({ value }) => (
        <Activity key={value} mode={value === selectedTab ? 'visible' : 'hidden'}>
            {contents[value]}
        </Activity>
    ));
}
