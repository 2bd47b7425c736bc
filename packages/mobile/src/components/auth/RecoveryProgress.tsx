import type { User } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { formatCount } from '../../formatting';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAppSelector } from '../../state/hooks';
import { selectGames, selectSeasons } from '../../state/records';
import { selectFirstDownloadStatus } from '../../state/sync';
import { AppButton, EmptyState } from '../common';
import { FirstDownloadProgress } from '../sync';

interface RecoveryProgressProps {
    user: User;
    onContinue: () => void;
}

/** The first download of a recovered goaltender's records. It continues if the user leaves. */
export function RecoveryProgress({ user, onContinue }: RecoveryProgressProps): ReactElement {
    const isComplete = useAppSelector((state) => selectFirstDownloadStatus(state, user.id) === 'complete');
    const seasonCount = useAppSelector((state) => selectSeasons(state, user.id).length);
    const gameCount = useAppSelector((state) => selectGames(state, user.id).length);
    useAndroidBackButton(onContinue);

    if (!isComplete) {
        return (
            <EmptyState icon="cellphone-arrow-down" title={`Restoring ${user.displayName}`}>
                <FirstDownloadProgress ownerId={user.id} />
                <AppButton variant="text" label="Continue without waiting" onPress={onContinue} />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon="check"
            title={`Welcome back, ${user.displayName}`}
            message={
                seasonCount === 0
                    ? 'The profile is now on this phone.'
                    : `${formatCount(seasonCount, 'season')} and ${formatCount(gameCount, 'game')} are now on this phone.`
            }
        >
            <AppButton variant="accent" label="Continue" onPress={onContinue} />
        </EmptyState>
    );
}
