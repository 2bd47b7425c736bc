import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../state/hooks';
import { selectSyncProblems } from '../../state/records';
import { AppButton, Notice } from '../common';
import { describeProblem, formatRecordName } from './problemDescriptions';

/** Tells the goaltender that the server refused a change, and leads to the choices. */
export function RejectionNotice(): ReactElement | null {
    const problems = useAppSelector(selectSyncProblems);
    const [problem] = problems;
    if (!problem) {
        return null;
    }

    const isSingle = problems.length === 1;
    return (
        <Notice
            tone="warning"
            icon="cloud-alert-outline"
            title={isSingle ? 'A change didn’t sync' : `${problems.length} changes didn’t sync`}
            message={
                isSingle
                    ? `${formatRecordName(problem)}: ${describeProblem(problem).summary}.`
                    : 'Nothing is lost. Choose what to do with each one.'
            }
        >
            <AppButton compact label="Review" onPress={() => router.navigate('/sync-problems')} />
        </Notice>
    );
}
