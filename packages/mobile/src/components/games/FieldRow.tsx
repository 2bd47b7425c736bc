import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles';

const MIN_FIELD_WIDTH = 136;

/** Lays out form fields in equal columns, and stacks them when the font scale leaves too little width. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.row}>
            {Children.map(children, (field) => (
                <View style={[styles.column, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    column: { flexGrow: 1, flexShrink: 1 },
});
