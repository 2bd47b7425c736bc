import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shallowEqual } from 'react-redux';

import { formatNumber } from '../../formatting';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPendingCount, selectSyncProblems } from '../../state/records';
import { selectCurrentUserId } from '../../state/session';
import { selectHasSyncFailed, selectIsOffline, selectIsSyncing, syncNow } from '../../state/sync';
import type { RootState } from '../../state/types';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';
import { Icon, type IconName } from '../common';

function selectChipContent(state: RootState): { label: string; icon: IconName } {
    const userId = selectCurrentUserId(state);
    const pendingCount = userId === null ? 0 : selectPendingCount(state, userId);
    const pendingLabel = pendingCount > 0 ? `${formatNumber(pendingCount)} to sync` : undefined;

    // A request to an unreachable server can last until its timeout, so an offline retry is not labelled "Syncing".
    if (selectIsOffline(state)) {
        return { label: pendingLabel ?? 'Offline', icon: selectIsSyncing(state) ? 'cloud-sync-outline' : 'cloud-off-outline' };
    }
    if (selectIsSyncing(state)) {
        return { label: 'Syncing', icon: 'cloud-sync-outline' };
    }
    if (selectHasSyncFailed(state) || (pendingCount > 0 && selectSyncProblems(state).length > 0)) {
        return { label: pendingLabel ?? 'Not synced', icon: 'cloud-alert-outline' };
    }
    return pendingLabel ? { label: pendingLabel, icon: 'cloud-upload-outline' } : { label: 'Synced', icon: 'cloud-check-outline' };
}

/** The sync state of the active profile, for a scoreboard header. Pressing it syncs at once. */
export const SyncChip = memo(function SyncChip(): ReactElement {
    const { colors } = useAppTheme();
    const dispatch = useAppDispatch();
    const { label, icon } = useAppSelector(selectChipContent, shallowEqual);

    return (
        <Pressable
            role="button"
            aria-label={label}
            accessibilityHint="Syncs now"
            onPress={() => dispatch(syncNow())}
            style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
        >
            <View style={[styles.chip, { backgroundColor: colors.scoreboardControl }]}>
                <Icon name={icon} color={colors.onScoreboard} size={16} />
                <Text variant="labelMedium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={{ color: colors.onScoreboard }}>
                    {label}
                </Text>
            </View>
        </Pressable>
    );
});

const styles = StyleSheet.create({
    touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.6 },
    chip: {
        minHeight: 28,
        minWidth: 88,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        borderRadius: radius.pill,
    },
});
