import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PersistenceState {
    isLoaded: boolean;
    isWriting: boolean;
    /** The store has a change that storage refused. */
    hasWriteFailed: boolean;
}

const initialState: PersistenceState = { isLoaded: false, isWriting: false, hasWriteFailed: false };

const persistenceSlice = createSlice({
    name: 'persistence',
    initialState,
    reducers: {
        storageLoaded(state) {
            state.isLoaded = true;
        },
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
export const { storageLoaded, writeFinished, writeStarted } = persistenceSlice.actions;
export const writeRequested = createAction('persistence/writeRequested');
