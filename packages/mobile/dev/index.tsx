import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '../src/AppRoot';
import { createBrowserServices } from './browser/createBrowserServices';
import { exposeTestHandle } from './browser/testHandle';
import { createPhoneServices } from './createPhoneServices';
import { DemoAccountPicker } from './demo/DemoAccountPicker';
import { FakeCrashReporter } from './fakes/FakeCrashReporter';
import { FakePushService } from './fakes/FakePushService';
import { showToast } from '../src/components/common';
import { createAppStore } from '../src/state/store';

const isBrowser = Platform.OS === 'web';
const push = new FakePushService();
const services = { ...(isBrowser ? createBrowserServices() : createPhoneServices()), push, crashReporter: new FakeCrashReporter() };
const store = createAppStore(services);

push.startTimer((content) => {
    showToast(content.title, {
        description: content.body,
        icon: 'bell-ring-outline',
        onPress: () => push.tapNotification(content),
    });
});

if (isBrowser) {
    exposeTestHandle(store, services);
}

function DevApp(): ReactElement {
    return (
        <AppRoot services={services} store={store}>
            <DemoAccountPicker />
        </AppRoot>
    );
}

registerRootComponent(DevApp);
