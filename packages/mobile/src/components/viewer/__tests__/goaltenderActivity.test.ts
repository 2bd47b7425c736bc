import { buildShots } from '@creasebook/shared/src/__tests__/builders';

import { buildFinalGame, buildLiveGame, buildScheduledGame, GAME_DAY_NOON } from '../../../../test/scheduleFixtures';
import { getGoaltenderActivity, sortByLatestGame } from '../goaltenderActivity';

const finalGame = buildFinalGame('2027-01-10T09:00', buildShots(31, 2));

function getActivity(games, ownerId = 'owner') {
    return getGoaltenderActivity({ ownerId, displayName: 'Demo Goalie' }, games, GAME_DAY_NOON);
}

beforeEach(() => {
    jest.useFakeTimers({ now: GAME_DAY_NOON });
});

describe('getGoaltenderActivity', () => {
    it.each([
        ['No games yet', []],
        ['Won Jan 10 · 31 of 33', [finalGame, buildScheduledGame('2027-02-20T09:00')]],
        ['Next game Tuesday, 9:00 AM', [finalGame, buildScheduledGame('2027-01-19T09:00')]],
        ['Playing now', [finalGame, buildLiveGame('2027-01-16T11:30', [])]],
        ['Not finished · vs Harbour Hawks', [finalGame, buildLiveGame('2027-01-16T09:30', [])]],
    ])('describes the games as "%s"', (expected, games) => {
        expect(getActivity(games).description).toBe(expected);
    });
});

describe('sortByLatestGame', () => {
    it('orders by the latest game that has begun, ignoring scheduled ones', () => {
        const activities = [
            getActivity([buildScheduledGame('2027-02-20T09:00')], 'scheduled'),
            getActivity([finalGame], 'earlier'),
            getActivity([buildFinalGame('2027-01-12T09:00', [])], 'later'),
        ];

        expect(sortByLatestGame(activities).map(({ id }) => id)).toEqual(['later', 'earlier', 'scheduled']);
    });
});
