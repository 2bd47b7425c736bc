import type { StartupStatus } from './slice';
import type { RootState } from '../types';

export const selectStartupStatus = (state: RootState): StartupStatus => state.startup.status ?? 'loading';
