import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionHeader } from './SectionHeader';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { MAX_CONTENT_WIDTH, radius, spacing, useAppTheme } from '../../styles';

interface BottomSheetProps extends PropsWithChildren {
    title: string;
    onDismiss: () => void;
    dismissLabel?: string;
    /** Controls pinned below the scrolling content. */
    footer?: ReactNode;
}

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 160;

/** A modal sheet, open while it is mounted. The backdrop and Android's back button dismiss it. It does not avoid the keyboard. */
export function BottomSheet({ title, onDismiss, dismissLabel = 'Close', footer, children }: BottomSheetProps): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const maxHeight = height - insets.top - spacing.xxl;
    const isReducedMotion = useReducedMotion();
    const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

    useEffect(() => {
        Keyboard.dismiss();
        Animated.timing(translateY, {
            toValue: 0,
            duration: isReducedMotion ? 0 : SLIDE_DURATION_MS,
            useNativeDriver: true,
        }).start();
    }, [isReducedMotion, translateY]);

    return (
        <Portal>
            <Modal
                visible
                onDismiss={onDismiss}
                overlayAccessibilityLabel="Dismiss"
                style={styles.modal}
                // On iOS, Paper applies width and maxWidth to different views, so the width is calculated here.
                contentContainerStyle={{ width: Math.min(width, MAX_CONTENT_WIDTH) }}
            >
                <Animated.View
                    role="dialog"
                    aria-label={title}
                    style={[
                        styles.sheet,
                        {
                            maxHeight,
                            backgroundColor: colors.surface,
                            paddingBottom: insets.bottom + spacing.lg,
                            transform: [{ translateY }],
                        },
                    ]}
                >
                    <SectionHeader title={title} action={{ label: dismissLabel, onPress: onDismiss }} />
                    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                    {footer}
                </Animated.View>
            </Modal>
        </Portal>
    );
}

const styles = StyleSheet.create({
    modal: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0 },
    sheet: { gap: spacing.md, padding: spacing.lg, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
    content: { gap: spacing.md },
});
