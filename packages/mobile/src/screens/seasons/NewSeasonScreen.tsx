import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { createNewSeasonValues, SeasonFormScreen } from '../../components/seasons';
import { useDispatchWithinLimits } from '../../hooks/useDispatchWithinLimits';
import { createSeason, type SeasonFields } from '../../state/records';

export function NewSeasonScreen(): ReactElement {
    const dispatchWithinLimits = useDispatchWithinLimits();
    const [defaultValues] = useState(() => createNewSeasonValues(new Date()));

    function saveSeason(fields: SeasonFields): void {
        const season = dispatchWithinLimits(createSeason(fields));
        if (season) {
            router.replace(`/season/${season.id}`);
        }
    }

    return <SeasonFormScreen title="New season" defaultValues={defaultValues} onSave={saveSeason} />;
}
