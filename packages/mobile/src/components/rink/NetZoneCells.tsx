import type { NetZone } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatCount, NET_ZONE_LABELS } from '../../formatting';
import { MAX_CHROME_FONT_SCALE, radius, spacing, useAppTheme } from '../../styles';
import { Figure } from '../common';

interface NetZoneCountProps {
    zone: NetZone;
    count: number;
    maxCount: number;
}

/** The zones with the most goals are emphasized. */
export function NetZoneCount({ zone, count, maxCount }: NetZoneCountProps): ReactElement {
    const { colors } = useAppTheme();
    const isMaximum = count > 0 && count === maxCount;
    const defaultColors =
        count > 0
            ? { background: colors.errorContainer, text: colors.onErrorContainer }
            : { background: colors.surfaceVariant, text: colors.onSurfaceVariant };
    const { background, text } = isMaximum ? { background: colors.goal, text: colors.onOutcome } : defaultColors;

    return (
        <View accessible role="group" aria-label={`${NET_ZONE_LABELS[zone]}: ${formatCount(count, 'goal')}`} style={styles.cell}>
            <View style={[styles.count, { backgroundColor: background }]}>
                <Figure color={text}>{count}</Figure>
            </View>
            <Text variant="labelSmall" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.label}>
                {NET_ZONE_LABELS[zone]}
            </Text>
        </View>
    );
}

interface NetZoneOptionProps {
    zone: NetZone;
    isSelected: boolean;
    onPress: () => void;
}

export function NetZoneOption({ zone, isSelected, onPress }: NetZoneOptionProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role="checkbox"
            aria-label={NET_ZONE_LABELS[zone]}
            aria-checked={isSelected}
            onPress={onPress}
            style={({ pressed }) => [styles.option, pressed && styles.pressed]}
        >
            <View style={[styles.cell, { backgroundColor: isSelected ? colors.goal : colors.primaryContainer }]}>
                <Text
                    variant="labelSmall"
                    allowFontScaling={false}
                    style={[styles.label, { color: isSelected ? colors.onOutcome : colors.primary }]}
                >
                    {NET_ZONE_LABELS[zone]}
                </Text>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, borderRadius: spacing.sm },
    count: {
        minWidth: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radius.pill,
    },
    option: { flex: 1, padding: 1.5 },
    pressed: { opacity: 0.6 },
    label: { textAlign: 'center' },
});
