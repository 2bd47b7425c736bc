import type { Outcome } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { OUTCOME_LABELS } from '../../formatting';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';
import { Icon, type IconName } from '../common';

interface OutcomeButtonProps {
    outcome: Outcome;
    onPress: (outcome: Outcome) => void;
    label?: string;
    compact?: boolean;
    style?: StyleProp<ViewStyle>;
}

const OUTCOME_ICONS: Record<Outcome, IconName> = { save: 'hand-back-left', goal: 'alarm-light' };

export function OutcomeButton({
    outcome,
    onPress,
    label = OUTCOME_LABELS[outcome],
    compact,
    style,
}: OutcomeButtonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress(outcome)}
            style={({ pressed }) => [
                styles.button,
                compact && styles.compactButton,
                { backgroundColor: colors[outcome] },
                pressed && styles.pressed,
                style,
            ]}
        >
            <Icon name={OUTCOME_ICONS[outcome]} color={colors.onOutcome} size={compact ? 18 : 22} />
            <Text
                variant={compact ? 'titleSmall' : 'titleLarge'}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={{ color: colors.onOutcome }}
            >
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        height: 60,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.card,
    },
    compactButton: { height: MIN_TOUCH_TARGET, borderRadius: radius.control },
    pressed: { opacity: 0.8 },
});
