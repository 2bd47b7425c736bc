import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { TOOLBAR_WIDTH, type ToolbarPosition } from './calculateRinkLayout';
import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';
import { Icon, type IconName } from '../common';

export interface RinkTool {
    label: string;
    icon: IconName;
    onPress: () => void;
    /** When set, the tool has the switch role; otherwise it is a button. */
    isChecked?: boolean;
}

const ToolButton = memo(function ToolButton({
    label,
    icon,
    onPress,
    isChecked,
    position,
}: RinkTool & { position: ToolbarPosition }): ReactElement {
    const { colors } = useAppTheme();
    const foreground = isChecked ? colors.onPrimary : colors.primary;
    const isLabelInside = position === 'bottom';
    const labelText = (
        <Text
            variant={isLabelInside ? 'labelMedium' : 'labelSmall'}
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.label, { color: isLabelInside ? foreground : colors.onSurfaceVariant }]}
        >
            {label}
        </Text>
    );

    return (
        <Pressable
            role={isChecked === undefined ? 'button' : 'switch'}
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => onPress()}
            style={({ pressed }) => [isLabelInside ? styles.rowButton : styles.columnButton, pressed && styles.pressed]}
        >
            <View style={[styles.pill, { backgroundColor: isChecked ? colors.primary : colors.primaryContainer }]}>
                <Icon name={icon} color={foreground} size={20} />
                {isLabelInside && labelText}
            </View>
            {!isLabelInside && labelText}
        </Pressable>
    );
});

export function RinkToolbar({ tools, position }: { tools: RinkTool[]; position: ToolbarPosition }): ReactElement {
    return (
        <View style={styles[position]}>
            {tools.map((tool, index) => (
                <ToolButton key={index} {...tool} position={position} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    right: { position: 'absolute', top: 0, right: 0, bottom: 0, width: TOOLBAR_WIDTH, justifyContent: 'flex-end' },
    bottom: {
        position: 'absolute',
        bottom: spacing.sm,
        gap: spacing.sm,
        left: spacing.lg,
        right: spacing.lg,
        flexDirection: 'row',
        justifyContent: 'flex-end',
    },
    columnButton: { height: 68, flexShrink: 1, alignItems: 'center', gap: 2 },
    rowButton: { flexGrow: 1, maxWidth: 160 },
    pressed: { opacity: 0.6 },
    pill: {
        minWidth: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        borderRadius: radius.pill,
    },
    label: { textAlign: 'center' },
});
