import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/** Covers its parent briefly after mounting, so that the second tap of a double tap cannot reach a newly revealed control. */
export function DoubleTapGuard(): ReactElement | null {
    const [isActive, setIsActive] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
        return () => clearTimeout(timer);
    }, []);

    return isActive ? <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} /> : null;
}
