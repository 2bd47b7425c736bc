import type { RecoverableAccount } from '@creasebook/shared';
import { type ReactElement, useState } from 'react';

import { useRequest } from '../../hooks/useRequest';
import { hasErrorCode } from '../../services/api';
import { useAppSelector } from '../../state/hooks';
import { selectSignedInUsers } from '../../state/session';
import { AppButton, Notice, RowGroup } from '../common';
import { ProfileRow } from './ProfileRow';
import { RequestErrorNotice } from './RequestErrorNotice';

interface AccountChoiceListProps {
    accounts: RecoverableAccount[];
    onChoose: (userId: string) => Promise<void>;
    onRestart: () => void;
}

/** The accounts that share a recovery email. */
export function AccountChoiceList({ accounts, onChoose, onRestart }: AccountChoiceListProps): ReactElement {
    const signedInUsers = useAppSelector(selectSignedInUsers);
    const [chosenUserId, setChosenUserId] = useState<string | null>(null);
    const { submit, isSubmitting, error } = useRequest((userId: string) => {
        setChosenUserId(userId);
        return onChoose(userId);
    });

    if (hasErrorCode(error, 'code_invalid')) {
        return (
            <Notice tone="error" message="The code has expired.">
                <AppButton compact label="Get a new code" onPress={onRestart} />
            </Notice>
        );
    }
    return (
        <>
            <RowGroup>
                {accounts.map((account) => (
                    <ProfileRow
                        key={account.id}
                        user={account}
                        details={signedInUsers.some((user) => user.id === account.id) ? ['Already on this phone'] : []}
                        isLoading={isSubmitting && account.id === chosenUserId}
                        onPress={() => submit(account.id)}
                    />
                ))}
            </RowGroup>
            <RequestErrorNotice error={error} />
        </>
    );
}
