import { compact, uniq } from 'es-toolkit';

import { formatCount, formatDate, formatMatchup } from '../../formatting';
import type { ConfirmationOptions } from '../../hooks/useConfirmation';
import { RECORD_LIMITS, type SyncProblem } from '../../state/records';

const FIELD_LABELS: Partial<Record<string, string>> = {
    name: 'name',
    startDate: 'dates',
    endDate: 'dates',
    opponent: 'opponent',
    startAt: 'date and time',
    periodLengthMin: 'period length',
    periodCount: 'number of periods',
    result: 'result',
    minutesPlayed: 'minutes played',
    x: 'shot location',
    y: 'shot location',
};

export function formatRecordName(problem: SyncProblem): string {
    return problem.recordType === 'game' ? formatMatchup(problem.record) : problem.record.name;
}

export function formatRecordDetails({ recordType, record }: SyncProblem): string {
    return recordType === 'game'
        ? `${formatDate(record.startAt)} · ${formatCount(record.shots, 'shot')}`
        : `Season · ${formatDate(record.startDate)} – ${formatDate(record.endDate)}`;
}

export function describeProblem(problem: SyncProblem): { summary: string; advice: string } {
    const { recordType } = problem;
    const rejectedShotCount = recordType === 'game' ? problem.rejectedShotCount : 0;
    const subject = rejectedShotCount > 0 ? formatCount(rejectedShotCount, 'shot') : `This ${recordType}`;
    const keepAdvice =
        recordType === 'game'
            ? 'Your copy is still here. Keep it as a new game, or discard it.'
            : 'Discard it here too. Any games you added to it can be kept in another season.';

    switch (problem.cause) {
        case 'recordDeleted':
            return { summary: `This ${recordType} was deleted on another phone`, advice: keepAdvice };
        case 'idConflict':
            return { summary: `${subject} couldn’t be added to your account`, advice: keepAdvice };
        case 'seasonDeleted':
            return {
                summary: 'Its season was deleted',
                advice: 'The game is still here. Keep it in another season, or discard it.',
            };
        case 'limitExceeded': {
            const limitedType = rejectedShotCount > 0 ? 'shot' : recordType;
            return {
                summary: `${subject} went over the limit of ${formatCount(RECORD_LIMITS[limitedType], limitedType)}`,
                advice: `Delete ${limitedType}s you don’t need, then try again.`,
            };
        }
        case 'invalid': {
            const labels = uniq(compact(problem.fieldNames.map((name) => FIELD_LABELS[name])));
            return {
                summary: `${subject} couldn’t be synced`,
                advice: `Check the ${labels.join(' and the ') || 'details'}, then save again.`,
            };
        }
        case 'deletionConflict':
            return {
                summary: `This ${recordType} wasn’t deleted`,
                advice: `Another phone added ${recordType === 'game' ? 'shots' : 'games or shots'} that you hadn’t seen. Have a look, and delete it again if you still want to.`,
            };
    }
}

export function describeDiscard(problem: SyncProblem): ConfirmationOptions {
    const name = formatRecordName(problem);
    const options = { confirmLabel: `Discard ${problem.isOnServer ? 'changes' : problem.recordType}`, destructive: true };
    if (problem.isOnServer) {
        return {
            ...options,
            title: 'Discard the changes that didn’t sync?',
            message: `Everything else in “${name}” stays as it is.`,
        };
    }
    const contents =
        problem.recordType === 'game' && problem.record.shots > 0 ? ` and its ${formatCount(problem.record.shots, 'shot')}` : '';
    return { ...options, title: `Discard “${name}”${contents}?`, message: 'This is the only copy, so it can’t be brought back.' };
}
