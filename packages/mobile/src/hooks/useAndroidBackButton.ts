import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` in place of navigating back, while the calling component is mounted on the focused screen. */
export function useAndroidBackButton(onPress: () => void): void {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android') {
                return undefined;
            }
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onPress();
                return true;
            });
            return () => subscription.remove();
        }, [onPress])
    );
}
