import { PERIODS } from '@creasebook/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const preferencesSchema = z.object({
    rinkView: z.enum(['full', 'defendingEnd']),
    isQuickSaveEnabled: z.boolean(),
    /** Only the latest selection is kept. Another game opens on its last period with a shot. */
    periodSelection: z.object({ gameId: z.string(), period: z.enum(PERIODS) }).nullable(),
    /** Identifies each duplicate log for which the user chose to keep both phones' shots. */
    acceptedDuplicateKeys: z.array(z.string()),
});

/** One user's logging choices on this phone. They are not synced. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
    rinkView: 'full',
    isQuickSaveEnabled: false,
    periodSelection: null,
    acceptedDuplicateKeys: [],
};

type PreferencesByUserId = Record<string, Preferences>;

const initialState: PreferencesByUserId = {};

const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        preferencesLoaded: (_state, action: PayloadAction<PreferencesByUserId>) => action.payload,
        preferencesChanged(state, action: PayloadAction<{ userId: string; fields: Partial<Preferences> }>) {
            const { userId, fields } = action.payload;
            state[userId] = { ...(state[userId] ?? DEFAULT_PREFERENCES), ...fields };
        },
    },
});

export const { preferencesChanged, preferencesLoaded } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
