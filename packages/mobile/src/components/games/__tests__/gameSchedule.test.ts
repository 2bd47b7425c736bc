import { buildScheduledGame, GAME_DAY_NOON } from '../../../../test/scheduleFixtures';
import { isGameOverdue } from '../gameSchedule';

describe('isGameOverdue', () => {
    it('is false while a 45-minute game could still be running', () => {
        expect(isGameOverdue(buildScheduledGame('2027-01-16T11:16'), GAME_DAY_NOON)).toBe(false);
    });

    it('is true once the regulation length has passed', () => {
        expect(isGameOverdue(buildScheduledGame('2027-01-16T11:15'), GAME_DAY_NOON)).toBe(true);
    });
});
