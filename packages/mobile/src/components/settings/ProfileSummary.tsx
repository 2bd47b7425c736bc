import type { User } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SettingsLink } from './SettingsLink';
import { formatCount } from '../../formatting';
import { useAppSelector } from '../../state/hooks';
import { selectDeviceUsers } from '../../state/session';
import { spacing } from '../../styles';
import { ROLE_LABELS } from '../auth';
import { Avatar, RowGroup, SecondaryText } from '../common';

export function ProfileSummary({ user }: { user: User }): ReactElement {
    const profileCount = useAppSelector(selectDeviceUsers).length;
    return (
        <RowGroup>
            <View style={styles.identity}>
                <Avatar name={user.displayName} size={56} />
                <View style={styles.text}>
                    <Text variant="titleLarge">{user.displayName}</Text>
                    <SecondaryText>{ROLE_LABELS[user.role]}</SecondaryText>
                </View>
            </View>
            <SettingsLink icon="pencil-outline" title="Change name" href="/settings/name" />
            <SettingsLink
                icon="account-switch-outline"
                title="Switch profile"
                description={
                    profileCount > 1 ? `${formatCount(profileCount, 'profile')} on this phone` : 'Add a goaltender or a viewer'
                }
                href="/profiles"
            />
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
    text: { flex: 1 },
});
