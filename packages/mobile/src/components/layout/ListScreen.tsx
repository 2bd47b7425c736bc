import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { RowGroupItem } from '../common';
import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';

interface ListScreenProps<Item> extends ScrollingScreenProps {
    items: readonly Item[];
    renderRow: (item: Item, index: number) => ReactElement;
    listHeader?: ReactNode;
    listFooter?: ReactNode;
    emptyState?: ReactElement;
}

/** A screen whose body is a virtualized list, drawn as one card of rows. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>): ReactElement {
    const { items, renderRow, listHeader, listFooter, emptyState, ...screenProps } = props;
    const scrollProps = useScrollProps(screenProps);
    return (
        <ScreenFrame {...screenProps}>
            <FlatList
                {...scrollProps}
                // Android's default can detach a focused input in the header or footer when the keyboard opens.
                removeClippedSubviews={false}
                data={items}
                renderItem={({ item, index }) => (
                    <RowGroupItem index={index} rowCount={items.length}>
                        {renderRow(item, index)}
                    </RowGroupItem>
                )}
                ListHeaderComponent={listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null}
                ListFooterComponent={listFooter ? <View style={styles.listFooter}>{listFooter}</View> : null}
                ListEmptyComponent={emptyState}
            />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    listHeader: { gap: spacing.md, marginBottom: spacing.md },
    listFooter: { gap: spacing.md, marginTop: spacing.md },
});
