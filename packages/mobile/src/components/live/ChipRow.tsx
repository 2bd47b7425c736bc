import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles';

/** A row that scrolls horizontally through its parent's edge padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.row} contentContainerStyle={styles.content}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 0, marginHorizontal: -spacing.lg },
    content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
