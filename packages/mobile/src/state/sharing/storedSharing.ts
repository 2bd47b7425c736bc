import { sharingLoaded } from './slice';
import { userSharingSchema } from './types';
import { defineUserValue } from '../persistence';

export const storedSharing = defineUserValue({
    name: 'sharing',
    version: 1,
    schema: userSharingSchema,
    selectValues: (state) => state.sharing.byUserId,
    createLoadedAction: sharingLoaded,
});
