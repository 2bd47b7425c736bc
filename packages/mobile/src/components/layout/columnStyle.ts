import { StyleSheet, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../../styles';

/** Returns the style that centres a screen's content and, unless `wide` is set, limits its width on a tablet. */
export function getColumnStyle(wide = false): ViewStyle {
    return wide ? styles.wideColumn : styles.column;
}

const styles = StyleSheet.create({
    column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    wideColumn: { width: '100%' },
});
