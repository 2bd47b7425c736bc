import { ROLES } from '@creasebook/shared';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { StartRedirect } from './StartRedirect';
import { useStackOptions } from './useStackOptions';
import { PermissionPrompt } from '../components/notifications';
import { useAppSelector } from '../state/hooks';
import { selectCurrentUser } from '../state/session';

/** Every route in a group that is named after a role, such as `(goaltender)`, redirects users of the other role. */
export function SignedInStack(): ReactElement | null {
    const user = useAppSelector(selectCurrentUser);
    const screenOptions = useStackOptions();
    if (user === null) {
        return null;
    }

    const forbiddenGroups = ROLES.filter((role) => role !== user.role).map((role) => `(${role})/`);
    return (
        <>
            <Stack
                key={user.id}
                screenOptions={screenOptions}
                screenLayout={({ route, children }) =>
                    forbiddenGroups.some((group) => route.name.startsWith(group)) ? <StartRedirect /> : children
                }
            >
                <Stack.Screen name="(goaltender)/(tabs)" />
                {/* A tap near the left boards must not start the iOS back gesture. */}
                <Stack.Screen name="(goaltender)/game/[id]/live" options={{ gestureEnabled: false }} />
            </Stack>
            <PermissionPrompt />
        </>
    );
}
