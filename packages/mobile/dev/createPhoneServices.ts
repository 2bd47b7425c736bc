import Constants from 'expo-constants';

import { DEV_API_PORT } from './apiAddress';
import { NativeDateTimeDialog } from '../src/components/common/NativeDateTimeDialog';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/types';

/** Creates the services for Expo Go. The API runs on the same computer as Metro. */
export function createPhoneServices(): Omit<Services, 'push' | 'crashReporter'> {
    const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
    return { ...createDeviceServices(`http://${hostname}:${DEV_API_PORT}`), DateTimeDialog: NativeDateTimeDialog };
}
