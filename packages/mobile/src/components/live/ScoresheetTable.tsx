import type { Period } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { Controller, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import type { ScoresheetValues } from './scoresheetSchema';
import { PERIOD_LABELS } from '../../formatting';
import { FIGURE_FONT_FAMILY, radius, spacing, useAppTheme } from '../../styles';
import { Card, Figure, Notice, Overline, SecondaryText } from '../common';

const COLUMNS = ['shots', 'goals'] as const;

function PeriodRow({ period, index, error }: { period: Period; index: number; error?: string }): ReactElement {
    const { colors } = useAppTheme();
    const { control } = useFormContext<ScoresheetValues>();

    return (
        <View style={styles.period}>
            <View style={styles.row}>
                <Figure style={styles.periodLabel}>{PERIOD_LABELS[period]}</Figure>
                {COLUMNS.map((column) => (
                    <Controller
                        key={column}
                        control={control}
                        name={`rows.${index}.${column}`}
                        rules={{ deps: ['rows'] }}
                        render={({ field }) => (
                            <TextInput
                                ref={field.ref}
                                mode="outlined"
                                aria-label={`${PERIOD_LABELS[period]} ${column}`}
                                placeholder="0"
                                keyboardType="number-pad"
                                returnKeyType="done"
                                selectTextOnFocus
                                value={field.value}
                                error={error !== undefined}
                                onChangeText={field.onChange}
                                outlineStyle={styles.outline}
                                contentStyle={styles.inputText}
                                style={[styles.cell, styles.input, { backgroundColor: colors.surface }]}
                            />
                        )}
                    />
                ))}
            </View>
            {error !== undefined && (
                <SecondaryText role="alert" accessibilityLiveRegion="polite" color={colors.error}>
                    {error}
                </SecondaryText>
            )}
        </View>
    );
}

/** Requires a `FormProvider` with the schema of `createScoresheetSchema`. */
export function ScoresheetTable(): ReactElement {
    const { control, getValues } = useFormContext<ScoresheetValues>();
    const errors = useFormState({ control }).errors.rows;
    const totalError = errors?.root?.message ?? errors?.message;

    return (
        <Card>
            {totalError !== undefined && <Notice tone="error" message={totalError} />}
            <View aria-hidden style={styles.row}>
                <Overline style={styles.periodLabel}>Period</Overline>
                <Overline style={styles.cell}>Shots</Overline>
                <Overline style={styles.cell}>Goals</Overline>
            </View>
            {getValues('rows').map(({ period }, index) => (
                <PeriodRow
                    key={period}
                    period={period}
                    index={index}
                    error={(errors?.[index]?.shots ?? errors?.[index]?.goals)?.message}
                />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    period: { gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    periodLabel: { width: 64 },
    cell: { flex: 1, minWidth: 0, textAlign: 'center' },
    input: { fontSize: 24 },
    inputText: { fontFamily: FIGURE_FONT_FAMILY, fontWeight: 'normal' },
    outline: { borderRadius: radius.control },
});
