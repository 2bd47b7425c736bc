import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { createNewSeasonValues, SeasonFormScreen } from '../../components/seasons';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDispatchWithinLimits } from '../../hooks/useDispatchWithinLimits';
import { useAppSelector } from '../../state/hooks';
import { createSeason, type SeasonFields, selectSeasons } from '../../state/records';

export function NewSeasonScreen(): ReactElement {
    const dispatchWithinLimits = useDispatchWithinLimits();
    const ownerId = useCurrentUser().id;
    const existingNames = useAppSelector((state) => selectSeasons(state, ownerId)).map(({ name }) => name);
    const [defaultValues] = useState(() => createNewSeasonValues(new Date(), existingNames));

    function saveSeason(fields: SeasonFields): void {
        const season = dispatchWithinLimits(createSeason(fields));
        if (season) {
            router.replace(`/season/${season.id}`);
        }
    }

    return <SeasonFormScreen title="New season" defaultValues={defaultValues} onSave={saveSeason} />;
}
