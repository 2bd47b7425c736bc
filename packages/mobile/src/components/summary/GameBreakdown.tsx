import { hasLocation } from '@creasebook/shared';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { MiniHeatMap } from './MiniHeatMap';
import { formatCount } from '../../formatting';
import { GoalsOnNet, PeriodTable } from '../analytics';
import { AppButton, Avatar, Card, EmptyState, ListRow, Notice, RowGroup } from '../common';
import type { GameScreenProps } from '../live';

/** The period table, heat map, net and shot list link of a game that has started. */
export function GameBreakdown({ game, goaltender, isOwner }: GameScreenProps): ReactElement {
    const games = useMemo(() => [game], [game]);

    if (game.shots === 0) {
        return (
            <>
                <PeriodTable games={games} />
                <Card>
                    <EmptyState icon="hockey-puck" title="No shots logged" message="A game with no shots has no save percentage.">
                        {isOwner && (
                            <AppButton
                                variant="outlined"
                                label="Add from scoresheet"
                                onPress={() => router.navigate(`/game/${game.id}/scoresheet`)}
                            />
                        )}
                    </EmptyState>
                </Card>
            </>
        );
    }
    return (
        <>
            <PeriodTable games={games} />
            {game.shotEvents.some(hasLocation) ? (
                <MiniHeatMap game={game} />
            ) : (
                <Notice
                    icon="clipboard-text-outline"
                    message={`No heat map: ${formatCount(game.shots, 'shot')} with no location.`}
                />
            )}
            <GoalsOnNet games={games} catchingHand={goaltender.catchingHand} />
            <RowGroup>
                <ListRow
                    showChevron
                    title="Shot by shot"
                    description={formatCount(game.shots, 'shot')}
                    leading={<Avatar icon="format-list-bulleted" />}
                    onPress={() => router.navigate(`/game/${game.id}/shots`)}
                />
            </RowGroup>
        </>
    );
}
