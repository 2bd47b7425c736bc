import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { SeasonFields } from '../../state/records';
import { AppButton, DateTimeField, FormTextField } from '../common';
import { DATE_FIELD_WIDTH, FieldRow } from '../games';
import { Screen } from '../layout';
import { seasonFormSchema, type SeasonFormValues } from './seasonFormSchema';

interface SeasonFormScreenProps extends PropsWithChildren {
    title: string;
    defaultValues: SeasonFormValues;
    onSave: (fields: SeasonFields) => void;
}

const DATE_FIELDS = [
    { name: 'startDate', label: 'Start date' },
    { name: 'endDate', label: 'End date' },
] as const;

export function SeasonFormScreen({ title, defaultValues, onSave, children }: SeasonFormScreenProps): ReactElement {
    const form = useForm({ defaultValues, resolver: zodResolver(seasonFormSchema) });
    const submitForm = useFormSubmit(form, onSave);

    return (
        <Screen title={title} leading="close" footer={<AppButton variant="accent" label="Save season" onPress={submitForm} />}>
            <FormTextField
                control={form.control}
                name="name"
                label="Season name"
                hint="You can add an age group, such as U13."
                autoCorrect={false}
                returnKeyType="done"
            />
            <FieldRow minWidth={DATE_FIELD_WIDTH}>
                {DATE_FIELDS.map(({ name, label }) => (
                    <Controller
                        key={name}
                        control={form.control}
                        name={name}
                        rules={{ deps: 'endDate' }}
                        render={({ field, fieldState }) => (
                            <DateTimeField
                                label={label}
                                mode="date"
                                value={field.value}
                                error={fieldState.error?.message}
                                onChange={field.onChange}
                            />
                        )}
                    />
                ))}
            </FieldRow>
            {children}
        </Screen>
    );
}
