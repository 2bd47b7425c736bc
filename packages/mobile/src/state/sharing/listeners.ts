import { isAnyOf } from '@reduxjs/toolkit';

import { refreshAllShareLinks } from './thunks';
import { appForegrounded, appStarted, connectionRestored } from '../lifecycle';
import { signedIn } from '../session';
import type { AppStartListening } from '../types';

export function addSharingListeners(startListening: AppStartListening): void {
    startListening({
        matcher: isAnyOf(appStarted, appForegrounded, connectionRestored, signedIn),
        effect: (_action, { dispatch }) => dispatch(refreshAllShareLinks()),
    });
}
