import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union, without } from 'es-toolkit';

interface AchievementsState {
    /** Games with a new badge whose summary has not been shown since. Not persisted. */
    uncelebratedGameIds: string[];
}

const initialState: AchievementsState = { uncelebratedGameIds: [] };

const achievementsSlice = createSlice({
    name: 'achievements',
    initialState,
    reducers: {
        celebrationQueued(state, { payload }: PayloadAction<{ gameId: string }>) {
            state.uncelebratedGameIds = union(state.uncelebratedGameIds, [payload.gameId]);
        },
        celebrationEnded(state, { payload }: PayloadAction<{ gameId: string }>) {
            state.uncelebratedGameIds = without(state.uncelebratedGameIds, payload.gameId);
        },
    },
});

export const achievementsReducer = achievementsSlice.reducer;
export const { celebrationEnded, celebrationQueued } = achievementsSlice.actions;
