import { addListener } from '@reduxjs/toolkit';

import type { AppDispatch, AppThunk, RootState } from './types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Resolves with the first state, starting from the current one, for which `predicate` is true. */
export function waitForState(predicate: (state: RootState) => boolean): AppThunk<Promise<RootState>> {
    return (dispatch, getState) =>
        new Promise((resolve) => {
            if (predicate(getState())) {
                resolve(getState());
                return;
            }
            dispatch(
                addAppListener({
                    predicate: (_action, state) => predicate(state),
                    effect: (_action, { unsubscribe }) => {
                        unsubscribe();
                        resolve(getState());
                    },
                })
            );
        });
}
