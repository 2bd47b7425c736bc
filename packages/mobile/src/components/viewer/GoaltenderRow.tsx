import { findCurrentSeason, formatSavePercentage, type Season } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GoaltenderActivity } from './goaltenderActivity';
import { useSeasonSummary } from '../../hooks/useSeasonSummary';
import { useAppSelector } from '../../state/hooks';
import { selectSeasons } from '../../state/records';
import { selectFirstDownloadStatus } from '../../state/sync';
import { spacing } from '../../styles';
import { Avatar, Figure, ListRow, Overline } from '../common';

export function GoaltenderRow({ activity, now }: { activity: GoaltenderActivity; now: Date }): ReactElement {
    const seasons = useAppSelector((state) => selectSeasons(state, activity.id));
    const downloadStatus = useAppSelector((state) => selectFirstDownloadStatus(state, activity.id));
    const season = downloadStatus === 'complete' ? findCurrentSeason(seasons, now) : undefined;
    const descriptions = { complete: activity.description, downloading: 'Downloading games…', failed: 'Waiting to download' };

    return (
        <ListRow
            showChevron
            title={activity.displayName}
            description={descriptions[downloadStatus]}
            leading={<Avatar name={activity.displayName} />}
            trailing={season && <SeasonSavePercentage season={season} />}
            onPress={() => router.navigate(`/goaltender/${activity.id}/games`)}
        />
    );
}

function SeasonSavePercentage({ season }: { season: Season }): ReactElement {
    const { saves, shots } = useSeasonSummary(season);
    return (
        <View style={styles.figure}>
            <Figure>{formatSavePercentage(saves, shots)}</Figure>
            <Overline>Season</Overline>
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { alignItems: 'flex-end', marginRight: -spacing.sm },
});
