import type { Badge } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BadgeArt } from './BadgeArt';
import { formatBadgeName } from '../../state/achievements';
import { spacing } from '../../styles';
import { AppButton, Overline, SecondaryText } from '../common';

interface BadgeHighlightProps {
    badge: Badge;
    overline: string;
    overlineColor?: string;
    description?: string;
    buttonVariant: 'accent' | 'outlined';
    onShare: () => void;
}

const MIN_TEXT_WIDTH = 90;

/** A row for one earned badge. With large text, the button wraps below the name. */
export function BadgeHighlight({
    badge,
    overline,
    overlineColor,
    description,
    buttonVariant,
    onShare,
}: BadgeHighlightProps): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.row}>
            <BadgeArt badge={badge} width={56} />
            <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
                <Overline color={overlineColor}>{overline}</Overline>
                <Text variant="titleMedium">{formatBadgeName(badge)}</Text>
                {description !== undefined && <SecondaryText>{description}</SecondaryText>}
            </View>
            <AppButton
                compact
                variant={buttonVariant}
                label="Share"
                accessibilityLabel={`Share ${formatBadgeName(badge)}`}
                onPress={onShare}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    button: { paddingHorizontal: spacing.lg },
});
