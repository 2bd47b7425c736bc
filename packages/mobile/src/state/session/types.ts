import type { User } from '@creasebook/shared';

export type NewProfile = Pick<User, 'displayName' | 'role'>;

export type ProfileEdits = Partial<
    Pick<User, 'displayName' | 'pushEnabled' | 'reminderLeadHours' | 'achievementAlerts' | 'catchingHand'>
>;

/** `requested`: the user signed out. `revoked`: the server refused the device secret. `deleted`: the account was deleted. */
export type SignOutReason = 'requested' | 'revoked' | 'deleted';

export type SessionStatus = 'loading' | 'signedOut' | 'signedIn';

/** An account for which this device holds a secret. */
export interface Profile {
    /** The last version received from the server. */
    user: User;
    pendingEdits: ProfileEdits;
    /** Identifies one sign-in, so that a response that outlives it is ignored. Null while signed out. */
    sessionId: string | null;
    /** Set while the outcome of a request that deletes the credential is unknown. It explains a later refusal of the secret. */
    pendingSignOutReason?: SignOutReason;
}

export interface SessionState {
    isLoaded: boolean;
    profilesByUserId: Record<string, Profile>;
    currentUserId: string | null;
    /** The latest sign-out since the last sign-in. `isRecoverable` is true when that account has a recovery email. */
    lastSignOut: { reason: SignOutReason; isRecoverable: boolean } | null;
}

export interface SessionResponse {
    accessToken: string;
    user: User;
}
