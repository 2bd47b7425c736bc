import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon, type IconName } from './Icon';
import { radius, spacing, useAppTheme } from '../../styles';

interface ToastOptions {
    description?: string;
    icon?: IconName;
    onPress?: () => void;
}

const TOAST_DURATION_MS = 3000;

/** Shows a short notice over the header and announces it to screen readers. */
export function showToast(message: string, { description, icon = 'check-circle-outline', onPress }: ToastOptions = {}): void {
    AccessibilityInfo.announceForAccessibility(description ? `${message}. ${description}` : message);
    Toast.show({
        type: 'notice',
        text1: message,
        text2: description,
        visibilityTime: TOAST_DURATION_MS,
        props: { icon },
        onPress: () => {
            Toast.hide();
            onPress?.();
        },
    });
}

function ToastContent({ text1, text2, props, isVisible, onPress }: ToastConfigParams<{ icon: IconName }>): ReactElement | null {
    const { colors } = useAppTheme();
    if (!isVisible) {
        return null;
    }
    const textStyle = { color: colors.inverseOnSurface };
    return (
        <Pressable
            role="status"
            onPress={onPress}
            style={[styles.toast, { backgroundColor: colors.inverseSurface, borderColor: colors.outline }]}
        >
            <Icon name={props.icon} color={colors.inversePrimary} />
            <View style={styles.text}>
                <Text variant="titleSmall" style={textStyle}>
                    {text1}
                </Text>
                {text2 ? (
                    <Text variant="bodyMedium" style={textStyle}>
                        {text2}
                    </Text>
                ) : null}
            </View>
        </Pressable>
    );
}

const TOAST_CONFIG: ToastConfig = { notice: (params) => <ToastContent {...params} /> };

export function ToastHost(): ReactElement {
    const insets = useSafeAreaInsets();
    return <Toast type="notice" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
    toast: {
        maxWidth: '90%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radius.card,
        borderWidth: 1,
    },
    text: { flexShrink: 1 },
});
