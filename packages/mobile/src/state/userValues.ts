import type { UserValue } from './persistence';
import { storedPreferences } from './preferences';
import { storedProfiles, storedSignOuts } from './session';

/** The per-user values that are loaded at start-up and written whenever they change. */
export const USER_VALUES: UserValue[] = [storedPreferences, storedProfiles, storedSignOuts];
