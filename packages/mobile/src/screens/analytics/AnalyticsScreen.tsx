import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AnalyticsLinks, CompareTab, HeatMapTab, PeriodsTab, TrendTab } from '../../components/analytics';
import { AppButton, EmptyState, Notice, SegmentedControl, Select } from '../../components/common';
import { PendingDownloadState } from '../../components/games';
import { Screen } from '../../components/layout';
import { useGoaltender } from '../../hooks/useGoaltender';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { useSeasonFilter } from '../../hooks/useSeasonFilter';
import { useAppDispatch } from '../../state/hooks';
import { syncNow } from '../../state/sync';
import { spacing } from '../../styles';

const TABS = [
    { value: 'trend', label: 'Trend' },
    { value: 'heatMap', label: 'Heat map' },
    { value: 'periods', label: 'Periods' },
    { value: 'compare', label: 'Compare' },
] as const;

type Tab = (typeof TABS)[number]['value'];

/** The analytics of the route's `ownerId` for a viewer, otherwise of the signed-in goaltender. */
export function AnalyticsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { ownerId, displayName, catchingHand, isViewed } = useGoaltender();
    const isDownloaded = useIsDownloaded(ownerId);
    const { picker, season, games, careerGames, playedSeasons } = useSeasonFilter(ownerId);
    const [tab, setTab] = useState<Tab>('trend');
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

    function renderTab(): ReactElement {
        if (tab === 'compare') {
            return <CompareTab seasons={playedSeasons} games={careerGames} />;
        }
        if (games.length === 0) {
            return renderEmptyState();
        }
        switch (tab) {
            case 'trend':
                return <TrendTab games={games} />;
            case 'heatMap':
                return <HeatMapTab games={games} catchingHand={catchingHand} />;
            case 'periods':
                return <PeriodsTab games={games} />;
        }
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
                        options={TABS}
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
            {hasFinalGames ? renderTab() : renderEmptyState()}
            {linkProps.games.length > 0 && <AnalyticsLinks {...linkProps} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    seasonPicker: { maxWidth: '50%', marginRight: spacing.sm },
});
