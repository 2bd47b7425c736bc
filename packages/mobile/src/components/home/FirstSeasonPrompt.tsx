import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { brandColors, radius, spacing } from '../../styles';
import { AppButton, Avatar, ListRow, Logo, RowGroup, SecondaryText } from '../common';

const STEPS = [
    { icon: 'calendar-month', title: 'Start a season', description: 'It keeps a year’s games together.' },
    { icon: 'gesture-tap', title: 'Tap each shot on the rink', description: 'Save or goal. No signal needed.' },
    { icon: 'chart-line', title: 'Watch your game grow', description: 'Trends, heat maps and badges.' },
] as const;

/** In a shorter window the logo would push the button out of view. */
const LOGO_MIN_WINDOW_HEIGHT = 700;

export function FirstSeasonPrompt(): ReactElement {
    const { height } = useWindowDimensions();
    return (
        <View style={styles.container}>
            {height >= LOGO_MIN_WINDOW_HEIGHT && (
                <View style={styles.logo}>
                    <Logo size={72} />
                </View>
            )}
            <View style={styles.heading}>
                <Text variant="headlineSmall" role="heading" style={styles.centeredText}>
                    Welcome to the crease
                </Text>
                <SecondaryText variant="bodyLarge" style={styles.centeredText}>
                    Your first game is a minute away.
                </SecondaryText>
            </View>
            <RowGroup>
                {STEPS.map(({ icon, title, description }) => (
                    <ListRow key={title} title={title} description={description} leading={<Avatar icon={icon} />} />
                ))}
            </RowGroup>
            <AppButton variant="accent" label="Create your first season" onPress={() => router.navigate('/seasons')} />
            <AppButton
                compact
                variant="text"
                label="Have an invite code, or games on another phone?"
                onPress={() => router.navigate('/create-profile')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
    logo: { alignSelf: 'center', padding: spacing.lg, borderRadius: radius.pill, backgroundColor: brandColors.scoreboard },
    heading: { gap: spacing.xs },
    centeredText: { textAlign: 'center' },
});
