import type { User } from '@creasebook/shared';

export type NewProfile = Pick<User, 'displayName' | 'role'>;

export type ProfileEdits = Partial<
    Pick<User, 'displayName' | 'pushEnabled' | 'reminderLeadHours' | 'achievementAlerts' | 'catchingHand'>
>;

export const SIGN_OUT_REASONS = ['requested', 'revoked', 'deleted'] as const;

/** `requested`: the user signed out. `revoked`: the device secret is missing or refused. `deleted`: the account was deleted. */
export type SignOutReason = (typeof SIGN_OUT_REASONS)[number];

export type SessionStatus = 'loading' | 'signedOut' | 'signedIn';

/** An account for which this device holds a secret. */
export interface Profile {
    /** The last version received from the server. */
    user: User;
    pendingEdits: ProfileEdits;
    /** Identifies one sign-in, so that a response that arrives after its end is ignored. Null while signed out. */
    sessionId: string | null;
    /** True for the one profile that the screens show. */
    isCurrent: boolean;
    /** Set while the outcome of a request that deletes the credential is unknown. It explains a later refusal of the secret. */
    pendingSignOutReason?: SignOutReason;
}

export interface SignOut {
    reason: SignOutReason;
    /** True if the account still exists and has a recovery email. */
    isRecoverable: boolean;
}

export interface SessionState {
    isLoaded: boolean;
    profilesByUserId: Record<string, Profile>;
    /** Has at most one entry, until a profile is next opened. It is keyed because every stored value belongs to a user. */
    lastSignOutByUserId: Record<string, SignOut>;
}
