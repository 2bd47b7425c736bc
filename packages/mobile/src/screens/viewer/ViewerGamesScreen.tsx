import { findCurrentSeason, type Season, sortSeasons } from '@creasebook/shared';
import { type ReactElement, type ReactNode, useState } from 'react';

import { EmptyState, Select } from '../../components/common';
import { GameListScreen, GameRow } from '../../components/games';
import { Screen } from '../../components/layout';
import { describeSeasonSummary, SeasonFigures } from '../../components/seasons';
import { FirstDownloadProgress } from '../../components/sync';
import { LeaveButton } from '../../components/viewer';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useGoaltender } from '../../hooks/useGoaltender';
import { useLiveGamePolling } from '../../hooks/useLiveGamePolling';
import { useSeasonGames } from '../../hooks/useSeasonGames';
import { useSeasonSummary } from '../../hooks/useSeasonSummary';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSeasons } from '../../state/records';
import { selectFirstDownloadStatus, syncNow } from '../../state/sync';

const NO_GAMES_STATE = (
    <EmptyState icon="hockey-puck" title="No games yet" message="Games will show here as soon as they’re added." />
);

export function ViewerGamesScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { ownerId, displayName } = useGoaltender();
    const now = useCurrentTime();
    const seasons = useAppSelector((state) => selectSeasons(state, ownerId));
    const isDownloaded = useAppSelector((state) => selectFirstDownloadStatus(state, ownerId) === 'complete');
    const [selectedSeasonId, setSelectedSeasonId] = useState<string>();
    const season = seasons.find(({ id }) => id === selectedSeasonId) ?? findCurrentSeason(seasons, now);

    if (!season || !isDownloaded) {
        return (
            <Screen title={displayName} actions={<LeaveButton />} onRefresh={() => dispatch(syncNow())}>
                {isDownloaded ? NO_GAMES_STATE : <FirstDownloadProgress ownerId={ownerId} />}
            </Screen>
        );
    }
    const seasonPicker = seasons.length > 1 && (
        <Select
            label="Season"
            tone="scoreboard"
            options={sortSeasons(seasons).map(({ id, name }) => ({ value: id, label: name }))}
            value={season.id}
            onChange={setSelectedSeasonId}
        />
    );
    return <ViewedSeasonGames season={season} seasonPicker={seasonPicker} />;
}

function ViewedSeasonGames({ season, seasonPicker }: { season: Season; seasonPicker: ReactNode }): ReactElement {
    const dispatch = useAppDispatch();
    const { displayName } = useGoaltender();
    const games = useSeasonGames(season);
    const summary = useSeasonSummary(season);
    const hasLiveGame = games.some((game) => game.status === 'live');
    useLiveGamePolling(season.ownerId, hasLiveGame);

    return (
        <GameListScreen
            title={displayName}
            subtitle={seasonPicker ? describeSeasonSummary(summary) : `${season.name} · ${describeSeasonSummary(summary)}`}
            actions={<LeaveButton />}
            headerContent={
                <>
                    <SeasonFigures summary={summary} />
                    {seasonPicker}
                </>
            }
            games={games}
            Row={GameRow}
            emptyState={NO_GAMES_STATE}
            onRefresh={() => dispatch(syncNow())}
        />
    );
}
