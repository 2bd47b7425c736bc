import type { ReactElement } from 'react';

import { AppButton, EmptyState } from '../../components/common';
import { navigateBack, Screen } from '../../components/layout';
import { ProblemCard } from '../../components/sync';
import { useAppSelector } from '../../state/hooks';
import { selectSyncProblems } from '../../state/records';

export function SyncProblemsScreen(): ReactElement {
    const problems = useAppSelector(selectSyncProblems);
    return (
        <Screen title="Sync problems">
            {problems.map((problem) => (
                <ProblemCard key={problem.record.id} problem={problem} />
            ))}
            {problems.length === 0 && (
                <EmptyState icon="cloud-check-outline" title="Nothing to review" message="No change is waiting for your decision.">
                    <AppButton label="Done" onPress={navigateBack} />
                </EmptyState>
            )}
        </Screen>
    );
}
