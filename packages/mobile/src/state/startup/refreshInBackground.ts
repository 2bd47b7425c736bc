import { refreshNotifications } from '../notifications';
import { flushStorage } from '../persistence';
import { refreshAllShareLinks } from '../sharing';
import { syncAllProfiles } from '../sync';
import type { AppThunk } from '../types';
import { selectStartupStatus } from './selectors';
import { startApp } from './startApp';

/** The work of the background task. The system can suspend the process once this resolves, so every step is awaited. */
export function refreshInBackground(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        await dispatch(startApp());
        if (selectStartupStatus(getState()) !== 'ready') {
            return;
        }
        await Promise.all([dispatch(syncAllProfiles()), dispatch(refreshAllShareLinks())]);
        await dispatch(refreshNotifications());
        await dispatch(flushStorage());
    };
}
