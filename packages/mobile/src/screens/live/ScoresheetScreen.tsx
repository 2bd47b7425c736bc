import { planScoresheetChanges, type ScoresheetRow } from '@creasebook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AppButton, Notice } from '../../components/common';
import { navigateBack, Screen } from '../../components/layout';
import {
    createScoresheetSchema,
    createScoresheetValues,
    GameRoute,
    type GameScreenProps,
    ScoresheetTable,
    ScoresheetTotals,
} from '../../components/live';
import { formatMatchup } from '../../formatting';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStartGame } from '../../hooks/useStartGame';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { useAppDispatch } from '../../state/hooks';
import { replaceShots } from '../../state/records';

function Scoresheet({ game }: GameScreenProps): ReactElement {
    const dispatch = useAppDispatch();
    const confirmAndStartGame = useStartGame();
    const isShortWindow = useIsShortWindow();
    const isScheduled = game.status === 'scheduled';
    const form = useForm({
        resolver: zodResolver(createScoresheetSchema(game)),
        // Unedited fields follow the store, so that saving does not delete shots that another phone has added meanwhile.
        values: createScoresheetValues(game),
        resetOptions: { keepDirtyValues: true },
    });
    const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

    async function saveScoresheet({ rows }: { rows: ScoresheetRow[] }): Promise<void> {
        if (isScheduled && !(await confirmAndStartGame(game))) {
            return;
        }
        const { deletedShotIds, addedShots } = planScoresheetChanges(game, rows);
        dispatch(replaceShots(game.id, deletedShotIds, addedShots));
        disableDiscardGuard();
        if (isScheduled) {
            router.replace(`/game/${game.id}/end`);
        } else {
            navigateBack();
        }
    }

    const { submit: submitForm } = useSubmitOnce(form.handleSubmit(saveScoresheet));

    return (
        <FormProvider {...form}>
            <Screen
                title="From scoresheet"
                subtitle={formatMatchup(game)}
                headerContent={!isShortWindow && <ScoresheetTotals />}
                footer={<AppButton variant="accent" label={isScheduled ? 'Continue' : 'Save totals'} onPress={submitForm} />}
            >
                <ScoresheetTable />
                <Notice message="Shots include goals. Leave out shootouts and empty-net goals. Shots added here have no location, so they count everywhere except on maps." />
            </Screen>
        </FormProvider>
    );
}

export function ScoresheetScreen(): ReactElement {
    return <GameRoute content={Scoresheet} />;
}
