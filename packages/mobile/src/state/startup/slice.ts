import { createSlice } from '@reduxjs/toolkit';

import { appStarted } from '../lifecycle';

export type StartupStatus = 'loading' | 'failed' | 'ready';

interface StartupState {
    /** Null until the first attempt. */
    status: StartupStatus | null;
}

const initialState: StartupState = { status: null };

const startupSlice = createSlice({
    name: 'startup',
    initialState,
    reducers: {
        startupAttempted(state) {
            state.status = 'loading';
        },
        startupFailed(state) {
            state.status = 'failed';
        },
    },
    extraReducers: (builder) => {
        builder.addCase(appStarted, (state) => {
            state.status = 'ready';
        });
    },
});

export const startupReducer = startupSlice.reducer;
export const { startupAttempted, startupFailed } = startupSlice.actions;
