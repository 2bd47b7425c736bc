import type { DeviceCredential } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { formatDate } from '../../formatting';
import { useConfirmation } from '../../hooks/useConfirmation';
import { AppButton, Avatar, ListRow } from '../common';

interface DeviceCredentialRowProps {
    credential: DeviceCredential;
    isRemovalDisabled: boolean;
    /** Called after the user has confirmed. */
    onRemove: () => void;
}

export function DeviceCredentialRow({ credential, isRemovalDisabled, onRemove }: DeviceCredentialRowProps): ReactElement {
    const requestConfirmation = useConfirmation();
    const deviceName = credential.deviceName ?? 'Phone';
    const usage = credential.isCurrent ? 'This phone' : `Last used ${formatDate(credential.lastUsedAt)}`;

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Remove ${deviceName}?`,
            message: `This signs out the phone added on ${formatDate(credential.createdAt)}. Anything it hasn’t synced stays on it until it signs in again.`,
            confirmLabel: 'Remove phone',
            destructive: true,
        });
        if (isConfirmed) {
            onRemove();
        }
    }

    return (
        <ListRow
            title={deviceName}
            description={usage}
            leading={<Avatar icon={credential.isCurrent ? 'cellphone-check' : 'cellphone'} />}
            trailing={
                !credential.isCurrent && (
                    <AppButton
                        compact
                        variant="destructiveText"
                        label="Remove"
                        accessibilityLabel={`Remove ${deviceName}`}
                        disabled={isRemovalDisabled}
                        onPress={confirmRemoval}
                    />
                )
            }
        />
    );
}
