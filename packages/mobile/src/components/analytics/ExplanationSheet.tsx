import {
    formatGoalsAgainstAverage,
    formatSavePercentage,
    type GameWithShots,
    getRegulationMinutes,
    summarizeGames,
} from '@creasebook/shared';
import { uniq } from 'es-toolkit';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatCount } from '../../formatting';
import { radius, spacing, useAppTheme } from '../../styles';
import { BottomSheet, SecondaryText } from '../common';

function buildSavePercentageExample(games: readonly GameWithShots[]): string | undefined {
    const { saves, shots } = summarizeGames(games);
    return shots === 0
        ? undefined
        : `${formatCount(saves, 'save')} ÷ ${formatCount(shots, 'shot')} = ${formatSavePercentage(saves, shots)}`;
}

function buildAverageExample(games: readonly GameWithShots[]): string | undefined {
    const { goalsAgainst, minutesPlayed, goalsAgainstAverage } = summarizeGames(games);
    if (goalsAgainstAverage === null) {
        return undefined;
    }
    const average = formatGoalsAgainstAverage(goalsAgainstAverage);
    const gameLengths = uniq(games.map(getRegulationMinutes));
    if (gameLengths.length > 1) {
        const lengthRange = `${Math.min(...gameLengths)} to ${Math.max(...gameLengths)} minutes`;
        return `These games ran ${lengthRange}. Each goal counts with its own game’s length, which gives ${average}.`;
    }
    return `${formatCount(goalsAgainst, 'goal')} × ${gameLengths[0]} minutes ÷ ${formatCount(minutesPlayed, 'minute')} played = ${average}`;
}

function Definition({ term, example, children }: PropsWithChildren<{ term: string; example?: string }>): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.definition}>
            <Text variant="titleSmall" role="heading">
                {term}
            </Text>
            <SecondaryText>{children}</SecondaryText>
            {example !== undefined && (
                <View style={[styles.example, { backgroundColor: colors.primaryContainer }]}>
                    <Text variant="labelLarge">{example}</Text>
                </View>
            )}
        </View>
    );
}

/** Explains the statistics, with `games` as the worked example. */
export function ExplanationSheet({ games, onDismiss }: { games: readonly GameWithShots[]; onDismiss: () => void }): ReactElement {
    return (
        <BottomSheet title="How the numbers work" onDismiss={onDismiss}>
            <Definition term="Save percentage" example={buildSavePercentageExample(games)}>
                Saves divided by shots on goal. Higher is better, and 1.000 means every shot was stopped.
            </Definition>
            <Definition term="Goals-against average (GAA)" example={buildAverageExample(games)}>
                Goals allowed per full game. It uses each game’s own length, not the 60 minutes of a pro game. Lower is better.
            </Definition>
            <Definition term="Zones">
                In close is in front of the net, up to 29 ft out. Mid range reaches 43 ft. Everything else is far or wide.
            </Definition>
            <Definition term="What counts">
                Finished games only. Shootout attempts and empty-net goals aren’t logged. The record is the team’s wins, losses,
                ties and overtime losses.
            </Definition>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    definition: { gap: spacing.xs, marginBottom: spacing.xs },
    example: { marginTop: spacing.xs, padding: spacing.md, borderRadius: radius.control },
});
