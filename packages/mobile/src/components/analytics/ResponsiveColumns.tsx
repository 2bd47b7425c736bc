import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../styles';

interface ResponsiveColumnsProps {
    primary: ReactNode;
    secondary: ReactNode;
}

/** Shows `primary` above `secondary` on a phone, and beside it on a tablet. */
export function ResponsiveColumns({ primary, secondary }: ResponsiveColumnsProps): ReactElement {
    const isTablet = useIsTablet();
    return (
        <View style={[styles.stack, isTablet && styles.row]}>
            <View style={[styles.stack, isTablet && styles.primaryColumn]}>{primary}</View>
            <View style={[styles.stack, isTablet && styles.secondaryColumn]}>{secondary}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    primaryColumn: { flex: 5 },
    secondaryColumn: { flex: 4 },
});
