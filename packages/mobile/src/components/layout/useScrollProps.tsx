import { useState } from 'react';
import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native';

import { getColumnStyle } from './columnStyle';
import type { ScreenFrameProps } from './ScreenFrame';
import { spacing, useAppTheme } from '../../styles';

export interface ScrollingScreenProps extends ScreenFrameProps {
    /** Enables pull to refresh. The indicator shows until the promise settles. */
    onRefresh?: () => Promise<unknown>;
}

/** Returns the padding, keyboard and refresh props that every scrolling body shares. */
export function useScrollProps({ onRefresh, wide, floatingAction }: ScrollingScreenProps): ScrollViewProps {
    const { colors } = useAppTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    function refreshContent(): void {
        setIsRefreshing(true);
        void onRefresh?.().finally(() => setIsRefreshing(false));
    }

    return {
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: [getColumnStyle(wide), styles.content, Boolean(floatingAction) && styles.contentAboveFloatingAction],
        refreshControl: onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refreshContent}
                tintColor={colors.primary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.surface}
            />
        ),
    };
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: spacing.lg },
    contentAboveFloatingAction: { paddingBottom: 88 },
});
