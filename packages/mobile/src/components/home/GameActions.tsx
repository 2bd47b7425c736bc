import type { GameWithShots } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NewGameButtons } from './NewGameButtons';
import { NextGameCard } from './NextGameCard';
import { OverdueGameCard, StaleGameCard } from './UnfinishedGameCards';
import { formatCount } from '../../formatting';
import { AppButton } from '../common';
import { groupGamesByPhase, isGameToday, LiveGameCard } from '../games';

/** The games that need an action, most urgent first, and the buttons that add one. Exactly one button is emphasized. */
export function GameActions({ games, now }: { games: readonly GameWithShots[]; now: Date }): ReactElement {
    const { live, stale, overdue, upcoming } = groupGamesByPhase(games, now);
    const [staleGame, ...olderStaleGames] = stale;
    const [overdueGame, ...olderOverdueGames] = overdue;
    const [nextGame] = upcoming;
    const isGameDay = nextGame !== undefined && isGameToday(nextGame, now);

    return (
        <>
            {live.map((game, index) => (
                <LiveGameCard key={game.id} title="Game in progress" game={game}>
                    <AppButton
                        variant={index === 0 ? 'accent' : 'primary'}
                        icon="play"
                        label="Resume game"
                        onPress={() => router.navigate(`/game/${game.id}/live`)}
                    />
                </LiveGameCard>
            ))}
            {staleGame && <StaleGameCard game={staleGame} now={now} />}
            {nextGame && <NextGameCard game={nextGame} now={now} isEmphasized={live.length === 0} />}
            <NewGameButtons isEmphasized={live.length === 0 && !isGameDay} />
            {overdueGame && <OverdueGameCard game={overdueGame} now={now} />}
            <OlderGamesLink games={[...olderStaleGames, ...olderOverdueGames]} />
        </>
    );
}

function OlderGamesLink({ games }: { games: readonly GameWithShots[] }): ReactElement | null {
    const [firstGame] = games;
    if (!firstGame) {
        return null;
    }
    return (
        <AppButton
            compact
            variant="text"
            label={`${formatCount(games.length, 'more game')} with no result`}
            onPress={() => router.navigate(`/season/${firstGame.seasonId}`)}
        />
    );
}
