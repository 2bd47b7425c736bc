import { PERIOD_COUNTS } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormTextField, SelectField } from '../common';
import { FieldRow } from './FieldRow';
import type { GameFormatValues } from './gameFormatSchema';

const PERIOD_COUNT_OPTIONS = PERIOD_COUNTS.map((count) => ({ value: String(count), label: `${count} periods` }));

/** Requires a `FormProvider` whose schema extends `createGameFormatSchema`. */
export function GameFormatFields(): ReactElement {
    const { control } = useFormContext<GameFormatValues>();
    const { field, fieldState } = useController({ control, name: 'periodCount' });
    return (
        <FieldRow>
            <SelectField
                label="Periods"
                options={PERIOD_COUNT_OPTIONS}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
            />
            <FormTextField
                control={control}
                name="periodLengthMin"
                label="Period length (min)"
                keyboardType="number-pad"
                returnKeyType="done"
                selectTextOnFocus
            />
        </FieldRow>
    );
}
