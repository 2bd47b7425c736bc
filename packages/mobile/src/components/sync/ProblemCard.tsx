import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { SyncProblem } from '../../state/records';
import { spacing } from '../../styles';
import { Avatar, Card, Notice, SecondaryText } from '../common';
import { ProblemChoices } from './ProblemChoices';
import { describeProblem, formatRecordDetails, formatRecordName } from './problemDescriptions';

export function ProblemCard({ problem }: { problem: SyncProblem }): ReactElement {
    const { summary, advice } = describeProblem(problem);
    return (
        <Card>
            <View style={styles.heading}>
                <Avatar icon={problem.recordType === 'game' ? 'hockey-puck' : 'calendar-month-outline'} />
                <View style={styles.headingText}>
                    <Text variant="titleMedium" role="heading">
                        {formatRecordName(problem)}
                    </Text>
                    <SecondaryText>{formatRecordDetails(problem)}</SecondaryText>
                </View>
            </View>
            <Notice tone={problem.cause === 'deletionConflict' ? 'info' : 'warning'} title={summary} message={advice} />
            <ProblemChoices problem={problem} />
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    headingText: { flex: 1 },
});
