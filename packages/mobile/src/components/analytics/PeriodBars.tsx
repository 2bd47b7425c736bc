import { calculatePeriodTotals, formatSavePercentage, type GameWithShots } from '@creasebook/shared';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SeriesLegend } from './Legends';
import { formatCount, PERIOD_LABELS } from '../../formatting';
import { useIsTablet } from '../../hooks/useIsTablet';
import { MAX_CHROME_FONT_SCALE, spacing, useAppTheme } from '../../styles';
import { Card, Figure, SecondaryText, SectionHeader } from '../common';

const PHONE_MAX_BAR_HEIGHT = 150;
const TABLET_MAX_BAR_HEIGHT = 280;

/** A card with one bar per period: its height is the shot count, with the goals stacked on the saves. */
export function PeriodBars({ games }: { games: readonly GameWithShots[] }): ReactElement {
    const { colors } = useAppTheme();
    const periodTotals = useMemo(() => calculatePeriodTotals(games), [games]);
    const maxBarHeight = useIsTablet() ? TABLET_MAX_BAR_HEIGHT : PHONE_MAX_BAR_HEIGHT;
    const heightPerShot = maxBarHeight / Math.max(1, ...periodTotals.map((totals) => totals.shots));
    const summary = periodTotals
        .map(
            ({ key, saves, shots }) =>
                `${PERIOD_LABELS[key]} ${formatSavePercentage(saves, shots)} on ${formatCount(shots, 'shot')}`
        )
        .join(', ');

    return (
        <Card>
            <SectionHeader title="Save % by period" />
            <View accessible role="img" aria-label={summary} style={styles.columns}>
                {periodTotals.map(({ key, shots, saves, goalsAgainst }) => (
                    <View key={key} style={styles.column}>
                        <Figure size={26}>{formatSavePercentage(saves, shots)}</Figure>
                        <View style={styles.bar}>
                            {goalsAgainst > 0 && (
                                <View style={{ height: goalsAgainst * heightPerShot, backgroundColor: colors.goal }} />
                            )}
                            {saves > 0 && <View style={{ height: saves * heightPerShot, backgroundColor: colors.save }} />}
                        </View>
                        <View style={[styles.axisLabel, { borderColor: colors.outlineVariant }]}>
                            <Text variant="titleSmall">{PERIOD_LABELS[key]}</Text>
                            <SecondaryText
                                variant="bodySmall"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                            >
                                {formatCount(shots, 'shot')}
                            </SecondaryText>
                        </View>
                    </View>
                ))}
            </View>
            <SeriesLegend
                entries={[
                    { label: 'Saves', color: colors.save, shape: 'square' },
                    { label: 'Goals (on top)', color: colors.goal, shape: 'square' },
                ]}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, alignItems: 'center' },
    bar: {
        width: '60%',
        maxWidth: 72,
        gap: 2,
        marginTop: spacing.xs,
        overflow: 'hidden',
        borderTopLeftRadius: 6,
        borderTopRightRadius: 6,
    },
    axisLabel: { alignSelf: 'stretch', alignItems: 'center', paddingTop: spacing.sm, borderTopWidth: 1 },
});
