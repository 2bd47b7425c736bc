import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '../../styles';

interface RowGroupItemProps extends PropsWithChildren {
    index: number;
    rowCount: number;
}

/** One row's section of a card. A virtualized list renders these directly. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View
            style={[
                styles.item,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
                index === 0 && styles.firstItem,
                index === rowCount - 1 && styles.lastItem,
            ]}
        >
            {index > 0 && <Divider bold style={styles.divider} />}
            {children}
        </View>
    );
}

/** A card with a divider between each pair of children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View>
            {rows.map((row, index) => (
                <RowGroupItem key={row.key} index={index} rowCount={rows.length}>
                    {row}
                </RowGroupItem>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
    firstItem: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastItem: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    divider: { marginHorizontal: spacing.lg },
});
