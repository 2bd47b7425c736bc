import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
    postponePermissionPrompt,
    requestNotificationPermission,
    selectIsPermissionPromptVisible,
} from '../../state/notifications';
import { spacing } from '../../styles';
import { AppButton, Avatar, BottomSheet, SecondaryText } from '../common';

/** The explanation before the system's permission prompt. It opens itself when a reminder or an alert first needs it. */
export function PermissionPrompt(): ReactElement | null {
    const dispatch = useAppDispatch();
    const isVisible = useAppSelector(selectIsPermissionPromptVisible);
    const { submit: requestPermission } = useRequest(() => dispatch(requestNotificationPermission()));
    if (!isVisible) {
        return null;
    }

    return (
        <BottomSheet title="Never miss game day" dismissLabel="Not now" onDismiss={() => dispatch(postponePermissionPrompt())}>
            <View style={styles.explanation}>
                <Avatar icon="bell-ring-outline" size={56} />
                <SecondaryText variant="bodyLarge" style={styles.text}>
                    Creasebook can remind you before each game and tell you when a badge is earned.
                </SecondaryText>
            </View>
            <AppButton label="Turn on notifications" onPress={requestPermission} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginVertical: spacing.xs },
    text: { flex: 1 },
});
