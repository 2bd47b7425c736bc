import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ComparisonRow, ComparisonValue } from './buildComparison';
import { MAX_CHROME_FONT_SCALE, spacing, useAppTheme } from '../../styles';
import { Card, Figure, Overline, SecondaryText, SectionHeader } from '../common';

/** "GAA: 3.35 versus 2.64, 0.71 better" */
function describeRow({ label, left, right, difference }: ComparisonRow): string {
    return `${label}: ${left.text} versus ${right.text}${difference ? `, ${difference.text}` : ''}`;
}

function ValueCell({ value, side }: { value: ComparisonValue; side: 'left' | 'right' }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles[side]}>
            <Figure
                size={26}
                numberOfLines={1}
                adjustsFontSizeToFit
                color={side === 'left' ? colors.onSurfaceVariant : colors.onSurface}
            >
                {value.text}
            </Figure>
            {value.caption !== undefined && <SecondaryText variant="bodySmall">{value.caption}</SecondaryText>}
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
                    <ValueCell value={row.left} side="left" />
                    <View style={styles.label}>
                        <Overline>{row.label}</Overline>
                        {row.difference && (
                            <Text
                                variant="labelMedium"
                                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                                style={{ color: row.difference.isBetter ? colors.win : colors.onSurfaceVariant }}
                            >
                                {row.difference.text}
                            </Text>
                        )}
                    </View>
                    <ValueCell value={row.right} side="right" />
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.xs },
    titledCard: { paddingTop: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
    dividedRow: { borderTopWidth: 1 },
    label: { alignItems: 'center', gap: 2 },
    left: { flex: 1, alignItems: 'flex-start' },
    right: { flex: 1, alignItems: 'flex-end' },
});
