import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ANALYTICS_TABS, AnalyticsLinks, type AnalyticsTab, AnalyticsTabs } from '../../components/analytics';
import { AppButton, EmptyState, Notice, SegmentedControl, Select } from '../../components/common';
import { PendingDownloadState } from '../../components/games';
import { Screen } from '../../components/layout';
import { useGoaltender } from '../../hooks/useGoaltender';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { useSeasonFilter } from '../../hooks/useSeasonFilter';
import { useAppDispatch } from '../../state/hooks';
import { syncNow } from '../../state/sync';
import { spacing } from '../../styles';

/** The analytics of the route's `ownerId` for a viewer, otherwise of the signed-in goaltender. */
export function AnalyticsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { ownerId, displayName, catchingHand, isViewed } = useGoaltender();
    const isDownloaded = useIsDownloaded(ownerId);
    const { picker, season, games, careerGames, playedSeasons } = useSeasonFilter(ownerId);
    const [tab, setTab] = useState<AnalyticsTab>('trend');
    const hasFinalGames = careerGames.length > 0;
    const linkProps = tab === 'compare' ? { games: careerGames } : { games, season };

    function renderEmptyState(): ReactElement {
        if (!isDownloaded) {
            return <PendingDownloadState ownerId={ownerId} />;
        }
        const message = season
            ? `${season.name} has no finished games yet.`
            : 'Save percentage, heat maps and period splits appear here after the first game.';
        return (
            <EmptyState icon="chart-line" title="Finish a game to see analytics" message={message}>
                {!isViewed && <AppButton label="Go to Home" variant="outlined" onPress={() => router.navigate('/home')} />}
            </EmptyState>
        );
    }

    return (
        <Screen
            wide
            title="Analytics"
            subtitle={isViewed ? displayName : undefined}
            leading={isViewed ? 'back' : 'none'}
            actions={
                hasFinalGames &&
                tab !== 'compare' && <Select {...picker} label="Season" tone="scoreboard" style={styles.seasonPicker} />
            }
            headerContent={
                hasFinalGames && (
                    <SegmentedControl
                        label="Analytics"
                        tone="scoreboard"
                        optionRole="tab"
                        options={ANALYTICS_TABS}
                        value={tab}
                        onChange={setTab}
                    />
                )
            }
            contentKey={tab}
            onRefresh={() => dispatch(syncNow())}
        >
            {hasFinalGames && !isDownloaded && (
                <Notice message="Some games haven’t downloaded yet, so these numbers are incomplete." />
            )}
            {hasFinalGames && (
                <AnalyticsTabs
                    selectedTab={tab}
                    games={games}
                    careerGames={careerGames}
                    playedSeasons={playedSeasons}
                    catchingHand={catchingHand}
                />
            )}
            {linkProps.games.length > 0 ? <AnalyticsLinks {...linkProps} /> : renderEmptyState()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    seasonPicker: { maxWidth: '50%', marginRight: spacing.sm },
});
