import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppSelector } from '../../state/hooks';
import { selectHasWriteFailed } from '../../state/persistence';
import { selectCurrentUser } from '../../state/session';
import { selectIsOffline } from '../../state/sync';
import { MAX_CHROME_FONT_SCALE, spacing, useAppTheme } from '../../styles';

const OFFLINE_MESSAGES = {
    goaltender: 'Offline – changes saved on this device',
    viewer: 'Offline – showing games saved on this device',
};
const WRITE_FAILURE_MESSAGE = 'Can’t save on this device. Free up some storage and keep the app open.';

/** The offline banner. A storage failure replaces it, because the changes are then not saved. It ignores touches. */
export const SyncBanner = memo(function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
    const { colors } = useAppTheme();
    const role = useAppSelector((state) => selectCurrentUser(state)?.role);
    const isOffline = useAppSelector(selectIsOffline);
    const hasWriteFailed = useAppSelector(selectHasWriteFailed);
    if (!role || !(isOffline || hasWriteFailed)) {
        return null;
    }

    const { message, backgroundColor, color } = hasWriteFailed
        ? { message: WRITE_FAILURE_MESSAGE, backgroundColor: colors.goal, color: colors.onOutcome }
        : { message: OFFLINE_MESSAGES[role], backgroundColor: colors.accentContainer, color: colors.onAccentContainer };

    return (
        <View aria-live={hasWriteFailed ? 'assertive' : 'polite'} style={[styles.banner, { backgroundColor }, style]}>
            <Text variant="labelMedium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={[styles.message, { color }]}>
                {message}
            </Text>
        </View>
    );
});

const styles = StyleSheet.create({
    banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, pointerEvents: 'none' },
    message: { fontSize: 13, textAlign: 'center' },
});
