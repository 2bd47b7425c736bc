import { formatMinutes, getRegulationMinutes } from '@creasebook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { takeRightWhile } from 'es-toolkit';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AppButton } from '../../components/common';
import { GameFigures, toGameFormatValues } from '../../components/games';
import { Screen } from '../../components/layout';
import { createEndGameSchema, EndGameFields, GameRoute, type GameScreenProps } from '../../components/live';
import { formatMatchup } from '../../formatting';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useAppDispatch } from '../../state/hooks';
import { endGame } from '../../state/records';

function EndGame({ game }: GameScreenProps): ReactElement {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const isShortWindow = useIsShortWindow();
    const isFinal = game.status === 'final';
    const form = useForm({
        resolver: zodResolver(createEndGameSchema(game.shotEvents)),
        defaultValues: {
            ...toGameFormatValues(game),
            result: game.result,
            minutesPlayed: formatMinutes(game.minutesPlayed ?? getRegulationMinutes(game)),
        },
    });

    /** Replaces every open screen of this game, so that Back from the summary does not return to the rink. */
    function openSummary(): void {
        const gameRoutes = takeRightWhile(navigation.getState()?.routes ?? [], (route) => route.name.includes('game/[id]'));
        if (gameRoutes.length > 1) {
            router.dismiss(gameRoutes.length - 1);
        }
        router.dismissTo(`/game/${game.id}`);
    }

    const submitForm = useFormSubmit(form, (fields) => {
        dispatch(endGame(game.id, fields));
        openSummary();
    });

    return (
        <Screen
            title={isFinal ? 'Result and minutes' : 'End game'}
            subtitle={formatMatchup(game)}
            headerContent={!isShortWindow && <GameFigures size={28} totals={game} />}
            footer={<AppButton variant="accent" label={isFinal ? 'Save changes' : 'Finish game'} onPress={submitForm} />}
        >
            <FormProvider {...form}>
                <EndGameFields game={game} />
            </FormProvider>
        </Screen>
    );
}

/** Ends a game, and edits the result, minutes and format of a final one. */
export function EndGameScreen(): ReactElement {
    return <GameRoute content={EndGame} />;
}
