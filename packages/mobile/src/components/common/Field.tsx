import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from './Typography';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { spacing, useAppTheme } from '../../styles';

export interface FieldProps {
    label: string;
    error?: string;
    /** Shown below the control while there is no `error`. */
    hint?: string;
    style?: StyleProp<ViewStyle>;
}

/** The label, error and hint around a form control. */
export function Field({ label, error, hint, style, children }: PropsWithChildren<FieldProps>): ReactElement {
    const { colors } = useAppTheme();
    useErrorAnnouncement(error);
    return (
        <View style={[styles.field, style]}>
            <Text variant="labelLarge">{label}</Text>
            {children}
            {error ? (
                <SecondaryText role="alert" accessibilityLiveRegion="polite" color={colors.error}>
                    {error}
                </SecondaryText>
            ) : null}
            {hint && !error ? <SecondaryText>{hint}</SecondaryText> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
});
