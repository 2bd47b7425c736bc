import { type BadgeStatus, findNewestAward } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BadgeArt } from './BadgeArt';
import { BadgeHighlight } from './BadgeHighlight';
import { BadgeTile } from './BadgeTile';
import { openBadge } from './openBadge';
import { formatDate } from '../../formatting';
import { describeBadgeStatus, formatBadgeName, formatBadgeRequirement } from '../../state/achievements';
import { spacing } from '../../styles';
import { Card, ListRow, RowGroup } from '../common';

const TIERED_FAMILIES = [
    { family: 'save_streak', title: 'Save streak' },
    { family: 'career_saves', title: 'Career saves' },
    { family: 'games_played', title: 'Games played' },
    { family: 'career_shutouts', title: 'Career shutouts' },
];

function ShutoutRow({ ownerId, status }: { ownerId: string; status: BadgeStatus }): ReactElement {
    const { badge, award } = status;
    return (
        <RowGroup>
            <ListRow
                showChevron
                title={formatBadgeName(badge)}
                description={award ? formatDate(award.earnedAt) : formatBadgeRequirement(badge)}
                accessibilityLabel={describeBadgeStatus(status)}
                leading={
                    <View style={styles.rowArt}>
                        <BadgeArt badge={badge} width={56} isLocked={!award} />
                    </View>
                }
                onPress={() => openBadge({ ownerId, badgeKey: badge.key })}
            />
        </RowGroup>
    );
}

/** The newest badge, then every badge by family. */
export function BadgeCollection({ ownerId, statuses }: { ownerId: string; statuses: BadgeStatus[] }): ReactElement {
    const newestAward = findNewestAward(statuses);
    const shutoutStatus = statuses.find((status) => status.badge.family === 'shutout');

    return (
        <>
            {newestAward && (
                <Card>
                    <BadgeHighlight
                        badge={newestAward.badge}
                        overline="Newest"
                        description={formatDate(newestAward.earnedAt)}
                        buttonVariant="outlined"
                        onShare={() => openBadge({ ownerId, badgeKey: newestAward.badge.key })}
                    />
                </Card>
            )}
            {TIERED_FAMILIES.map(({ family, title }) => (
                <Card key={family} style={styles.familyCard}>
                    <Text variant="titleSmall" role="heading" style={styles.familyTitle}>
                        {title}
                    </Text>
                    <View style={styles.tiles}>
                        {statuses
                            .filter((status) => status.badge.family === family)
                            .map((status) => (
                                <BadgeTile key={status.badge.key} ownerId={ownerId} status={status} />
                            ))}
                    </View>
                </Card>
            ))}
            {shutoutStatus && <ShutoutRow ownerId={ownerId} status={shutoutStatus} />}
        </>
    );
}

const styles = StyleSheet.create({
    familyCard: { gap: 0, padding: spacing.sm },
    familyTitle: { marginHorizontal: spacing.sm, marginTop: spacing.xs },
    tiles: { flexDirection: 'row' },
    rowArt: { paddingVertical: spacing.sm },
});
