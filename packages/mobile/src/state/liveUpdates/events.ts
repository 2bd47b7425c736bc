import { createAction } from '@reduxjs/toolkit';

import type { CacheScope } from '../../storage';

/** The server told the socket of `userId` that a record or a share link of `ownerId` has changed. */
export const ownerDataChanged = createAction<CacheScope>('liveUpdates/ownerDataChanged');
