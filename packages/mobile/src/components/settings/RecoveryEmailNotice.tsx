import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectFinalGames } from '../../state/records';
import { AppButton, Notice } from '../common';

/** Renders nothing once the account has a recovery email. */
export function RecoveryEmailNotice(): ReactElement | null {
    const { email, role } = useCurrentUser();
    if (email !== null) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon="shield-alert-outline"
            title="This account exists only through this phone"
            message={
                role === 'goaltender'
                    ? 'Add a recovery email, so a lost or new phone doesn’t cost you your games.'
                    : 'Add a recovery email, so a new phone doesn’t need new invite codes.'
            }
        >
            <AppButton compact variant="outlined" label="Add recovery email" onPress={() => router.navigate('/settings/email')} />
        </Notice>
    );
}

/** The notice on Home, where it appears from the first final game on. */
export function RecoveryEmailCard(): ReactElement | null {
    const userId = useCurrentUser().id;
    const finalGames = useFocusedSelector((state) => selectFinalGames(state, userId));
    return finalGames.length > 0 ? <RecoveryEmailNotice /> : null;
}
