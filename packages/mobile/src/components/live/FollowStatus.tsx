import { findLatestShot, type GameWithShots } from '@creasebook/shared';
import { router } from 'expo-router';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { OutcomeIcon } from './OutcomeIcon';
import { formatTime, OUTCOME_LABELS, PERIOD_LABELS, RESULT_LABELS } from '../../formatting';
import { useAppSelector } from '../../state/hooks';
import { selectLastSyncedAt } from '../../state/sync';
import { spacing } from '../../styles';
import { AppButton, SecondaryText } from '../common';

function describeLastUpdate(syncedAt: number | null, now: Date): string {
    if (syncedAt === null) {
        return 'Waiting for an update';
    }
    return moment(now).diff(syncedAt, 'minutes') < 1 ? 'Updated just now' : `Updated ${moment(syncedAt).from(now)}`;
}

/** The latest shot, or the result once the game is final, and the age of the last download. */
export function FollowStatus({ game, now }: { game: GameWithShots; now: Date }): ReactElement {
    const syncedAt = useAppSelector((state) => selectLastSyncedAt(state, game.ownerId));
    const latestShot = findLatestShot(game.shotEvents);
    const shotDescription = latestShot
        ? `${OUTCOME_LABELS[latestShot.outcome]} in ${PERIOD_LABELS[latestShot.period]} at ${formatTime(latestShot.createdAt)}`
        : 'Waiting for the first shot';

    return (
        <View style={styles.status}>
            {latestShot && !game.result && <OutcomeIcon outcome={latestShot.outcome} />}
            <View style={styles.text}>
                <Text variant="titleSmall" accessibilityLiveRegion="polite">
                    {game.result ? `Final · ${RESULT_LABELS[game.result]}` : shotDescription}
                </Text>
                <SecondaryText>{describeLastUpdate(syncedAt, now)}</SecondaryText>
            </View>
            {game.result && (
                <AppButton compact variant="accent" label="See summary" onPress={() => router.dismissTo(`/game/${game.id}`)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    status: { minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
    text: { flex: 1 },
});
