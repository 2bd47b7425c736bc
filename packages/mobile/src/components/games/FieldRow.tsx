import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles';

/** Fits the longest date, such as "Aug 31, 2027", on one line. */
export const DATE_FIELD_WIDTH = 152;

/** Lays out controls in equal columns, and stacks them when each cannot have `minWidth` at the current font scale. */
export function FieldRow({ minWidth = 136, children }: PropsWithChildren<{ minWidth?: number }>): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.row}>
            {Children.map(children, (field) => (
                <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>{field}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    column: { flexGrow: 1, flexShrink: 1 },
});
