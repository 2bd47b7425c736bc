import type { Game } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatRelativeDateTime } from '../../formatting';
import { Card, Overline } from '../common';
import { GameHeading, isGameToday, StartGameButton } from '../games';

export function NextGameCard({ game, now, isEmphasized }: { game: Game; now: Date; isEmphasized: boolean }): ReactElement {
    return (
        <Card>
            <Overline>Next game</Overline>
            <GameHeading game={game} description={formatRelativeDateTime(game.startAt, now)} />
            {isGameToday(game, now) && (
                <StartGameButton
                    game={game}
                    label="Start game"
                    variant={isEmphasized ? 'accent' : 'outlined'}
                    onStarted={() => router.navigate(`/game/${game.id}/live`)}
                />
            )}
        </Card>
    );
}
