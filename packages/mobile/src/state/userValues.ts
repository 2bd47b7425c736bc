import { storedNotificationHistory } from './notifications';
import type { UserValue } from './persistence';
import { storedPreferences } from './preferences';
import { storedProfiles, storedSignOuts } from './session';
import { storedSharing } from './sharing';

/** The per-user values that are loaded at start-up and written whenever they change. */
export const USER_VALUES: UserValue[] = [
    storedNotificationHistory,
    storedPreferences,
    storedProfiles,
    storedSharing,
    storedSignOuts,
];
