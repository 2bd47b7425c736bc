import type { RootState } from '../types';

export const selectIsWriting = (state: RootState): boolean => state.persistence.isWriting;
export const selectHasWriteFailed = (state: RootState): boolean => state.persistence.hasWriteFailed;
