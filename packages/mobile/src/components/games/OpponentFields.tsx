import type { HomeAway } from '@creasebook/shared';
import { type ReactElement, useMemo } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppSelector } from '../../state/hooks';
import { selectGames } from '../../state/records';
import { spacing } from '../../styles';
import { ChoiceChip, FormTextField, type Option, SegmentedControl } from '../common';
import { listOpponents, suggestOpponents } from './gameDefaults';
import type { GameFormValues } from './gameFormSchema';

const HOME_AWAY_OPTIONS: Option<HomeAway>[] = [
    { value: 'home', label: 'Home' },
    { value: 'away', label: 'Away' },
];

export function OpponentFields(): ReactElement {
    const { control } = useFormContext<GameFormValues>();
    return (
        <>
            <FormTextField
                control={control}
                name="opponent"
                label="Opponent"
                placeholder="Team name"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
            />
            <OpponentSuggestions />
            <Controller
                control={control}
                name="homeAway"
                render={({ field }) => (
                    <SegmentedControl
                        label="Home or away"
                        options={HOME_AWAY_OPTIONS}
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
        </>
    );
}

function OpponentSuggestions(): ReactElement | null {
    const { control, setValue } = useFormContext<GameFormValues>();
    const query = useWatch({ control, name: 'opponent' });
    const ownerId = useCurrentUser().id;
    const games = useAppSelector((state) => selectGames(state, ownerId));
    const opponents = useMemo(() => listOpponents(games), [games]);
    const suggestions = suggestOpponents(opponents, query);

    function selectOpponent(opponent: string): void {
        setValue('opponent', opponent, { shouldDirty: true, shouldValidate: true });
        Keyboard.dismiss();
    }

    if (suggestions.length === 0) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.suggestions}
            contentContainerStyle={styles.suggestionContent}
        >
            {suggestions.map((opponent) => (
                <ChoiceChip key={opponent} label={opponent} onPress={() => selectOpponent(opponent)} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    suggestions: { flexGrow: 0, marginHorizontal: -spacing.lg },
    suggestionContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
