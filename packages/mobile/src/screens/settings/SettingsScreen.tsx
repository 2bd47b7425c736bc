import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { Icon, ListRow, RowGroup, SecondaryText, SectionHeader } from '../../components/common';
import { Screen } from '../../components/layout';
import { NotificationSettings } from '../../components/notifications';
import { CatchingHandSetting, ProfileSummary, RecoveryEmailNotice, SettingsLink, SignOutSheet } from '../../components/settings';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing, useAppTheme } from '../../styles';

export function SettingsScreen(): ReactElement {
    const { colors } = useAppTheme();
    const user = useCurrentUser();
    const isGoaltender = user.role === 'goaltender';
    const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

    return (
        <Screen title="Settings">
            <ProfileSummary user={user} />
            <RecoveryEmailNotice />
            {isGoaltender && <CatchingHandSetting />}

            <NotificationSettings />

            <SectionHeader title="Account and data" />
            <RowGroup>
                <SettingsLink
                    icon="email-outline"
                    title="Recovery email"
                    description={user.email ?? 'Not added'}
                    href="/settings/email"
                />
                <SettingsLink icon="cellphone" title="Signed-in phones" href="/settings/devices" />
                {isGoaltender && <SettingsLink icon="table-arrow-right" title="Export to a spreadsheet" href="/settings/export" />}
                <SettingsLink icon="lock-outline" title="Your data and privacy" href="/settings/privacy" />
            </RowGroup>
            <RowGroup>
                <ListRow
                    title="Sign out"
                    leading={<Icon name="logout" color={colors.primary} />}
                    onPress={() => setIsSignOutSheetOpen(true)}
                />
                <SettingsLink destructive icon="trash-can-outline" title="Delete account" href="/settings/delete" />
            </RowGroup>
            <SecondaryText style={styles.version}>{`Creasebook ${version}`}</SecondaryText>

            {isSignOutSheetOpen && <SignOutSheet onDismiss={() => setIsSignOutSheetOpen(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    version: { textAlign: 'center', marginVertical: spacing.sm },
});
