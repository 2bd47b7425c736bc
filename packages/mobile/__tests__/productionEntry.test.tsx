import { randomBytes, randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUserId } from '@react-native-firebase/crashlytics';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

import { advanceTime, enterText, pressButton, pressControl } from '../test/renderApp';
import { FakeNetwork, InMemoryServer } from '../test/server';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => 'crashlytics',
    recordError: (_crashlytics: unknown, error: Error) => console.error(error),
    setUserId: jest.fn().mockResolvedValue(null),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {}, BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn(), getRandomValues: jest.fn() }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    setNotificationHandler: () => {},
    getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
    getAllScheduledNotificationsAsync: async () => [],
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-secure-store');
jest.mock('expo-splash-screen');
jest.mock('expo-task-manager');
// require.context is a Metro feature, so Jest reads the same directory through expo-router's equivalent.
jest.mock('../src/routeContext', () => ({
    routeContext: jest.requireActual('expo-router/testing-library').getMockContext(`${__dirname}/../app`),
}));

const server = new InMemoryServer();
const network = new FakeNetwork(server);
const keychain = new Map<string, string>();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
    jest.useFakeTimers();
    process.env.EXPO_PUBLIC_API_URL = 'https://api.creasebook.test/';
    axios.defaults.adapter = network.adapter;
    Object.assign(Platform.constants, { Model: 'Test phone' });
    Object.assign(globalThis, { WebSocket: jest.fn((url) => network.openSocket(url)) });
    jest.mocked(Crypto.randomUUID).mockImplementation(randomUUID);
    jest.mocked(Crypto.getRandomValues).mockImplementation((bytes) => randomBytes(bytes.length));
    jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => keychain.get(key) ?? null);
    jest.mocked(SecureStore.setItemAsync).mockImplementation(async (key, value) => void keychain.set(key, value));
    jest.mocked(SecureStore.deleteItemAsync).mockImplementation(async (key) => void keychain.delete(key));
    jest.requireActual('../index');
});

describe('the production entry, after the first sign-in', () => {
    async function renderRegisteredApp() {
        const App = registerComponent.mock.calls[0][1]();
        render(<App />);
        await advanceTime();
    }

    beforeAll(async () => {
        await renderRegisteredApp();
        await pressButton('Sign in');
        await pressControl('radio', /^Goaltender/);
        await enterText(/name/i, 'Demo Goalie');
        await pressButton('Create profile');
        screen.unmount();
    });

    it('shows Home', async () => {
        await renderRegisteredApp();

        expect(screen.getByText('Hi, Demo Goalie')).toBeOnTheScreen();
    });

    it('has hidden the splash screen', () => {
        expect(hideSplashScreen).toHaveBeenCalled();
    });

    it('holds a 256-bit device secret in the keychain', () => {
        expect([...keychain.values()]).toContainEqual(expect.stringMatching(/[0-9a-f]{64}/));
    });

    it('holds no device secret in AsyncStorage', async () => {
        const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

        expect(JSON.stringify(entries)).toContain('Demo Goalie');
        expect(JSON.stringify(entries)).not.toMatch(/[0-9a-f]{64}/);
    });

    it('has set the Crashlytics user id', () => {
        expect(setUserId).toHaveBeenLastCalledWith('crashlytics', expect.stringMatching(/^[0-9a-f-]{36}$/));
    });

    it('syncs from the background task with no screen mounted', async () => {
        const syncCount = network.listRequests('POST /sync').length;
        const runTask = jest.mocked(defineTask).mock.calls[0][1];

        await runTask({ data: null, error: null, executionInfo: { eventId: '1', taskName: 'refresh' } });

        expect(network.listRequests('POST /sync')).toHaveLength(syncCount + 1);
    });
});
