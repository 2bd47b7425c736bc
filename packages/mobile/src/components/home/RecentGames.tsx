import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectFinalGames } from '../../state/records';
import { Avatar, ListRow, RowGroup, SectionHeader } from '../common';
import { GameRow } from '../games';

const RECENT_GAME_COUNT = 3;

export function RecentGames({ ownerId }: { ownerId: string }): ReactElement {
    const finalGames = useFocusedSelector((state) => selectFinalGames(state, ownerId));
    const recentGames = finalGames.slice(-RECENT_GAME_COUNT).reverse();
    const [latestGame] = recentGames;

    return (
        <>
            <SectionHeader
                title="Last three games"
                action={latestGame && { label: 'See all', onPress: () => router.navigate(`/season/${latestGame.seasonId}`) }}
            />
            <RowGroup>
                {recentGames.map((game) => (
                    <GameRow key={game.id} game={game} />
                ))}
                {!latestGame && (
                    <ListRow
                        title="No finished games yet"
                        description="Log a game and its saves will show here."
                        leading={<Avatar icon="hockey-sticks" />}
                    />
                )}
            </RowGroup>
        </>
    );
}
