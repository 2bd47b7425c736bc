import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '../../styles';
import { HeaderButton, SecondaryText } from '../common';
import { getColumnStyle } from './columnStyle';
import { navigateBack } from './navigateBack';

export interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    /** The control at the left. A tab's root screen uses `none`. */
    leading?: 'back' | 'close' | 'none';
    onLeadingPress?: () => void;
    /** Controls at the right of the title. */
    actions?: ReactNode;
    /** Content below the title, on the scoreboard colour. */
    headerContent?: ReactNode;
    /** Uses the full window width on a tablet. */
    wide?: boolean;
}

const LEADING_BUTTONS = { back: { icon: 'chevron-left', label: 'Back' }, close: { icon: 'close', label: 'Close' } } as const;

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
    const { title, subtitle, leading = 'back', onLeadingPress = navigateBack, actions, headerContent, wide } = props;
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
            <View style={getColumnStyle(wide)}>
                <View style={[styles.titleRow, leading !== 'none' && styles.titleRowWithButton]}>
                    {leading !== 'none' && <HeaderButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress} />}
                    <View style={styles.titles}>
                        <Text
                            role="heading"
                            variant="titleLarge"
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                            style={styles.title}
                        >
                            {title}
                        </Text>
                        {subtitle !== undefined && (
                            <SecondaryText numberOfLines={2} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.subtitle}>
                                {subtitle}
                            </SecondaryText>
                        )}
                    </View>
                    {actions}
                </View>
                {headerContent ? <View style={styles.content}>{headerContent}</View> : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { backgroundColor: brandColors.scoreboard, paddingBottom: spacing.sm },
    titleRow: {
        minHeight: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
    },
    titleRowWithButton: { paddingLeft: spacing.xs },
    titles: { flex: 1, marginRight: spacing.sm },
    title: { color: brandColors.onScoreboard },
    subtitle: { color: brandColors.onScoreboardVariant, fontSize: 13, lineHeight: 18 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
