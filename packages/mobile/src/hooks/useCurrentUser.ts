import type { User } from '@creasebook/shared';
import { useState } from 'react';

import { useAppSelector } from '../state/hooks';
import { selectCurrentUser } from '../state/session';

/** Returns the active profile's user. After a sign-out it keeps the last one, for the renders before the screen unmounts. */
export function useCurrentUser(): User {
    const currentUser = useAppSelector(selectCurrentUser);
    const [lastUser, setLastUser] = useState(currentUser);
    if (currentUser !== null && currentUser !== lastUser) {
        setLastUser(currentUser);
    }

    const user = currentUser ?? lastUser;
    if (user === null) {
        throw new Error('useCurrentUser was called outside the signed-in routes');
    }
    return user;
}
