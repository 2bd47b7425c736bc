import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { brandColors, MAX_CHROME_FONT_SCALE, radius, spacing } from '../../styles';

export function LiveChip(): ReactElement {
    return (
        <View style={styles.chip}>
            <View style={styles.dot} />
            <Text variant="labelMedium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.label}>
                LIVE
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
        backgroundColor: brandColors.live,
    },
    dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: brandColors.onLive },
    label: { color: brandColors.onLive },
});
