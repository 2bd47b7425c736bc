import type { Game } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCount, formatRelativeDateTime } from '../../formatting';
import { AppButton, Card, Overline } from '../common';
import { FieldRow, GameHeading, StartGameButton } from '../games';

interface GameCardProps {
    game: Game;
    now: Date;
}

export function StaleGameCard({ game, now }: GameCardProps): ReactElement {
    return (
        <Card>
            <Overline>Not finished</Overline>
            <GameHeading
                game={game}
                description={`${formatRelativeDateTime(game.startAt, now)} · ${formatCount(game.shots, 'shot')}`}
            />
            <FieldRow minWidth={120}>
                <AppButton
                    compact
                    variant="outlined"
                    label="Resume game"
                    onPress={() => router.navigate(`/game/${game.id}/live`)}
                />
                <AppButton compact label="Finish game" onPress={() => router.navigate(`/game/${game.id}/end`)} />
            </FieldRow>
        </Card>
    );
}

export function OverdueGameCard({ game, now }: GameCardProps): ReactElement {
    return (
        <Card>
            <Overline>No result yet</Overline>
            <GameHeading game={game} description={formatRelativeDateTime(game.startAt, now)} />
            <FieldRow>
                <AppButton
                    compact
                    variant="outlined"
                    label="From scoresheet"
                    onPress={() => router.navigate(`/game/${game.id}/scoresheet`)}
                />
                <StartGameButton
                    compact
                    game={game}
                    label="Enter game"
                    icon="pencil-outline"
                    onStarted={() => router.navigate(`/game/${game.id}/live`)}
                />
            </FieldRow>
        </Card>
    );
}
