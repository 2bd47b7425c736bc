import {
    findUnloggedPeriods,
    formatMinutes,
    GAME_RESULTS,
    type GameWithShots,
    getRegulationMinutes,
    isLossWithoutGoals,
    parseMinutes,
} from '@creasebook/shared';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { EndGameValues } from './endGameSchema';
import { formatPeriodList } from './formatPeriodList';
import { MinutesShortcuts } from './MinutesShortcuts';
import { RESULT_LABELS } from '../../formatting';
import { AppButton, Card, Field, Notice, SecondaryText, SegmentedControl, TextField } from '../common';
import { createGameFormatSchema, GameFormatFields } from '../games';

const RESULT_OPTIONS = GAME_RESULTS.map((value) => ({ value, label: RESULT_LABELS[value] }));

/** Requires a `FormProvider` with the schema of `createEndGameSchema`. */
export function EndGameFields({ game }: { game: GameWithShots }): ReactElement {
    const { control, setValue } = useFormContext<EndGameValues>();
    const result = useController({ control, name: 'result' });
    const minutesText = useController({ control, name: 'minutesPlayed' });
    const [periodCount, periodLengthMin] = useWatch({ control, name: ['periodCount', 'periodLengthMin'] });
    const format = createGameFormatSchema(game.shotEvents).safeParse({ periodCount, periodLengthMin }).data ?? game;
    const fullGameText = formatMinutes(getRegulationMinutes(format));
    const [isFullGame, setIsFullGame] = useState(minutesText.field.value === fullGameText);

    const parseResult = parseMinutes(minutesText.field.value);
    const minutes = parseResult.isValid ? parseResult.minutes : null;
    const unloggedPeriods = findUnloggedPeriods(game, format, minutes ?? 0);

    // The minutes of a full game follow the format, so that correcting the period length does not leave them too high.
    useEffect(() => {
        if (isFullGame) {
            setValue('minutesPlayed', fullGameText);
        }
    }, [fullGameText, isFullGame, setValue]);

    function changeMinutes(text: string): void {
        setIsFullGame(text === fullGameText);
        minutesText.field.onChange(text);
    }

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
                <TextField
                    ref={minutesText.field.ref}
                    label="Minutes played"
                    value={minutesText.field.value}
                    error={minutesText.fieldState.error?.message}
                    keyboardType="numbers-and-punctuation"
                    returnKeyType="done"
                    autoCorrect={false}
                    selectTextOnFocus
                    onChangeText={changeMinutes}
                />
                <MinutesShortcuts format={format} minutes={minutes} onSelect={(value) => changeMinutes(formatMinutes(value))} />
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
