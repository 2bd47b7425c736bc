import { CATCHING_HANDS, REMINDER_LEAD_HOURS, ROLES } from '@creasebook/shared';
import { nanoid } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import type { UserValue } from '../persistence';
import { profilesLoaded, signOutsLoaded } from './slice';
import { type Profile, SIGN_OUT_REASONS, type SignOut } from './types';

const editableFieldsSchema = z.object({
    displayName: z.string(),
    pushEnabled: z.boolean(),
    reminderLeadHours: z.literal(REMINDER_LEAD_HOURS),
    achievementAlerts: z.boolean(),
    catchingHand: z.enum(CATCHING_HANDS),
});

const userSchema = editableFieldsSchema.extend({
    id: z.string(),
    role: z.enum(ROLES),
    createdAt: z.string(),
    email: z.string().nullable(),
    // A user stored before net zones existed has no catching hand.
    catchingHand: z.enum(CATCHING_HANDS).default('left'),
});

export const storedProfiles: UserValue<Profile> = {
    name: 'profile',
    version: 1,
    schema: z.object({
        user: userSchema,
        pendingEdits: editableFieldsSchema.partial(),
        sessionId: z.string().nullable(),
        isCurrent: z.boolean(),
        pendingSignOutReason: z.enum(SIGN_OUT_REASONS).optional(),
    }),
    selectValues: (state) => state.session.profilesByUserId,
    // Running requests are shared by session id, so two stores must never have the same one.
    createLoadedAction: (profiles) =>
        profilesLoaded(mapValues(profiles, (profile) => ({ ...profile, sessionId: profile.sessionId && nanoid() }))),
};

export const storedSignOuts: UserValue<SignOut> = {
    name: 'signOut',
    version: 1,
    schema: z.object({ reason: z.enum(SIGN_OUT_REASONS), isRecoverable: z.boolean() }),
    selectValues: (state) => state.session.lastSignOutByUserId,
    createLoadedAction: signOutsLoaded,
};
