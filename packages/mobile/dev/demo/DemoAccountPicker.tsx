import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DEMO_ACCOUNTS, type DemoAccount } from './demoAccounts';
import { BottomSheet, HeaderButton, ListRow, RowGroup, showToast } from '../../src/components/common';
import { useAppDispatch, useAppSelector } from '../../src/state/hooks';
import { selectSessionStatus, signInWithSecret } from '../../src/state/session';
import { brandColors, radius, spacing } from '../../src/styles';

/** A button in the top right corner, shown only while signed out, that signs in to a seeded account. */
export function DemoAccountPicker(): ReactElement | null {
    const dispatch = useAppDispatch();
    const sessionStatus = useAppSelector(selectSessionStatus);
    const insets = useSafeAreaInsets();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    if (sessionStatus !== 'signedOut') {
        return null;
    }

    async function signInToAccount(account: DemoAccount): Promise<void> {
        setIsSheetOpen(false);
        try {
            await dispatch(signInWithSecret(account.deviceSecret, account.profile));
        } catch (error) {
            showToast('Demo sign-in failed', { description: String(error), icon: 'alert-circle-outline' });
        }
    }

    return (
        <View style={[styles.button, { top: insets.top + spacing.sm }]}>
            <HeaderButton icon="flask-outline" label="Demo accounts" onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && (
                <BottomSheet title="Demo accounts" onDismiss={() => setIsSheetOpen(false)}>
                    <RowGroup>
                        {DEMO_ACCOUNTS.map((account) => (
                            <ListRow
                                key={account.deviceSecret}
                                showChevron
                                title={account.profile.displayName}
                                description={account.description}
                                onPress={() => void signInToAccount(account)}
                            />
                        ))}
                    </RowGroup>
                </BottomSheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    button: { position: 'absolute', right: spacing.sm, borderRadius: radius.pill, backgroundColor: brandColors.scoreboardControl },
});
