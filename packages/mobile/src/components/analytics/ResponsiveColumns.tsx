import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../styles';

interface ResponsiveColumnsProps {
    primary: ReactNode;
    secondary: ReactNode;
    /** Mounts `secondary` after the first frame. Set it when `primary` fills a phone's screen. */
    deferSecondary?: boolean;
}

/** Shows `primary` above `secondary` on a phone, and beside it on a tablet. */
export function ResponsiveColumns({ primary, secondary, deferSecondary }: ResponsiveColumnsProps): ReactElement {
    const isTablet = useIsTablet();
    const isSecondaryMounted = useDeferredValue(true, !deferSecondary);
    return (
        <View style={[styles.stack, isTablet && styles.row]}>
            <View style={[styles.stack, isTablet && styles.primaryColumn]}>{primary}</View>
            <View style={[styles.stack, isTablet && styles.secondaryColumn]}>{isSecondaryMounted && secondary}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    primaryColumn: { flex: 5 },
    secondaryColumn: { flex: 4 },
});
