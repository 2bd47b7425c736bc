import type { ReactElement } from 'react';

import { formatCount } from '../../formatting';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGames } from '../../state/records';
import { selectFirstDownloadStatus, syncOwner } from '../../state/sync';
import { AppButton, Notice } from '../common';

/** Says that the games shown are incomplete until the first download of the records of `ownerId` has finished. */
export function FirstDownloadProgress({ ownerId }: { ownerId: string }): ReactElement | null {
    const dispatch = useAppDispatch();
    const userId = useCurrentUser().id;
    const status = useAppSelector((state) => selectFirstDownloadStatus(state, ownerId));
    const gameCount = useAppSelector((state) => (status === 'downloading' ? selectGames(state, ownerId).length : 0));
    if (status === 'complete') {
        return null;
    }

    if (status === 'failed') {
        return (
            <Notice
                icon="cloud-off-outline"
                title="Waiting to download"
                message="Any games that aren’t on this device yet will appear once Creasebook can connect."
            >
                <AppButton compact variant="text" label="Try again" onPress={() => dispatch(syncOwner({ userId, ownerId }))} />
            </Notice>
        );
    }
    return (
        <Notice
            icon="cloud-download-outline"
            title="Downloading games"
            message={gameCount > 0 ? `${formatCount(gameCount, 'game')} so far.` : 'This only takes a moment.'}
        />
    );
}
