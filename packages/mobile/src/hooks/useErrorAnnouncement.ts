import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads each new `message` to VoiceOver. Live regions, which do this on Android, do not exist on iOS. */
export function useErrorAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
