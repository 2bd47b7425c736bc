import { buildGame, buildShot, buildShots } from '../../__tests__/builders';
import { planScoresheetChanges } from '../scoresheet';

const NO_LOCATION = { x: null, y: null };

describe('planScoresheetChanges', () => {
    it('adds only the shots that the period lacks', () => {
        const changes = planScoresheetChanges(buildGame(buildShots(4, 0)), [{ period: '1', shots: 6, goals: 1 }]);

        expect(changes).toEqual({
            addedShots: [
                { period: '1', outcome: 'save', ...NO_LOCATION },
                { period: '1', outcome: 'goal', ...NO_LOCATION },
            ],
            deletedShotIds: [],
        });
    });

    it('replaces the latest save with no location when only the goal count rises', () => {
        const game = buildGame([buildShot({ id: 'a', ...NO_LOCATION }), buildShot({ id: 'b', ...NO_LOCATION })]);

        expect(planScoresheetChanges(game, [{ period: '1', shots: 2, goals: 1 }])).toEqual({
            addedShots: [{ period: '1', outcome: 'goal', ...NO_LOCATION }],
            deletedShotIds: ['b'],
        });
    });

    it('never deletes a located shot', () => {
        const game = buildGame([buildShot({ id: 'unlocated', ...NO_LOCATION }), buildShot({ id: 'located' })]);

        expect(planScoresheetChanges(game, [{ period: '1', shots: 0, goals: 0 }]).deletedShotIds).toEqual(['unlocated']);
    });
});
