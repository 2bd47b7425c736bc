import type { GameWithShots } from '@creasebook/shared';
import { type ComponentType, type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsDownloaded } from '../../hooks/useIsDownloaded';
import { spacing } from '../../styles';
import { RowGroupItem, SectionHeader } from '../common';
import { ScreenFrame, type ScrollingScreenProps, useScrollProps } from '../layout';
import { FirstDownloadProgress } from '../sync';
import { groupGamesByPhase } from './gameSchedule';

interface GameListScreenProps extends ScrollingScreenProps {
    ownerId: string;
    /** Ordered oldest first. */
    games: readonly GameWithShots[];
    Row: ComponentType<{ game: GameWithShots }>;
    emptyState: ReactElement;
}

const COLLAPSED_UPCOMING_COUNT = 3;
/** In screen heights. The default of 21 renders a whole season while the screen is still opening. */
const RENDER_WINDOW_SIZE = 5;

/** A virtualized list of games, in sections by phase. A long schedule starts collapsed, so that results stay in view. */
export function GameListScreen({ ownerId, games, Row, emptyState, ...screenProps }: GameListScreenProps): ReactElement {
    const scrollProps = useScrollProps(screenProps);
    const isDownloaded = useIsDownloaded(ownerId);
    const { live, stale, overdue, upcoming, final } = groupGamesByPhase(games, useCurrentTime());
    const [isScheduleExpanded, setIsScheduleExpanded] = useState(false);

    const scheduleToggle = {
        label: isScheduleExpanded ? 'Show fewer' : `Show all ${upcoming.length}`,
        onPress: () => setIsScheduleExpanded(!isScheduleExpanded),
    };
    const sections = [
        { key: 'live', title: 'In progress', data: live },
        {
            key: 'upcoming',
            title: 'Upcoming',
            data: isScheduleExpanded ? upcoming : upcoming.slice(0, COLLAPSED_UPCOMING_COUNT),
            action: upcoming.length > COLLAPSED_UPCOMING_COUNT ? scheduleToggle : undefined,
        },
        { key: 'unfinished', title: 'No result yet', data: [...stale, ...overdue] },
        { key: 'final', title: 'Played', data: final },
    ];

    const downloadNotice = (
        <View style={styles.downloadNotice}>
            <FirstDownloadProgress ownerId={ownerId} />
        </View>
    );

    return (
        <ScreenFrame {...screenProps}>
            <SectionList
                {...scrollProps}
                sections={sections.filter((section) => section.data.length > 0)}
                windowSize={RENDER_WINDOW_SIZE}
                stickySectionHeadersEnabled={false}
                renderSectionHeader={({ section }) => (
                    <View style={styles.sectionHeader}>
                        <SectionHeader title={section.title} action={section.action} />
                    </View>
                )}
                renderItem={({ item, index, section }) => (
                    <RowGroupItem index={index} rowCount={section.data.length}>
                        <Row game={item} />
                    </RowGroupItem>
                )}
                renderSectionFooter={() => <View style={styles.sectionFooter} />}
                ListHeaderComponent={isDownloaded ? null : downloadNotice}
                ListEmptyComponent={isDownloaded ? emptyState : null}
            />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    downloadNotice: { marginBottom: spacing.lg },
    sectionHeader: { paddingBottom: spacing.sm },
    sectionFooter: { height: spacing.lg },
});
