import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useAppTheme } from '../../styles';

interface ProgressBarProps {
    /** A fraction from 0 to 1. */
    progress: number;
    label: string;
    color?: string;
}

export function ProgressBar({ progress, label, color }: ProgressBarProps): ReactElement {
    const { colors } = useAppTheme();
    const percentage = Math.round(clamp(progress, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={[styles.track, { backgroundColor: colors.outlineVariant }]}
        >
            <View style={[styles.indicator, { width: `${percentage}%`, backgroundColor: color ?? colors.primary }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { alignSelf: 'stretch', height: 6, borderRadius: radius.pill, overflow: 'hidden' },
    indicator: { height: '100%', borderRadius: radius.pill },
});
