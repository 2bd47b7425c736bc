import { createEmptyHistory, type NotificationHistory } from './history';
import type { NotificationPermission } from '../../services/push/types';
import type { RootState } from '../types';

const EMPTY_HISTORY = createEmptyHistory();

export function selectHistory(state: RootState, userId: string): NotificationHistory {
    return state.notifications.historyByUserId[userId] ?? EMPTY_HISTORY;
}

/** The permission belongs to the phone, so a refusal in any profile counts. */
export function selectHasRefusal(state: RootState, refusal: 'postponed' | 'denied'): boolean {
    return Object.values(state.notifications.historyByUserId).some((history) => history.permissionRefusal === refusal);
}

/** Android allows a second prompt after a denial, so a stored denial overrides the system's `undetermined`. */
export function selectNotificationPermission(state: RootState): NotificationPermission | null {
    const { systemPermission } = state.notifications;
    return systemPermission === 'undetermined' && selectHasRefusal(state, 'denied') ? 'denied' : systemPermission;
}

export function selectIsPermissionPromptVisible(state: RootState): boolean {
    return state.notifications.isPermissionPromptRequested && selectNotificationPermission(state) === 'undetermined';
}
