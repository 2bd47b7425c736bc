import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ComparisonRow } from './buildComparison';
import { MAX_CHROME_FONT_SCALE, spacing, useAppTheme } from '../../styles';
import { Card, Figure, Overline, SecondaryText, SectionHeader } from '../common';

/** "GAA: 3.35 versus 2.64, 0.71 better" */
function describeRow({ label, left, right, difference }: ComparisonRow): string {
    return `${label}: ${left.text} versus ${right.text}${difference ? `, ${difference.text}` : ''}`;
}

function RowDetails({ row: { left, right, difference } }: { row: ComparisonRow }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.details}>
            <SecondaryText variant="bodySmall" style={styles.leftCell}>
                {left.caption}
            </SecondaryText>
            <Text
                variant="labelMedium"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={{ color: difference?.isBetter ? colors.win : colors.onSurfaceVariant }}
            >
                {difference?.text}
            </Text>
            <SecondaryText variant="bodySmall" style={styles.rightCell}>
                {right.caption}
            </SecondaryText>
        </View>
    );
}

export function ComparisonTable({ title, rows }: { title?: string; rows: ComparisonRow[] }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Card style={[styles.card, title !== undefined && styles.titledCard]}>
            {title !== undefined && <SectionHeader title={title} />}
            {rows.map((row, index) => (
                <View
                    key={row.label}
                    accessible
                    role="group"
                    aria-label={describeRow(row)}
                    style={[styles.row, index > 0 && styles.dividedRow, { borderColor: colors.outlineVariant }]}
                >
                    <Figure
                        size={26}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        color={colors.onSurfaceVariant}
                        style={styles.leftCell}
                    >
                        {row.left.text}
                    </Figure>
                    <Overline>{row.label}</Overline>
                    <Figure size={26} numberOfLines={1} adjustsFontSizeToFit style={styles.rightCell}>
                        {row.right.text}
                    </Figure>
                    {(row.left.caption !== undefined || row.difference !== undefined) && <RowDetails row={row} />}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.xs },
    titledCard: { paddingTop: spacing.md },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs, paddingVertical: spacing.sm },
    dividedRow: { borderTopWidth: 1 },
    details: { width: '100%', flexDirection: 'row', gap: spacing.xs },
    leftCell: { flex: 1 },
    rightCell: { flex: 1, textAlign: 'right' },
});
