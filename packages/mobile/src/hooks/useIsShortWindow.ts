import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 640;

/** Returns true when a screen that does not scroll must use its compact controls. */
export function useIsShortWindow(): boolean {
    return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}
