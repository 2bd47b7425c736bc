import { formatGoalsAgainstAverage, formatSavePercentage, type Game, type Season, summarizeGames } from '@creasebook/shared';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { formatNumber } from '../../formatting';
import { radius, spacing, useAppTheme } from '../../styles';
import { Figure, Icon, Overline, SecondaryText } from '../common';
import { formatSeasonDates } from './seasonDescriptions';

interface SeasonRowProps {
    season: Season;
    /** The season's games of every status. */
    games?: readonly Game[];
    isCurrent: boolean;
}

export const SeasonRow = memo(function SeasonRow({ season, games = [], isCurrent }: SeasonRowProps): ReactElement {
    const { colors } = useAppTheme();
    const summary = summarizeGames(games);
    const figures = [
        { label: games.length === 1 ? 'game' : 'games', value: formatNumber(games.length) },
        { label: summary.shots === 1 ? 'shot' : 'shots', value: formatNumber(summary.shots) },
        { label: 'GAA', value: formatGoalsAgainstAverage(summary.goalsAgainstAverage) },
        { label: 'save %', value: formatSavePercentage(summary.saves, summary.shots) },
    ];
    const nameLabel = isCurrent ? `${season.name}, current season` : season.name;
    const labelParts = [nameLabel, formatSeasonDates(season), ...figures.map(({ label, value }) => `${value} ${label}`)];

    return (
        <TouchableRipple role="button" aria-label={labelParts.join(', ')} onPress={() => router.navigate(`/season/${season.id}`)}>
            <View style={styles.content}>
                <View>
                    <View style={styles.heading}>
                        <Text variant="titleMedium" style={styles.name}>
                            {season.name}
                        </Text>
                        {isCurrent && (
                            <View style={[styles.chip, { backgroundColor: colors.accentContainer }]}>
                                <Overline color={colors.onAccentContainer}>Current</Overline>
                            </View>
                        )}
                        <Icon name="chevron-right" color={colors.onSurfaceVariant} />
                    </View>
                    <SecondaryText>{formatSeasonDates(season)}</SecondaryText>
                </View>
                <View style={styles.figures}>
                    {figures.map(({ label, value }) => (
                        <View key={label} style={styles.figure}>
                            <Figure size={28}>{value}</Figure>
                            <Overline>{label}</Overline>
                        </View>
                    ))}
                </View>
            </View>
        </TouchableRipple>
    );
});

const styles = StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.lg },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.xs },
    name: { flex: 1 },
    chip: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.pill },
    figures: { flexDirection: 'row' },
    figure: { flex: 1 },
});
