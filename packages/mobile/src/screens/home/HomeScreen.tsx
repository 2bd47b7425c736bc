import { findCurrentSeason, type Season } from '@creasebook/shared';
import type { PropsWithChildren, ReactElement } from 'react';

import { NextBadgeCard } from '../../components/achievements';
import { FirstSeasonPrompt, GameActions, RecentGames } from '../../components/home';
import { Screen, type ScreenHeaderProps } from '../../components/layout';
import { SeasonFigures } from '../../components/seasons';
import { ProfileHeaderActions, RecoveryEmailCard } from '../../components/settings';
import { FirstDownloadProgress, RejectionNotice, SyncChip } from '../../components/sync';
import { formatCount } from '../../formatting';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useSeasonSummary } from '../../hooks/useSeasonSummary';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGames, selectSeasons } from '../../state/records';
import { selectFirstDownloadStatus, syncNow } from '../../state/sync';

export function HomeScreen(): ReactElement {
    const ownerId = useCurrentUser().id;
    const now = useCurrentTime();
    const seasons = useAppSelector((state) => selectSeasons(state, ownerId));
    const isDownloading = useAppSelector((state) => selectFirstDownloadStatus(state, ownerId) === 'downloading');
    const season = findCurrentSeason(seasons, now);

    return season ? (
        <SeasonDashboard season={season} now={now} />
    ) : (
        <HomeFrame>{!isDownloading && <FirstSeasonPrompt />}</HomeFrame>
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
            <FirstDownloadProgress ownerId={user.id} />
            {children}
        </Screen>
    );
}
