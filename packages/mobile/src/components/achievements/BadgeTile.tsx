import type { BadgeStatus } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { BadgeArt } from './BadgeArt';
import { BadgeProgressBar } from './BadgeProgressBar';
import { openBadge } from './openBadge';
import { formatDate } from '../../formatting';
import { describeBadgeStatus, formatBadgeProgress } from '../../state/achievements';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '../../styles';
import { SecondaryText } from '../common';

export function BadgeTile({ ownerId, status }: { ownerId: string; status: BadgeStatus }): ReactElement {
    const { badge, award } = status;
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={describeBadgeStatus(status)}
            onPress={() => openBadge({ ownerId, badgeKey: badge.key })}
            style={styles.tile}
        >
            <View style={styles.content}>
                <BadgeArt badge={badge} width={62} isLocked={!award} />
                <SecondaryText variant="bodySmall" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.caption}>
                    {award ? formatDate(award.earnedAt) : formatBadgeProgress(status)}
                </SecondaryText>
                {!award && (
                    <View aria-hidden style={styles.progress}>
                        <BadgeProgressBar status={status} />
                    </View>
                )}
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, borderRadius: radius.control },
    content: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
    caption: { flexGrow: 1, marginTop: spacing.xs, marginHorizontal: spacing.xs, textAlign: 'center' },
    progress: { width: '100%', maxWidth: 128, paddingHorizontal: spacing.sm },
});
