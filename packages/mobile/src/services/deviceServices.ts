import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';

import { systemShareService } from './systemShareService';
import type { AppLifecycle, NetworkService, RandomGenerator, SecureStorage, Services } from './types';

const DEVICE_SECRET_BYTE_COUNT = 32;
const MAX_DEVICE_NAME_LENGTH = 60;

/** The background task reads secrets while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const secureStorage: SecureStorage = {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const appLifecycle: AppLifecycle = {
    isForeground: () => AppState.currentState !== 'background',
    addForegroundListener(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
            // iOS is `inactive` under a system dialog or the app switcher, which is neither transition.
            if (state !== 'inactive') {
                listener(state === 'active');
            }
        });
        return () => subscription.remove();
    },
};

const random: RandomGenerator = {
    createUuid: randomUUID,
    createDeviceSecret() {
        const bytes = getRandomValues(new Uint8Array(DEVICE_SECRET_BYTE_COUNT));
        return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
};

function getDeviceModel(): string {
    if (Platform.OS === 'android') {
        return Platform.constants.Model.slice(0, MAX_DEVICE_NAME_LENGTH);
    }
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

function createNetworkService(apiUrl: string): NetworkService {
    // NetInfo's default reachability check contacts a third party.
    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityMethod: 'GET',
        reachabilityTest: async (response) => response.ok,
    });
    return {
        apiUrl,
        openSocket: (url) => new WebSocket(url),
        addConnectivityListener: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    };
}

/** Creates the services that work in Expo Go as well as in a release build. */
export function createDeviceServices(apiUrl: string): Omit<Services, 'push' | 'crashReporter' | 'DateTimeDialog'> {
    return {
        deviceName: getDeviceModel(),
        keyValueStorage: AsyncStorage,
        secureStorage,
        network: createNetworkService(apiUrl.replace(/\/+$/, '')),
        appLifecycle,
        random,
        share: systemShareService,
        wakeLock: { acquire: () => activateKeepAwakeAsync(), release: () => deactivateKeepAwake() },
    };
}
