import type { Season, ShotEvent } from '@creasebook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { GameFormatFields } from './GameFormatFields';
import { createGameFormSchema, type GameFormValues } from './gameFormSchema';
import { OpponentFields } from './OpponentFields';
import { SeasonField, StartTimeFields } from './ScheduleFields';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { GameFields } from '../../state/records';
import { AppButton } from '../common';
import { Screen } from '../layout';

interface GameFormScreenProps {
    title: string;
    seasons: readonly Season[];
    defaultValues: GameFormValues;
    /** The shots already recorded, which restrict the period count. */
    shotEvents: readonly ShotEvent[];
    onSave: (fields: GameFields) => void;
}

export function GameFormScreen({ title, seasons, defaultValues, shotEvents, onSave }: GameFormScreenProps): ReactElement {
    const form = useForm({ defaultValues, resolver: zodResolver(createGameFormSchema(shotEvents)) });
    const submitForm = useFormSubmit(form, onSave);

    return (
        <FormProvider {...form}>
            <Screen title={title} leading="close" footer={<AppButton variant="accent" label="Save game" onPress={submitForm} />}>
                <OpponentFields />
                <StartTimeFields seasons={seasons} />
                <SeasonField seasons={seasons} />
                <GameFormatFields />
            </Screen>
        </FormProvider>
    );
}
