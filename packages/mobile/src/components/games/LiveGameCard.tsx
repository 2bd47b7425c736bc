import type { GameWithShots } from '@creasebook/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMatchup, PERIOD_LABELS } from '../../formatting';
import { brandColors, spacing } from '../../styles';
import { Card, SecondaryText } from '../common';
import { GameFigures } from './GameFigures';
import { LiveChip } from './LiveChip';

interface LiveGameCardProps extends PropsWithChildren {
    title: string;
    game: GameWithShots;
}

/** The running totals of a game in progress, above the buttons in `children`. */
export function LiveGameCard({ title, game, children }: LiveGameCardProps): ReactElement {
    const latestPeriod = game.shotEvents.at(-1)?.period ?? '1';
    return (
        <Card style={styles.card}>
            <View style={styles.heading}>
                <View style={styles.text}>
                    <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                    <SecondaryText color={brandColors.onScoreboardVariant}>
                        {formatMatchup(game)} · {PERIOD_LABELS[latestPeriod]}
                    </SecondaryText>
                </View>
                <LiveChip />
            </View>
            <GameFigures totals={game} size={36} />
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { backgroundColor: brandColors.scoreboard },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    title: { color: brandColors.onScoreboard },
});
