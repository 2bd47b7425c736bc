import type { UserValue } from './persistence';

/** The per-user values that are loaded at start-up and written whenever they change. */
export const USER_VALUES: UserValue[] = [];
