import { calculateDangerZoneTotals, calculateShotTypeTotals, type CatchingHand, type GameWithShots } from '@creasebook/shared';
import { type ReactElement, useMemo } from 'react';

import { BreakdownCard } from './BreakdownCard';
import { GoalsOnNet } from './GoalsOnNet';
import { HeatMap } from './HeatMap';
import { ResponsiveColumns } from './ResponsiveColumns';
import { describeUncountedShots } from '../../charts';
import { DANGER_ZONE_LABELS, SHOT_TYPE_LABELS } from '../../formatting';

interface HeatMapTabProps {
    games: readonly GameWithShots[];
    catchingHand: CatchingHand;
}

function ShotBreakdowns({ games, catchingHand }: HeatMapTabProps): ReactElement {
    const zoneTotals = useMemo(() => calculateDangerZoneTotals(games), [games]);
    const shotTypeTotals = useMemo(() => calculateShotTypeTotals(games), [games]);

    return (
        <>
            <BreakdownCard
                title="Save % by zone"
                rows={zoneTotals}
                labels={DANGER_ZONE_LABELS}
                note={describeUncountedShots(games, zoneTotals, 'location')}
            />
            <GoalsOnNet games={games} catchingHand={catchingHand} />
            {shotTypeTotals.length > 0 && (
                <BreakdownCard
                    title="Save % by shot type"
                    rows={shotTypeTotals}
                    labels={SHOT_TYPE_LABELS}
                    note={describeUncountedShots(games, shotTypeTotals, 'type')}
                />
            )}
        </>
    );
}

export function HeatMapTab({ games, catchingHand }: HeatMapTabProps): ReactElement {
    return (
        <ResponsiveColumns
            primary={<HeatMap games={games} />}
            secondary={<ShotBreakdowns games={games} catchingHand={catchingHand} />}
        />
    );
}
