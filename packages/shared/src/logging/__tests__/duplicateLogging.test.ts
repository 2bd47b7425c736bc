import { buildShots } from '../../__tests__/builders';
import { findDuplicateLogging } from '../duplicateLogging';

const buildLog = (deviceId, period, shotCount) => buildShots(shotCount, 0, { deviceId, period });

describe('findDuplicateLogging', () => {
    it('reports only the periods in which both devices logged three shots', () => {
        const shots = [...buildLog('a', '1', 3), ...buildLog('b', '1', 4), ...buildLog('a', '2', 9), ...buildLog('b', '2', 2)];

        const [duplicate] = findDuplicateLogging(shots);

        expect(duplicate.periods).toEqual(['1']);
        expect(duplicate.logs.map((log) => log.shots.length)).toEqual([3, 4]);
    });

    it('reports nothing when the devices logged different periods', () => {
        expect(findDuplicateLogging([...buildLog('a', '1', 9), ...buildLog('b', '2', 9)])).toEqual([]);
    });

    it('ignores shots with no deviceId', () => {
        expect(findDuplicateLogging([...buildLog('a', '1', 9), ...buildLog(null, '1', 9)])).toEqual([]);
    });

    it('reports each pair of three devices', () => {
        expect(findDuplicateLogging(['a', 'b', 'c'].flatMap((deviceId) => buildLog(deviceId, '1', 3)))).toHaveLength(3);
    });
});
