import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOOLBAR_WIDTH } from './calculateRinkLayout';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/preferences';
import { radius, spacing, useAppTheme } from '../../styles';
import { Card } from '../common';
import { SyncBanner } from '../sync';

interface LiveRinkLayoutProps {
    header: ReactNode;
    /** `coveredHeight` is the height of the rink area's bottom part that `sheet` covers. */
    renderRink: (coveredHeight: number) => ReactNode;
    /** Fills the tablet's second column above `controls`. A phone does not show it. */
    sidebar: ReactNode;
    controls: ReactNode;
    /** Covers `controls` from the bottom of the screen. */
    sheet?: ReactNode;
    /** Shown over the far end of the full rink, above the zoomed rink, or above `controls` on a tablet. */
    prompt?: ReactNode;
}

const SIDEBAR_WIDTH = 380;

/** In a shorter rink area the toolbar reaches the top, so the banner has to end beside it. */
const MIN_HEIGHT_FOR_FULL_WIDTH_BANNER = 250;

/** A page that never scrolls. The sync banner and `sheet` are overlays, so neither resizes the rink. */
export function LiveRinkLayout({ header, renderRink, sidebar, controls, sheet, prompt }: LiveRinkLayoutProps): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isTablet = useIsTablet();
    const [sheetHeight, setSheetHeight] = useState(0);
    const [controlsHeight, setControlsHeight] = useState(0);
    const [isRinkAreaShort, setIsRinkAreaShort] = useState(false);
    const coveredHeight = sheet && !isTablet ? Math.max(0, sheetHeight - controlsHeight) : 0;
    const isZoomed = useAppSelector((state) => selectPreferences(state).rinkView !== 'full');
    const promptCard = prompt ? <Card style={[styles.prompt, { borderColor: colors.outline }]}>{prompt}</Card> : null;

    return (
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
            {header}
            <View style={[styles.fill, isTablet && styles.columns]}>
                <View style={styles.fill}>
                    {!isTablet && isZoomed && promptCard}
                    <View
                        onLayout={(event) => setIsRinkAreaShort(event.nativeEvent.layout.height < MIN_HEIGHT_FOR_FULL_WIDTH_BANNER)}
                        style={styles.fill}
                    >
                        {renderRink(coveredHeight)}
                        <View style={styles.overlays}>
                            <SyncBanner style={isRinkAreaShort && styles.bannerBesideToolbar} />
                            {!isTablet && !isZoomed && promptCard}
                        </View>
                    </View>
                </View>
                <View
                    onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
                    style={[
                        isTablet ? styles.sidebar : styles.footer,
                        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
                    ]}
                >
                    {isTablet && sidebar}
                    {isTablet && promptCard}
                    <View style={[isTablet && styles.footer, { borderColor: colors.outlineVariant }]}>{controls}</View>
                </View>
                {sheet ? (
                    <View
                        onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
                        style={[styles.sheet, isTablet && styles.sidebarSheet]}
                    >
                        {sheet}
                    </View>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    columns: { flexDirection: 'row' },
    overlays: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
    bannerBesideToolbar: {
        marginRight: TOOLBAR_WIDTH,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.xs,
        borderBottomRightRadius: radius.control,
    },
    prompt: { margin: spacing.sm, padding: spacing.sm },
    footer: { borderTopWidth: 1 },
    sidebar: { width: SIDEBAR_WIDTH, borderLeftWidth: 1, boxSizing: 'content-box' },
    sheet: { position: 'absolute', right: 0, bottom: 0, width: '100%' },
    sidebarSheet: { width: SIDEBAR_WIDTH },
});
