import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from './src/AppRoot';
import { NativeDateTimeDialog } from './src/components/common/NativeDateTimeDialog';
import { registerBackgroundRefresh } from './src/services/backgroundTask';
import { crashlyticsReporter } from './src/services/crashReporting/crashlyticsReporter';
import { createDeviceServices } from './src/services/deviceServices';
import { createExpoPushService } from './src/services/push/expoPushService';
import type { Services } from './src/services/types';
import { refreshInBackground } from './src/state/startup';
import { createAppStore } from './src/state/store';

const services: Services = {
    // app.config.ts refuses to bundle without this variable.
    ...createDeviceServices(process.env.EXPO_PUBLIC_API_URL!),
    push: createExpoPushService(),
    crashReporter: crashlyticsReporter,
    DateTimeDialog: NativeDateTimeDialog,
};

// The screens and the background task share one store, so only one writer uses the phone's storage.
const store = createAppStore(services);

function CreasebookApp(): ReactElement {
    return <AppRoot services={services} store={store} />;
}

registerBackgroundRefresh(() => store.dispatch(refreshInBackground()), services.crashReporter);
registerRootComponent(CreasebookApp);
