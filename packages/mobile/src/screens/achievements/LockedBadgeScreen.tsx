import type { BadgeStatus } from '@creasebook/shared';
import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BadgeArt, BadgeProgressBar } from '../../components/achievements';
import { Card, Figure, Overline, SecondaryText } from '../../components/common';
import { Screen } from '../../components/layout';
import { formatNumber } from '../../formatting';
import { formatBadgeName, formatBadgeProgress, formatBadgeRequirement } from '../../state/achievements';
import { spacing } from '../../styles';

export function LockedBadgeScreen({ status }: { status: BadgeStatus }): ReactElement {
    const { badge, progress } = status;
    const progressNote = badge.family === 'save_streak' ? 'Best so far' : `${formatNumber(badge.threshold - progress)} to go`;

    return (
        <Screen title="Not earned yet" leading="close">
            <View style={styles.content}>
                <BadgeArt badge={badge} width={144} isLocked />
                <View style={styles.description}>
                    <Overline>{capitalize(badge.tier)} badge</Overline>
                    <Text variant="headlineSmall" role="heading" style={styles.centeredText}>
                        {formatBadgeName(badge)}
                    </Text>
                    <SecondaryText variant="bodyLarge" style={styles.centeredText}>
                        {formatBadgeRequirement(badge)}
                    </SecondaryText>
                </View>
                <Card style={styles.progress}>
                    <View style={styles.progressLabels}>
                        <Figure size={26}>{formatBadgeProgress(status)}</Figure>
                        <SecondaryText>{progressNote}</SecondaryText>
                    </View>
                    <BadgeProgressBar status={status} />
                </Card>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 400,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xl,
    },
    description: { alignItems: 'center', gap: spacing.xs },
    centeredText: { textAlign: 'center' },
    progress: { alignSelf: 'stretch' },
    progressLabels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
