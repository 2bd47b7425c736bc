import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../state/hooks';
import { selectDeviceUsers } from '../../state/session';
import { HeaderButton } from '../common';

/** The Settings button, and Switch profile on a device with several profiles. A first extra profile is added from Settings. */
export function ProfileHeaderActions(): ReactElement {
    const hasSeveralProfiles = useAppSelector(selectDeviceUsers).length > 1;
    return (
        <>
            {hasSeveralProfiles && (
                <HeaderButton icon="account-switch-outline" label="Switch profile" onPress={() => router.navigate('/profiles')} />
            )}
            <HeaderButton icon="cog-outline" label="Settings" onPress={() => router.navigate('/settings')} />
        </>
    );
}
