import {
    calculateShotTotals,
    type DeviceLog,
    type DuplicateLogging,
    findDuplicateLogging,
    type GameWithShots,
} from '@creasebook/shared';
import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../formatting';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPreferences, updatePreferences } from '../../state/preferences';
import { deleteShots, selectDeviceId } from '../../state/records';
import { AppButton, Notice } from '../common';
import { formatPeriodList } from '../live';

type NamedLog = DeviceLog & { phoneName: string };

function getDuplicateKey(gameId: string, { logs, periods }: DuplicateLogging): string {
    return [gameId, ...logs.map((log) => log.deviceId), ...periods].join(':');
}

/** Names the phones relative to this one, which comes first. A third phone sees them numbered. */
function nameLogs(logs: DeviceLog[], deviceId: string | null): NamedLog[] {
    const ownLog = logs.find((log) => log.deviceId === deviceId);
    if (!ownLog) {
        return logs.map((log, index) => ({ ...log, phoneName: `phone ${index + 1}` }));
    }
    const otherLogs = logs.filter((log) => log !== ownLog).map((log) => ({ ...log, phoneName: 'the other phone' }));
    return [{ ...ownLog, phoneName: 'this phone' }, ...otherLogs];
}

function describeLog({ phoneName, shots }: NamedLog): string {
    const totals = calculateShotTotals(shots);
    return `${capitalize(phoneName)}: ${formatCount(totals.shots, 'shot')}, ${formatCount(totals.goalsAgainst, 'goal')}`;
}

/** Offers the owner a choice of shots when two phones logged the same periods. Renders nothing otherwise. */
export function DuplicateLoggingNotice({ game }: { game: GameWithShots }): ReactElement | null {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const deviceId = useAppSelector(selectDeviceId);
    const { acceptedDuplicateKeys } = useAppSelector(selectPreferences);
    const duplicate = findDuplicateLogging(game.shotEvents).find(
        (entry) => !acceptedDuplicateKeys.includes(getDuplicateKey(game.id, entry))
    );
    if (!duplicate) {
        return null;
    }
    const duplicateKey = getDuplicateKey(game.id, duplicate);
    const logs = nameLogs(duplicate.logs, deviceId);
    const periodList = formatPeriodList(duplicate.periods);

    async function keepLog(keptLog: NamedLog): Promise<void> {
        const deletedShotIds = logs.filter((log) => log !== keptLog).flatMap((log) => log.shots.map((shot) => shot.id));
        const isConfirmed = await requestConfirmation({
            title: `Delete the other ${formatCount(deletedShotIds.length, 'shot')} in ${periodList}?`,
            message: `The ${formatCount(keptLog.shots.length, 'shot')} from ${keptLog.phoneName} will stay. This can’t be undone.`,
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (isConfirmed) {
            dispatch(deleteShots(game.id, deletedShotIds));
        }
    }

    function keepBothLogs(): void {
        dispatch(updatePreferences({ acceptedDuplicateKeys: [...acceptedDuplicateKeys, duplicateKey] }));
    }

    return (
        <Notice
            tone="warning"
            icon="cellphone-link"
            title={`Two phones logged ${periodList}`}
            message={logs.map(describeLog).join('\n')}
        >
            {logs.map((log) => (
                <AppButton
                    key={log.deviceId}
                    compact
                    variant="outlined"
                    label={`Keep ${log.phoneName}’s shots`}
                    onPress={() => keepLog(log)}
                    style={styles.button}
                />
            ))}
            <AppButton compact variant="text" label="Keep both" onPress={keepBothLogs} style={styles.button} />
        </Notice>
    );
}

const styles = StyleSheet.create({
    button: { width: '100%' },
});
