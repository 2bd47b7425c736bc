import { findUnloggedPeriods, GAME_RESULTS, type GameWithShots, isLossWithoutGoals, parseMinutes } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { EndGameValues } from './endGameSchema';
import { formatPeriodList } from './formatPeriodList';
import { MinutesField } from './MinutesField';
import { RESULT_LABELS } from '../../formatting';
import { AppButton, Card, Field, Notice, SecondaryText, SegmentedControl } from '../common';
import { createGameFormatSchema, GameFormatFields } from '../games';

const RESULT_OPTIONS = GAME_RESULTS.map((value) => ({ value, label: RESULT_LABELS[value] }));

/** Requires a `FormProvider` with the schema of `createEndGameSchema`. */
export function EndGameFields({ game }: { game: GameWithShots }): ReactElement {
    const { control } = useFormContext<EndGameValues>();
    const result = useController({ control, name: 'result' });
    const [periodCount, periodLengthMin, minutesText] = useWatch({
        control,
        name: ['periodCount', 'periodLengthMin', 'minutesPlayed'],
    });
    const format = createGameFormatSchema(game.shotEvents).safeParse({ periodCount, periodLengthMin }).data ?? game;
    const parseResult = parseMinutes(minutesText);
    const minutes = parseResult.isValid ? parseResult.minutes : null;
    const unloggedPeriods = findUnloggedPeriods(game, format, minutes ?? 0);

    return (
        <>
            <Card>
                <Field label="Team’s result" error={result.fieldState.error?.message}>
                    <SegmentedControl
                        label="Result"
                        options={RESULT_OPTIONS}
                        value={result.field.value}
                        onChange={result.field.onChange}
                    />
                </Field>
                {isLossWithoutGoals(game, result.field.value) && (
                    <Notice tone="warning" message="This is a loss with no goals against. Was a goal missed?" />
                )}
                <SecondaryText variant="bodySmall">Shootout attempts and empty-net goals aren’t logged.</SecondaryText>
            </Card>
            <Card>
                <MinutesField format={format} minutes={minutes} />
                {unloggedPeriods.length > 0 && (
                    <Notice tone="warning" message={`No shots are logged in ${formatPeriodList(unloggedPeriods)}.`}>
                        <AppButton
                            compact
                            variant="text"
                            label="Add from scoresheet"
                            onPress={() => router.navigate(`/game/${game.id}/scoresheet`)}
                        />
                    </Notice>
                )}
            </Card>
            <Card>
                <GameFormatFields />
                <SecondaryText variant="bodySmall">GAA and shutouts depend on the game’s format.</SecondaryText>
            </Card>
        </>
    );
}
