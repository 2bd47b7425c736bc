import { convertBoundsToPercentages, formatSavePercentage, type HeatMapCell, type Rectangle, RINK } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatCount } from '../../formatting';
import { MAX_CHROME_FONT_SCALE, radius, spacing, useAppTheme } from '../../styles';
import { Figure, Overline } from '../common';

/** The totals of `cell`, above it, or below it in the top row. Screen readers get them from the cell's own label. */
export function HeatMapCallout({ cell, viewBox }: { cell: HeatMapCell; viewBox: Rectangle }): ReactElement {
    const { colors } = useAppTheme();
    const { bounds } = cell;
    const isTopRow = bounds.y - viewBox.y < bounds.height;
    const adjacentRow = {
        x: 0,
        width: RINK.width,
        y: bounds.y + (isTopRow ? bounds.height : -bounds.height),
        height: bounds.height,
    };

    return (
        <View aria-hidden style={[styles.row, isTopRow && styles.rowBelowCell, convertBoundsToPercentages(adjacentRow, viewBox)]}>
            {/* The two spacers keep the callout over the cell's column and inside the rink. */}
            <View style={{ flex: bounds.x }} />
            <View style={[styles.callout, { backgroundColor: colors.scoreboard, borderColor: colors.boards }]}>
                <View style={styles.percentage}>
                    <Figure size={24} color={colors.accent}>
                        {formatSavePercentage(cell.saves, cell.shots)}
                    </Figure>
                    <Overline color={colors.onScoreboardVariant}>Save %</Overline>
                </View>
                <Text variant="labelMedium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={{ color: colors.onScoreboard }}>
                    {formatCount(cell.shots, 'shot')} · {formatCount(cell.goalsAgainst, 'goal')}
                </Text>
            </View>
            <View style={{ flex: RINK.width - bounds.x - bounds.width }} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { position: 'absolute', flexDirection: 'row', alignItems: 'flex-end', padding: spacing.xs, pointerEvents: 'none' },
    rowBelowCell: { alignItems: 'flex-start' },
    callout: {
        alignItems: 'center',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radius.control,
        borderWidth: 1,
    },
    percentage: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
