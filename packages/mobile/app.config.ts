import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const SCOREBOARD_COLOR = '#0C2140';
const ACCENT_COLOR = '#F6A821';

/** Expo sets NODE_ENV to `production` when it bundles a release. */
function validateApiUrl(apiUrl: string | undefined): void {
    if (!apiUrl || !URL.canParse(apiUrl)) {
        throw new Error(`EXPO_PUBLIC_API_URL must be the API's absolute URL; received ${JSON.stringify(apiUrl)}`);
    }
    if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
        throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build; received ${JSON.stringify(apiUrl)}`);
    }
}

export default function createConfig(): ExpoConfig {
    validateApiUrl(process.env.EXPO_PUBLIC_API_URL);
    return {
        name: 'Creasebook',
        slug: 'creasebook',
        version,
        scheme: 'creasebook',
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        backgroundColor: SCOREBOARD_COLOR,
        icon: './assets/icon.png',
        ios: {
            bundleIdentifier: 'app.creasebook',
            supportsTablet: true,
            googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: 'app.creasebook',
            googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
            adaptiveIcon: {
                foregroundImage: './assets/adaptive-icon.png',
                monochromeImage: './assets/monochrome-icon.png',
                backgroundColor: SCOREBOARD_COLOR,
            },
            // Expo's template and expo-file-system declare these, and the app uses none of them.
            blockedPermissions: [
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.SYSTEM_ALERT_WINDOW',
                'android.permission.WRITE_EXTERNAL_STORAGE',
            ],
        },
        plugins: [
            'expo-router',
            'expo-background-task',
            '@react-native-firebase/app',
            '@react-native-firebase/crashlytics',
            '@react-native-community/datetimepicker',
            ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
            ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
            ['expo-secure-store', { faceIDPermission: false }],
            ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: SCOREBOARD_COLOR }],
            './plugins/withAsyncStorageSize',
        ],
    };
}
