import { useAppSelector } from '../state/hooks';
import { selectFirstDownloadStatus } from '../state/sync';

/** Returns whether the first download of the records of `ownerId` has finished. Until then, a list can be incomplete. */
export function useIsDownloaded(ownerId: string): boolean {
    return useAppSelector((state) => selectFirstDownloadStatus(state, ownerId) === 'complete');
}
