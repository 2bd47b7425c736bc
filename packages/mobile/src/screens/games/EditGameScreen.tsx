import { findCurrentSeason } from '@creasebook/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GameFormScreen, toGameFormValues } from '../../components/games';
import { navigateBack, NotFoundScreen } from '../../components/layout';
import { SeasonRequiredScreen } from '../../components/seasons';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { type GameFields, selectGame, selectSeasons, updateGame } from '../../state/records';

export function EditGameScreen(): ReactElement {
    const { id: gameId } = useLocalSearchParams<{ id: string }>();
    const dispatch = useAppDispatch();
    const ownerId = useCurrentUser().id;
    const seasons = useAppSelector((state) => selectSeasons(state, ownerId));
    const game = useAppSelector((state) => selectGame(state, ownerId, gameId));

    function saveGame(fields: GameFields): void {
        dispatch(updateGame(gameId, fields));
        navigateBack();
    }

    if (!game) {
        return <NotFoundScreen recordName="game" />;
    }
    // The game's own season is missing if another phone deleted it.
    const season = seasons.find(({ id }) => id === game.seasonId) ?? findCurrentSeason(seasons, new Date(game.startAt));
    if (!season) {
        return <SeasonRequiredScreen title="Edit game" />;
    }
    return (
        <GameFormScreen
            title="Edit game"
            seasons={seasons}
            defaultValues={toGameFormValues({ ...game, seasonId: season.id })}
            shotEvents={game.shotEvents}
            onSave={saveGame}
        />
    );
}
