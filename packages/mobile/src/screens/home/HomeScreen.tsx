import { findCurrentSeason, type Season } from '@creasebook/shared';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { NextBadgeCard } from '../../components/achievements';
import { AppButton } from '../../components/common';
import { PendingDownloadState } from '../../components/games';
import { FirstSeasonPrompt, GameActions, RecentGames } from '../../components/home';
import { Screen, type ScreenHeaderProps } from '../../components/layout';
import { SeasonFigures } from '../../components/seasons';
import { ProfileHeaderActions, RecoveryEmailCard } from '../../components/settings';
import { FirstDownloadProgress, RejectionNotice, SyncChip } from '../../components/sync';
import { formatCount } from '../../formatting';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { useSeasonSummary } from '../../hooks/useSeasonSummary';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGames, selectSeasons } from '../../state/records';
import { syncNow } from '../../state/sync';

export function HomeScreen(): ReactElement {
    const ownerId = useCurrentUser().id;
    const now = useCurrentTime();
    const seasons = useAppSelector((state) => selectSeasons(state, ownerId));
    const isDownloaded = useIsDownloaded(ownerId);
    const season = findCurrentSeason(seasons, now);

    if (season) {
        return <SeasonDashboard season={season} now={now} />;
    }
    return (
        <HomeFrame>
            {isDownloaded ? (
                <FirstSeasonPrompt />
            ) : (
                <PendingDownloadState ownerId={ownerId}>
                    <AppButton
                        variant="text"
                        label="Start a season without waiting"
                        onPress={() => router.navigate('/season/new')}
                    />
                </PendingDownloadState>
            )}
        </HomeFrame>
    );
}

function SeasonDashboard({ season, now }: { season: Season; now: Date }): ReactElement {
    const summary = useSeasonSummary(season);
    const games = useFocusedSelector((state) => selectGames(state, season.ownerId));
    return (
        <HomeFrame
            subtitle={`${season.name} · ${formatCount(summary.shots, 'shot')}`}
            headerContent={<SeasonFigures summary={summary} />}
        >
            <FirstDownloadProgress ownerId={season.ownerId} />
            <GameActions games={games} now={now} />
            <RecentGames ownerId={season.ownerId} />
            <NextBadgeCard ownerId={season.ownerId} />
            <RecoveryEmailCard />
        </HomeFrame>
    );
}

type HomeFrameProps = PropsWithChildren<Pick<ScreenHeaderProps, 'subtitle' | 'headerContent'>>;

function HomeFrame({ children, ...headerProps }: HomeFrameProps): ReactElement {
    const dispatch = useAppDispatch();
    const user = useCurrentUser();
    return (
        <Screen
            {...headerProps}
            title={`Hi, ${user.displayName}`}
            leading="none"
            actions={
                <>
                    <SyncChip />
                    <ProfileHeaderActions />
                </>
            }
            onRefresh={() => dispatch(syncNow())}
        >
            <RejectionNotice />
            {children}
        </Screen>
    );
}
