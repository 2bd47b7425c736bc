import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '../state/hooks';
import { selectCurrentUser } from '../state/session';

const START_ROUTES = { goaltender: '/home', viewer: '/viewer' };

export function StartRedirect(): ReactElement {
    const role = useAppSelector((state) => selectCurrentUser(state)?.role);
    return <Redirect href={role ? START_ROUTES[role] : '/sign-in'} />;
}
