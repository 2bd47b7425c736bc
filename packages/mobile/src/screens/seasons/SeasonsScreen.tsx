import { findCurrentSeason, sortSeasons } from '@creasebook/shared';
import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { AppButton, EmptyState } from '../../components/common';
import { PendingDownloadState } from '../../components/games';
import { ListScreen } from '../../components/layout';
import { SeasonRow } from '../../components/seasons';
import { FirstDownloadProgress } from '../../components/sync';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGames, selectSeasons } from '../../state/records';
import { syncNow } from '../../state/sync';

export function SeasonsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const ownerId = useCurrentUser().id;
    const seasons = useAppSelector((state) => selectSeasons(state, ownerId));
    const games = useFocusedSelector((state) => selectGames(state, ownerId));
    const isDownloaded = useIsDownloaded(ownerId);
    const currentSeason = findCurrentSeason(seasons, useCurrentTime());
    const gamesBySeasonId = useMemo(() => groupBy(games, (game) => game.seasonId), [games]);

    const newSeasonButton = (
        <AppButton variant="accent" icon="plus" label="New season" onPress={() => router.navigate('/season/new')} />
    );
    const emptyState = (
        <EmptyState
            icon="calendar-month"
            title="No seasons yet"
            message="A season keeps a year’s games and totals together. We’ll fill in this year’s dates for you."
        >
            {newSeasonButton}
        </EmptyState>
    );

    return (
        <ListScreen
            title="Seasons"
            leading="none"
            items={sortSeasons(seasons)}
            renderRow={(season) => (
                <SeasonRow season={season} games={gamesBySeasonId[season.id]} isCurrent={season === currentSeason} />
            )}
            listHeader={!isDownloaded && seasons.length > 0 && <FirstDownloadProgress ownerId={ownerId} />}
            emptyState={isDownloaded ? emptyState : <PendingDownloadState ownerId={ownerId} />}
            floatingAction={(seasons.length > 0 || !isDownloaded) && newSeasonButton}
            onRefresh={() => dispatch(syncNow())}
        />
    );
}
