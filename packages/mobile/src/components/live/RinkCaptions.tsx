import { RINK } from '@creasebook/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { NET_LABEL_HEIGHT, type RinkLayout } from './calculateRinkLayout';
import { MAX_CHROME_FONT_SCALE, spacing, useAppTheme } from '../../styles';
import { SecondaryText } from '../common';

const NARROW_RINK_WIDTH = 180;

export const NetLabel = memo(function NetLabel({ goaltenderName }: { goaltenderName: string }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.netLabelRow}>
            <Text
                variant="labelSmall"
                numberOfLines={1}
                ellipsizeMode="middle"
                allowFontScaling={false}
                style={[styles.netLabel, { color: colors.onSurfaceVariant }]}
            >
                {goaltenderName}’s net
            </Text>
        </View>
    );
});

/** Text on the ice just inside the own blue line. Touches pass through it. */
export function RinkHint({ text, layout }: { text: string; layout: RinkLayout }): ReactElement {
    return (
        <View style={[styles.hint, { top: (RINK.blueLineY - layout.viewBox.y) * layout.pointsPerFoot }]}>
            <SecondaryText
                variant={layout.frame.width < NARROW_RINK_WIDTH ? 'bodySmall' : 'bodyLarge'}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.hintText}
            >
                {text}
            </SecondaryText>
        </View>
    );
}

const styles = StyleSheet.create({
    netLabelRow: { marginHorizontal: -spacing.xl },
    netLabel: { lineHeight: NET_LABEL_HEIGHT, textAlign: 'center' },
    hint: { position: 'absolute', left: 0, right: 0, aspectRatio: 3, justifyContent: 'center', pointerEvents: 'none' },
    hintText: { textAlign: 'center' },
});
