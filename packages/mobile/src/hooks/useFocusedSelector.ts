import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useAppSelector, useAppStore } from '../state/hooks';
import type { RootState } from '../state/types';

/**
 * `useAppSelector` for a screen that stays mounted under another. While the screen is not focused, `selector` does not run
 * and its last result is returned, so a shot recorded on Live Rink causes no work here. `selector` must return the same
 * reference for the same state.
 */
export function useFocusedSelector<Result extends object>(selector: (state: RootState) => Result): Result {
    const store = useAppStore();
    const isFocused = useIsFocused();
    const [lastResult, setLastResult] = useState(() => selector(store.getState()));
    const result = useAppSelector((state) => (isFocused ? selector(state) : lastResult));
    if (result !== lastResult) {
        setLastResult(result);
    }
    return result;
}
