import type { Game } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatRelativeDateTime } from '../../formatting';
import { useStartGame } from '../../hooks/useStartGame';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { spacing } from '../../styles';
import { AppButton, Avatar, Card, EmptyState, ListRow, RowGroup, SecondaryText, SectionHeader } from '../common';
import { DateTile, formatGameFormat, isGameOverdue } from '../games';
import { navigateBack } from '../layout';

interface ScheduledGameDetailsProps {
    game: Game;
    isOwner: boolean;
    now: Date;
}

export function ScheduledGameDetails({ game, isOwner, now }: ScheduledGameDetailsProps): ReactElement {
    const confirmAndStartGame = useStartGame();

    const { submit: openRink } = useSubmitOnce(async () => {
        if (await confirmAndStartGame(game)) {
            router.replace(`/game/${game.id}/live`);
        }
    });

    return (
        <>
            <Card>
                <View style={styles.schedule}>
                    <DateTile date={game.startAt} size={52} />
                    <View style={styles.text}>
                        <Text variant="titleMedium">{formatRelativeDateTime(game.startAt, now)}</Text>
                        <SecondaryText>
                            {game.homeAway === 'home' ? 'Home' : 'Away'} · {formatGameFormat(game)}
                        </SecondaryText>
                    </View>
                </View>
                {isOwner && !isGameOverdue(game, now) && (
                    <AppButton variant="accent" icon="play" label="Start game" onPress={openRink} />
                )}
            </Card>
            {isOwner ? (
                <>
                    <SectionHeader title="Enter afterwards" />
                    <RowGroup>
                        <ListRow
                            showChevron
                            title="On the rink"
                            description="Tap where each shot came from"
                            leading={<Avatar icon="gesture-tap" />}
                            onPress={openRink}
                        />
                        <ListRow
                            showChevron
                            title="From scoresheet"
                            description="Shots and goals by period"
                            leading={<Avatar icon="clipboard-text-outline" />}
                            onPress={() => router.navigate(`/game/${game.id}/scoresheet`)}
                        />
                    </RowGroup>
                    <AppButton variant="outlined" label="Done" onPress={navigateBack} style={styles.doneButton} />
                </>
            ) : (
                <EmptyState
                    icon="clock-outline"
                    title="Not started yet"
                    message="Shots appear here once the game is being logged."
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    schedule: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    doneButton: { marginTop: 'auto' },
});
