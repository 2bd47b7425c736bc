import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getColumnStyle } from './columnStyle';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { MAX_CONTENT_WIDTH, spacing, useAppTheme } from '../../styles';
import { SyncBanner } from '../sync';

export interface ScreenFrameProps extends ScreenHeaderProps {
    /** Controls pinned below the body and above the keyboard. */
    footer?: ReactNode;
    /** A button over the bottom right corner of the body. */
    floatingAction?: ReactNode;
    /** Omits the offline and storage banner, for a screen that shows no records. */
    hideSyncBanner?: boolean;
}

/** The header, sync banner, safe areas and keyboard avoidance around a body that does not scroll. */
export function ScreenFrame({
    footer,
    floatingAction,
    hideSyncBanner,
    children,
    ...headerProps
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const bottomInset = isAboveTabBar ? 0 : insets.bottom;
    const { width } = useWindowDimensions();
    const columnMargin = headerProps.wide ? 0 : Math.max(0, (width - MAX_CONTENT_WIDTH) / 2);

    return (
        // Android draws edge to edge and does not resize the window, so both platforms pad. The keyboard covers the bottom inset.
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={[styles.fill, { backgroundColor: colors.background }]}
        >
            <ScreenHeader {...headerProps} />
            {!hideSyncBanner && <SyncBanner />}
            <View style={styles.fill}>
                {children}
                {floatingAction ? (
                    <View style={[styles.floatingAction, { marginRight: columnMargin }]}>{floatingAction}</View>
                ) : null}
            </View>
            {footer ? (
                <View
                    style={[
                        styles.footer,
                        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: bottomInset },
                    ]}
                >
                    <View style={[getColumnStyle(headerProps.wide), styles.footerContent]}>{footer}</View>
                </View>
            ) : (
                <View style={{ height: bottomInset }} />
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    floatingAction: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
    footer: { borderTopWidth: 1 },
    footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
