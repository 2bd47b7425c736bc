import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PersistenceState {
    isWriting: boolean;
    /** The store has a change that storage refused. */
    hasWriteFailed: boolean;
}

const initialState: PersistenceState = { isWriting: false, hasWriteFailed: false };

const persistenceSlice = createSlice({
    name: 'persistence',
    initialState,
    reducers: {
        writeStarted(state) {
            state.isWriting = true;
        },
        writeFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
            state.isWriting = false;
            state.hasWriteFailed = action.payload.hasFailed;
        },
    },
});

export const persistenceReducer = persistenceSlice.reducer;
export const { writeFinished, writeStarted } = persistenceSlice.actions;
export const storageLoaded = createAction('persistence/storageLoaded');
export const writeRequested = createAction('persistence/writeRequested');
