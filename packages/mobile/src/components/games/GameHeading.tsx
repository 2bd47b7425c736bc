import type { Game } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMatchup } from '../../formatting';
import { spacing, useAppTheme } from '../../styles';
import { Icon, SecondaryText } from '../common';
import { DateTile } from './GameTiles';

interface GameHeadingProps {
    game: Game;
    description: string;
    /** Defaults to opening the game. */
    onPress?: () => void;
}

/** The date and matchup at the top of a game's card. */
export function GameHeading({
    game,
    description,
    onPress = () => router.navigate(`/game/${game.id}`),
}: GameHeadingProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.heading, pressed && styles.pressed]}>
            <DateTile date={game.startAt} size={52} />
            <View style={styles.text}>
                <Text variant="titleMedium" numberOfLines={2}>
                    {formatMatchup(game)}
                </Text>
                <SecondaryText>{description}</SecondaryText>
            </View>
            <Icon name="chevron-right" color={colors.onSurfaceVariant} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs, marginRight: -spacing.sm },
    pressed: { opacity: 0.6 },
    text: { flex: 1, marginLeft: spacing.md },
});
