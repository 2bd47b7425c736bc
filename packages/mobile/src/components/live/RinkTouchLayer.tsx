import { convertTouchToLocation, type RinkLocation } from '@creasebook/shared';
import { type ReactElement, useRef } from 'react';
import { AccessibilityInfo, type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';

import type { RinkLayout } from './calculateRinkLayout';

interface RinkTouchLayerProps {
    layout: RinkLayout;
    label: string;
    onPress: (location: RinkLocation) => void;
    onLongPress: (location: RinkLocation) => void;
}

const SCREEN_READER_HINT = 'To place a shot with a screen reader, choose a named area in Shots.';

/** A childless Pressable over the drawing: `locationX` is relative to the touched view, so a child would offset it. */
export function RinkTouchLayer({ layout, label, onPress, onLongPress }: RinkTouchLayerProps): ReactElement {
    const touchedLocation = useRef<RinkLocation | null>(null);

    // Only the press-in event has the same coordinates on iOS and Android. An accessibility click has no press-in event.
    function storeLocation({ nativeEvent }: GestureResponderEvent): void {
        const touch = { x: nativeEvent.locationX, y: nativeEvent.locationY };
        touchedLocation.current = convertTouchToLocation(touch, layout.frame, layout.viewBox);
    }

    function reportLocation(listener: (location: RinkLocation) => void): void {
        const location = touchedLocation.current;
        touchedLocation.current = null;
        if (location) {
            listener(location);
        }
    }

    return (
        <Pressable
            role="button"
            aria-label={label}
            accessibilityHint={SCREEN_READER_HINT}
            // Without this handler VoiceOver simulates a touch at the centre of the view, which would become a location.
            onAccessibilityTap={() => AccessibilityInfo.announceForAccessibility(SCREEN_READER_HINT)}
            onPressIn={storeLocation}
            onPress={() => reportLocation(onPress)}
            onLongPress={() => reportLocation(onLongPress)}
            style={StyleSheet.absoluteFill}
        />
    );
}
