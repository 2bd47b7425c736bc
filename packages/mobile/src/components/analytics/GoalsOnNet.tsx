import { type CatchingHand, countGoalsByNetZone, type GameWithShots, sumShotTotals } from '@creasebook/shared';
import { sum } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../formatting';
import { Card, SecondaryText, SectionHeader } from '../common';
import { NetDrawing } from '../rink';

interface GoalsOnNetProps {
    games: readonly GameWithShots[];
    catchingHand: CatchingHand;
}

/** A card with the goal count of each net zone. Renders nothing when no goal of `games` has a `netZone`. */
export function GoalsOnNet({ games, catchingHand }: GoalsOnNetProps): ReactElement | null {
    const goalCounts = useMemo(() => countGoalsByNetZone(games), [games]);
    const markedCount = sum(Object.values(goalCounts));
    const unmarkedCount = sumShotTotals(games).goalsAgainst - markedCount;

    if (markedCount === 0) {
        return null;
    }
    return (
        <Card>
            <SectionHeader title="Where the goals went in" />
            <View style={styles.net}>
                <NetDrawing catchingHand={catchingHand} counts={goalCounts} />
            </View>
            <SecondaryText variant="bodySmall" style={styles.note}>
                As the shooter sees it.{unmarkedCount > 0 && ` Not shown: ${formatCount(unmarkedCount, 'unmarked goal')}.`}
            </SecondaryText>
        </Card>
    );
}

const styles = StyleSheet.create({
    net: { width: '100%', maxWidth: 400, alignSelf: 'center' },
    note: { textAlign: 'center' },
});
