import { preferencesLoaded, preferencesSchema } from './slice';
import { defineUserValue } from '../persistence';

export const storedPreferences = defineUserValue({
    name: 'preferences',
    version: 1,
    schema: preferencesSchema,
    selectValues: (state) => state.preferences,
    createLoadedAction: preferencesLoaded,
});
