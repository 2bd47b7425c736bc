import { CATCHING_HANDS, REMINDER_LEAD_HOURS, ROLES } from '@creasebook/shared';
import { nanoid } from '@reduxjs/toolkit';
import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';

import { reportError } from '../../services/crashReporting/reportError';
import type { AppThunk } from '../types';
import { sessionLoaded } from './slice';

const SESSION_KEY = 'session';
const FORMAT_VERSION = 1;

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

const signOutReasonSchema = z.enum(['requested', 'revoked', 'deleted']);

const storedSessionSchema = z.object({
    version: z.literal(FORMAT_VERSION),
    profilesByUserId: z.record(
        z.string(),
        z.object({
            user: userSchema,
            pendingEdits: editableFieldsSchema.partial(),
            sessionId: z.string().nullable(),
            pendingSignOutReason: signOutReasonSchema.optional(),
        })
    ),
    currentUserId: z.string().nullable(),
    lastSignOut: z.object({ reason: signOutReasonSchema, isRecoverable: z.boolean() }).nullable(),
});

/** Loads the stored profiles without the keychain or the network. Rejects if storage cannot be read. */
export function loadSession(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { crashReporter, keyValueStorage }) => {
        const json = await keyValueStorage.getItem(SESSION_KEY);
        const [, session] = attempt(() => storedSessionSchema.parse(JSON.parse(json ?? '')));
        if (json !== null && session === null) {
            reportError(crashReporter, new Error(`The stored value of key=${SESSION_KEY} is unreadable`));
        }
        dispatch(
            sessionLoaded(
                session && {
                    currentUserId: session.currentUserId,
                    lastSignOut: session.lastSignOut,
                    profilesByUserId: mapValues(session.profilesByUserId, (profile) => ({
                        ...profile,
                        sessionId: profile.sessionId && nanoid(),
                    })),
                }
            )
        );
    };
}

export function saveSession(): AppThunk<Promise<void>> {
    return async (_dispatch, getState, { keyValueStorage }) => {
        const { isLoaded, ...session } = getState().session;
        if (isLoaded) {
            await keyValueStorage.setItem(SESSION_KEY, JSON.stringify({ version: FORMAT_VERSION, ...session }));
        }
    };
}
