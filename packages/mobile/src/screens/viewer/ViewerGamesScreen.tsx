import { findCurrentSeason, type Season, sortSeasons } from '@creasebook/shared';
import { type ReactElement, type ReactNode, useState } from 'react';

import { EmptyState, Select } from '../../components/common';
import { GameListScreen, GameRow, PendingDownloadState } from '../../components/games';
import { Screen } from '../../components/layout';
import { describeSeasonSummary, SeasonFigures } from '../../components/seasons';
import { LeaveButton } from '../../components/viewer';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useGoaltender } from '../../hooks/useGoaltender';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { useLiveGamePolling } from '../../hooks/useLiveGamePolling';
import { useSeasonGames } from '../../hooks/useSeasonGames';
import { useSeasonSummary } from '../../hooks/useSeasonSummary';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSeasons } from '../../state/records';
import { syncNow } from '../../state/sync';

const NO_GAMES_STATE = <EmptyState icon="hockey-puck" title="No games yet" message="Games show here once they’re added." />;

export function ViewerGamesScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { ownerId, displayName } = useGoaltender();
    const now = useCurrentTime();
    const seasons = useAppSelector((state) => selectSeasons(state, ownerId));
    const isDownloaded = useIsDownloaded(ownerId);
    const [selectedSeasonId, setSelectedSeasonId] = useState<string>();
    const season = seasons.find(({ id }) => id === selectedSeasonId) ?? findCurrentSeason(seasons, now);

    if (!season) {
        return (
            <Screen title={displayName} actions={<LeaveButton />} onRefresh={() => dispatch(syncNow())}>
                {isDownloaded ? NO_GAMES_STATE : <PendingDownloadState ownerId={ownerId} />}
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
            ownerId={season.ownerId}
            games={games}
            Row={GameRow}
            emptyState={NO_GAMES_STATE}
            onRefresh={() => dispatch(syncNow())}
        />
    );
}
