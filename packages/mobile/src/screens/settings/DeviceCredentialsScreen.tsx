import type { DeviceCredential } from '@creasebook/shared';
import { orderBy } from 'es-toolkit';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { RequestErrorNotice } from '../../components/auth';
import { AppButton, EmptyState, LoadingState, Notice, RowGroup } from '../../components/common';
import { Screen } from '../../components/layout';
import { DeviceCredentialRow, RecoveryEmailNotice } from '../../components/settings';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequest } from '../../hooks/useRequest';
import { describeRequestError } from '../../services/api';
import { deleteDeviceCredential, fetchDeviceCredentials } from '../../state/account';
import { useAppDispatch } from '../../state/hooks';

const TITLE = 'Signed-in phones';

export function DeviceCredentialsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { id: userId, email } = useCurrentUser();
    const [credentials, setCredentials] = useState<DeviceCredential[] | null>(null);
    const [loadError, setLoadError] = useState<unknown>(null);

    const loadCredentials = useCallback(() => {
        dispatch(fetchDeviceCredentials(userId)).then(setCredentials, setLoadError);
    }, [dispatch, userId]);
    useEffect(loadCredentials, [loadCredentials]);

    function retryLoading(): void {
        setLoadError(null);
        loadCredentials();
    }

    const removal = useRequest(async (credentialId: string) => {
        await dispatch(deleteDeviceCredential(userId, credentialId));
        setCredentials((previous) => previous && previous.filter(({ id }) => id !== credentialId));
    });

    if (credentials === null) {
        return (
            <Screen title={TITLE}>
                {loadError === null ? (
                    <LoadingState message="Loading phones…" />
                ) : (
                    <EmptyState icon="cellphone-off" title="Couldn’t load the phones" message={describeRequestError(loadError)}>
                        <AppButton label="Try again" onPress={retryLoading} />
                    </EmptyState>
                )}
            </Screen>
        );
    }

    return (
        <Screen title={TITLE}>
            <RequestErrorNotice
                error={removal.error}
                offlineMessage="Removing a phone needs a connection. Connect and try again."
            />
            <RowGroup>
                {orderBy(credentials, ['isCurrent', 'lastUsedAt'], ['desc', 'desc']).map((credential) => (
                    <DeviceCredentialRow
                        key={credential.id}
                        credential={credential}
                        isRemovalDisabled={removal.isSubmitting}
                        onRemove={() => removal.submit(credential.id)}
                    />
                ))}
            </RowGroup>
            <RecoveryEmailNotice />
            {email !== null && (
                <Notice
                    title="Add another phone"
                    message={`Open Creasebook on it, tap Sign in, then “I already have an account”, and enter ${email}.`}
                />
            )}
        </Screen>
    );
}
