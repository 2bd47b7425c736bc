import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from '../components/common';
import { MAX_CONTENT_WIDTH, radius, spacing, useAppTheme } from '../styles';

export interface TabDefinition {
    name: string;
    title: string;
    icon: IconName;
}

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement {
    const { colors } = useAppTheme();
    const focusedRoute = state.routes[state.index];

    return (
        <View
            style={[
                styles.bar,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
            ]}
        >
            <View role="tablist" aria-label="Sections" style={styles.tabs}>
                {tabs.map(({ name, title, icon }) => {
                    const isFocused = name === focusedRoute?.name;
                    const color = isFocused ? colors.primary : colors.onSurfaceVariant;
                    return (
                        <Pressable
                            key={name}
                            role="tab"
                            aria-label={title}
                            aria-selected={isFocused}
                            onPress={() => navigation.navigate(name)}
                            style={styles.tab}
                        >
                            {({ pressed }) => (
                                <>
                                    <View
                                        style={[
                                            styles.indicator,
                                            (isFocused || pressed) && { backgroundColor: colors.primaryContainer },
                                        ]}
                                    >
                                        <Icon name={icon} color={color} />
                                    </View>
                                    <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1.15} style={{ color }}>
                                        {title}
                                    </Text>
                                </>
                            )}
                        </Pressable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1 },
    tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row', paddingHorizontal: spacing.xs },
    // Tabs grow from their content's width, so the longest title fits a 320-point screen.
    tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    indicator: {
        width: 52,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.card,
        overflow: 'hidden',
    },
});
