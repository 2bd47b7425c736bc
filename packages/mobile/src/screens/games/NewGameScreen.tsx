import { findCurrentSeason } from '@creasebook/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { createNewGameValues, GameFormScreen, getNextFullHour, moveDateIntoSeason } from '../../components/games';
import { SeasonRequiredScreen } from '../../components/seasons';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDispatchWithinLimits } from '../../hooks/useDispatchWithinLimits';
import { useAppSelector } from '../../state/hooks';
import { createGame, type GameFields, selectGames, selectSeasons } from '../../state/records';

export function NewGameScreen(): ReactElement {
    const { seasonId } = useLocalSearchParams<{ seasonId?: string }>();
    const dispatchWithinLimits = useDispatchWithinLimits();
    const ownerId = useCurrentUser().id;
    const seasons = useAppSelector((state) => selectSeasons(state, ownerId));
    const games = useAppSelector((state) => selectGames(state, ownerId));
    const [nextHour] = useState(() => getNextFullHour(new Date()));

    function saveGame(fields: GameFields): void {
        const game = dispatchWithinLimits(createGame(fields));
        if (game) {
            router.replace(`/game/${game.id}`);
        }
    }

    const requestedSeason = seasons.find(({ id }) => id === seasonId);
    const season = requestedSeason ?? findCurrentSeason(seasons, nextHour);
    if (!season) {
        return <SeasonRequiredScreen title="New game" />;
    }
    const startAt = requestedSeason ? moveDateIntoSeason(nextHour, requestedSeason) : nextHour;
    return (
        <GameFormScreen
            title="New game"
            seasons={seasons}
            defaultValues={createNewGameValues(games, season, startAt)}
            shotEvents={[]}
            onSave={saveGame}
        />
    );
}
