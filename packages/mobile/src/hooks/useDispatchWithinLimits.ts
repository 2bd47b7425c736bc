import { useCallback } from 'react';

import { showToast } from '../components/common';
import { formatCount } from '../formatting';
import { useAppDispatch } from '../state/hooks';
import { RECORD_LIMITS, RecordLimitError } from '../state/records';
import type { AppThunk } from '../state/types';

type DispatchWithinLimits = <Result>(thunk: AppThunk<Result>) => Result | undefined;

/** Returns a dispatch function for thunks that create records. Past a count limit it shows the reason and returns undefined. */
export function useDispatchWithinLimits(): DispatchWithinLimits {
    const dispatch = useAppDispatch();
    return useCallback(
        (thunk) => {
            try {
                return dispatch(thunk);
            } catch (error) {
                if (!(error instanceof RecordLimitError)) {
                    throw error;
                }
                const { recordType } = error;
                const container = recordType === 'shot' ? 'A game' : 'A profile';
                showToast(`${container} can have up to ${formatCount(RECORD_LIMITS[recordType], recordType)}`, {
                    description: `Delete a ${recordType} to add another.`,
                    icon: 'alert-circle-outline',
                });
                return undefined;
            }
        },
        [dispatch]
    );
}
