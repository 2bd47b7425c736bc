import { combinations, compact, uniq } from 'es-toolkit';

import { PERIODS } from '../domain/constants';
import type { Period, ShotEvent } from '../domain/types';

/** Fewer shots than this from a second device in one period are treated as corrections, not as a second log. */
const MIN_DUPLICATE_SHOT_COUNT = 3;

export interface DeviceLog {
    deviceId: string;
    /** The device's shots in the duplicated periods. */
    shots: ShotEvent[];
}

export interface DuplicateLogging {
    periods: Period[];
    logs: DeviceLog[];
}

/** Returns an entry for each pair of devices that both logged at least three of `shots` in the same period. */
export function findDuplicateLogging(shots: readonly ShotEvent[]): DuplicateLogging[] {
    function filterShots(deviceId: string, periods: Period[]): ShotEvent[] {
        return shots.filter((shot) => shot.deviceId === deviceId && periods.includes(shot.period));
    }

    const deviceIds = uniq(compact(shots.map((shot) => shot.deviceId))).sort();
    return combinations(deviceIds, 2).flatMap((devicePair) => {
        const periods = PERIODS.filter((period) =>
            devicePair.every((deviceId) => filterShots(deviceId, [period]).length >= MIN_DUPLICATE_SHOT_COUNT)
        );
        const logs = devicePair.map((deviceId) => ({ deviceId, shots: filterShots(deviceId, periods) }));
        return periods.length > 0 ? [{ periods, logs }] : [];
    });
}
