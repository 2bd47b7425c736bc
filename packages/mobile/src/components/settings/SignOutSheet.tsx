import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { formatCount } from '../../formatting';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequest } from '../../hooks/useRequest';
import { signOut } from '../../state/account';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPendingCount } from '../../state/records';
import { RequestErrorNotice } from '../auth';
import { AppButton, BottomSheet, Notice, SecondaryText } from '../common';

export function SignOutSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const { id: userId, displayName, email } = useCurrentUser();
    const pendingCount = useAppSelector((state) => selectPendingCount(state, userId));
    const [hasSyncFailed, setHasSyncFailed] = useState(false);
    const isWarningShown = hasSyncFailed && pendingCount > 0;

    const { submit, isSubmitting, error } = useRequest(async () => {
        const result = await dispatch(signOut({ allowPendingChanges: isWarningShown }));
        setHasSyncFailed(result === 'changesPending');
    });

    function openRecoveryEmail(): void {
        onDismiss();
        router.navigate('/settings/email');
    }

    return (
        <BottomSheet title={`Sign out ${displayName}?`} dismissLabel="Cancel" onDismiss={onDismiss}>
            <SecondaryText variant="bodyLarge">
                {email === null
                    ? 'With no recovery email, this phone is the only way back in. So it keeps its access, and anyone using it can sign in again with one tap.'
                    : `To sign in again, you’ll need a code sent to ${email}.`}
            </SecondaryText>
            {isWarningShown && (
                <Notice
                    tone="warning"
                    title={`${formatCount(pendingCount, 'change')} couldn’t be synced`}
                    message="Unsynced changes stay on this phone only, until you sign in here again."
                />
            )}
            <RequestErrorNotice
                error={error}
                offlineMessage="Signing out needs a connection, so that everything is synced first."
            />
            {email === null && <AppButton label="Add an email first" disabled={isSubmitting} onPress={openRecoveryEmail} />}
            <AppButton
                variant={email === null ? 'outlined' : 'primary'}
                label={isWarningShown ? 'Sign out anyway' : 'Sign out now'}
                loading={isSubmitting}
                onPress={submit}
            />
        </BottomSheet>
    );
}
