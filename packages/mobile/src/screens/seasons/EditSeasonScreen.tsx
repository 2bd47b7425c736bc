import type { Season } from '@creasebook/shared';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { AppButton, showToast } from '../../components/common';
import { navigateBack, NotFoundScreen, Screen } from '../../components/layout';
import { SeasonFormScreen, toSeasonFormValues } from '../../components/seasons';
import { formatCount } from '../../formatting';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRouteSeason } from '../../hooks/useRouteSeason';
import { useSeasonGames } from '../../hooks/useSeasonGames';
import { useAppDispatch } from '../../state/hooks';
import { deleteSeason, type SeasonFields, updateSeason } from '../../state/records';

const TITLE = 'Edit season';

export function EditSeasonScreen(): ReactElement {
    const season = useRouteSeason();
    const [isDeleted, setIsDeleted] = useState(false);

    // Navigates after the form has unmounted, so that it does not ask about unsaved changes.
    useEffect(() => {
        if (isDeleted) {
            router.dismissTo('/seasons');
        }
    }, [isDeleted]);

    if (isDeleted) {
        return <Screen title={TITLE} leading="close" />;
    }
    return season ? <SeasonEditor season={season} onDeleted={() => setIsDeleted(true)} /> : <NotFoundScreen recordName="season" />;
}

function SeasonEditor({ season, onDeleted }: { season: Season; onDeleted: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const gameCount = useSeasonGames(season).length;

    function saveSeason(fields: SeasonFields): void {
        dispatch(updateSeason(season.id, fields));
        navigateBack();
    }

    async function confirmAndDeleteSeason(): Promise<void> {
        const hasGames = gameCount > 0;
        const isConfirmed = await requestConfirmation({
            title: hasGames ? `Delete ${season.name} and its ${formatCount(gameCount, 'game')}?` : `Delete ${season.name}?`,
            message: hasGames ? 'Every shot goes too, and badges will be recalculated. This can’t be undone.' : 'It has no games.',
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (isConfirmed) {
            onDeleted();
            dispatch(deleteSeason(season.id));
            showToast('Season deleted');
        }
    }

    return (
        <SeasonFormScreen title={TITLE} defaultValues={toSeasonFormValues(season)} onSave={saveSeason}>
            <AppButton variant="destructiveText" icon="trash-can-outline" label="Delete season" onPress={confirmAndDeleteSeason} />
        </SeasonFormScreen>
    );
}
