import type { Season } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppButton, EmptyState, HeaderButton } from '../../components/common';
import { EditableGameRow, GameListScreen } from '../../components/games';
import { NotFoundScreen } from '../../components/layout';
import { describeSeasonSummary, formatSeasonDates, SeasonFigures } from '../../components/seasons';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { useRouteSeason } from '../../hooks/useRouteSeason';
import { useSeasonGames } from '../../hooks/useSeasonGames';
import { useSeasonSummary } from '../../hooks/useSeasonSummary';
import { useShareReport } from '../../hooks/useShareReport';
import { useAppDispatch } from '../../state/hooks';
import { syncNow } from '../../state/sync';

export function SeasonScreen(): ReactElement {
    const season = useRouteSeason();
    return season ? <SeasonGames season={season} /> : <NotFoundScreen recordName="season" />;
}

function SeasonGames({ season }: { season: Season }): ReactElement {
    const dispatch = useAppDispatch();
    const games = useSeasonGames(season);
    const summary = useSeasonSummary(season);
    const isDownloaded = useIsDownloaded(season.ownerId);
    const { shareSeasonReport } = useShareReport();
    const newGameButton = (
        <AppButton
            variant="accent"
            icon="plus"
            label="New game"
            onPress={() => router.navigate(`/game/new?seasonId=${season.id}`)}
        />
    );

    return (
        <GameListScreen
            title={season.name}
            subtitle={summary.gameCount > 0 ? describeSeasonSummary(summary) : formatSeasonDates(season)}
            actions={
                <>
                    {summary.gameCount > 0 && (
                        <HeaderButton icon="export-variant" label="Share season report" onPress={() => shareSeasonReport(season)} />
                    )}
                    <HeaderButton
                        icon="pencil-outline"
                        label="Edit season"
                        onPress={() => router.navigate(`/season/${season.id}/edit`)}
                    />
                </>
            }
            headerContent={<SeasonFigures summary={summary} />}
            ownerId={season.ownerId}
            games={games}
            Row={EditableGameRow}
            emptyState={
                <EmptyState
                    icon="hockey-puck"
                    title="No games yet"
                    message="Add the next game, or one that has already been played."
                >
                    {newGameButton}
                </EmptyState>
            }
            floatingAction={(games.length > 0 || !isDownloaded) && newGameButton}
            onRefresh={() => dispatch(syncNow())}
        />
    );
}
