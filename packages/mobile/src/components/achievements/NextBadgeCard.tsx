import { findNextBadge } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { BadgeArt } from './BadgeArt';
import { BadgeProgressBar } from './BadgeProgressBar';
import { openBadge } from './openBadge';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { describeBadgeStatus, formatBadgeProgress, selectBadgeStatuses } from '../../state/achievements';
import { spacing } from '../../styles';
import { RowGroup, SecondaryText } from '../common';

/** The locked badge that `ownerId` is nearest to earning. Renders nothing when `findNextBadge` finds none. */
export function NextBadgeCard({ ownerId }: { ownerId: string }): ReactElement | null {
    const status = findNextBadge(useFocusedSelector((state) => selectBadgeStatuses(state, ownerId)));
    if (!status) {
        return null;
    }

    return (
        <RowGroup>
            <TouchableRipple
                role="button"
                aria-label={`Next badge: ${describeBadgeStatus(status)}`}
                onPress={() => openBadge({ ownerId, badgeKey: status.badge.key })}
            >
                <View aria-hidden style={styles.row}>
                    <BadgeArt badge={status.badge} width={40} isLocked />
                    <View style={styles.details}>
                        <View style={styles.labels}>
                            <Text variant="titleSmall">Next badge</Text>
                            <SecondaryText>{formatBadgeProgress(status)}</SecondaryText>
                        </View>
                        <BadgeProgressBar status={status} />
                    </View>
                </View>
            </TouchableRipple>
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    details: { flex: 1, gap: spacing.sm },
    labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
