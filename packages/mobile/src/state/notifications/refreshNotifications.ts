import { announceServerAlerts } from './alerts';
import { refreshPermission } from './permission';
import { reconcileReminders } from './reconcileReminders';
import { reportError } from '../../services/crashReporting/reportError';
import type { AppThunk } from '../types';

/** Reads the permission, then brings reminders and alerts up to date. Never rejects: a failed step is reported. */
export function refreshNotifications(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { crashReporter }) => {
        for (const createStep of [refreshPermission, reconcileReminders, announceServerAlerts]) {
            await dispatch(createStep()).catch((error: unknown) => reportError(crashReporter, error));
        }
    };
}
