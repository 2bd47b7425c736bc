import { isDateInSeason, type Season, sortSeasons } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { DateTimeField, SelectField } from '../common';
import { DATE_FIELD_WIDTH, FieldRow } from './FieldRow';
import { chooseSeasonId } from './gameDefaults';
import type { GameFormValues } from './gameFormSchema';

interface ScheduleFieldProps {
    seasons: readonly Season[];
}

export function StartTimeFields({ seasons }: ScheduleFieldProps): ReactElement {
    const { control, getValues, setValue } = useFormContext<GameFormValues>();
    const { field, fieldState } = useController({ control, name: 'startAt' });

    function changeDate(date: Date): void {
        field.onChange(date);
        setValue('seasonId', chooseSeasonId(seasons, getValues('seasonId'), date), { shouldDirty: true });
    }

    return (
        <FieldRow minWidth={DATE_FIELD_WIDTH}>
            <DateTimeField label="Date" mode="date" value={field.value} error={fieldState.error?.message} onChange={changeDate} />
            <DateTimeField label="Time" mode="time" value={field.value} onChange={field.onChange} />
        </FieldRow>
    );
}

export function SeasonField({ seasons }: ScheduleFieldProps): ReactElement {
    const { control } = useFormContext<GameFormValues>();
    const { field } = useController({ control, name: 'seasonId' });
    const startAt = useWatch({ control, name: 'startAt' });
    const isOutsideSeason = seasons.some((season) => season.id === field.value && !isDateInSeason(season, startAt));

    return (
        <SelectField
            label="Season"
            options={sortSeasons(seasons).map((season) => ({ value: season.id, label: season.name }))}
            value={field.value}
            hint={isOutsideSeason ? 'This game is outside the season’s dates. It will still count in this season.' : undefined}
            onChange={field.onChange}
        />
    );
}
