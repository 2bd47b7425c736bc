import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from './useStackOptions';
import { NotificationTapHandler } from '../components/notifications';
import { useAppSelector } from '../state/hooks';
import { selectSessionStatus } from '../state/session';

/** The other `(auth)` routes have no guard, because a signed-in user opens them to add a profile. */
export function RootStack(): ReactElement {
    const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
    const screenOptions = useStackOptions();
    return (
        <>
            <Stack screenOptions={screenOptions}>
                <Stack.Screen name="index" />
                <Stack.Protected guard={isSignedIn}>
                    <Stack.Screen name="(app)" options={{ animation: 'none' }} />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                    <Stack.Screen name="(auth)/sign-in" options={{ animation: 'none' }} />
                </Stack.Protected>
            </Stack>
            <NotificationTapHandler />
        </>
    );
}
