import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Icon } from './Icon';
import { SecondaryText } from './Typography';
import { spacing, useAppTheme } from '../../styles';

interface ListRowProps {
    title: string;
    description?: string;
    leading?: ReactNode;
    /** Must not contain a control when `onPress` is set: screen readers cannot reach a nested one. */
    trailing?: ReactNode;
    onPress?: () => void;
    showChevron?: boolean;
    destructive?: boolean;
    accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
    const { title, description, leading, trailing, onPress, showChevron, destructive, accessibilityLabel } = props;
    const { colors } = useAppTheme();

    const content = (
        <View style={styles.row}>
            {leading}
            <View style={styles.text}>
                <Text variant="titleSmall" numberOfLines={2} style={destructive && { color: colors.error }}>
                    {title}
                </Text>
                {description !== undefined && <SecondaryText>{description}</SecondaryText>}
            </View>
            {trailing}
            {showChevron && <Icon name="chevron-right" color={colors.onSurfaceVariant} />}
        </View>
    );

    if (!onPress) {
        return content;
    }
    return (
        <TouchableRipple role="button" aria-label={accessibilityLabel} onPress={() => onPress()}>
            {content}
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
});
