import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildShot, buildShots } from '../../../../../shared/src/__tests__/builders';
import {
    getTotals,
    layOutRinks,
    logShot,
    longPressRink,
    renderGameScreen,
    renderLiveRink,
    tapRink,
} from '../../../../test/gameScreens';
import { advanceTime, pressButton, pressControl } from '../../../../test/renderApp';
import { LIVE_GAME } from '../../../../test/singleGameCareer';

describe('on the rink', () => {
    const renderRinkWithOneSave = () => renderLiveRink({ shotEvents: [buildShot({ x: 0.5, y: 0.85 })] });

    it('opens only the edit sheet for a long press on a marker', async () => {
        const { getGame } = await renderRinkWithOneSave();

        await longPressRink(0.52, 0.86);

        expect(screen.getByRole('heading', { name: 'Edit shot 1' })).toBeOnTheScreen();
        expect(screen.queryByLabelText('New shot', { includeHiddenElements: true })).toBeNull();
        expect(getGame().shots).toBe(1);
    });

    it('treats a long press away from every marker as a tap', async () => {
        await renderRinkWithOneSave();

        await longPressRink(0.2, 0.65);

        expect(screen.getByLabelText('New shot')).toBeOnTheScreen();
    });

    it('records a new shot for a tap on a marker', async () => {
        await renderRinkWithOneSave();

        await logShot('Save');

        expect(getTotals()).toContain('Shots: 2');
    });

    it('changes the outcome, type, period, net zone and location', async () => {
        const { getGame } = await renderRinkWithOneSave();
        await longPressRink();
        layOutRinks();

        await pressControl('radio', 'Goal');
        await pressControl('checkbox', 'Backhand');
        fireEvent.press(screen.getByLabelText('P3'));
        await pressControl('checkbox', 'Blocker low');
        await pressButton('Full rink');
        await tapRink(0.6, 0.9, 'Shot location');
        await pressButton('Update shot');

        expect(getGame().shotEvents).toMatchObject([
            { outcome: 'goal', shotType: 'backhand', period: '3', netZone: 'blocker_low', x: 0.6, y: 0.9 },
        ]);
    });

    it('keeps a field that another phone changes while the sheet is open', async () => {
        const { phone, owner, getGame } = await renderRinkWithOneSave();
        await longPressRink();
        await pressControl('checkbox', 'Backhand');
        const goal = { ...getGame().shotEvents[0], outcome: 'goal', updatedAt: new Date('2027-01-16T16:31').toISOString() };

        await act(async () => phone.server.seedRecords(owner.user.id, { shots: [goal] }));
        await advanceTime();
        await pressButton('Update shot');

        expect(getGame().shotEvents).toMatchObject([{ outcome: 'goal', shotType: 'backhand' }]);
    });

    it('discards the edits on Cancel', async () => {
        await renderRinkWithOneSave();
        await longPressRink();

        await pressControl('radio', 'Goal');
        await pressButton('Cancel');

        expect(getTotals()).toContain('GA: 0');
    });

    it('deletes the shot after a confirmation that names it', async () => {
        await renderRinkWithOneSave();
        await longPressRink();

        await pressButton('Delete shot');
        expect(screen.getByText('Delete shot 1, a save in P1?')).toBeOnTheScreen();
        await pressButton('Delete');

        expect(getTotals()).toContain('Shots: 0');
    });
});

describe('in the shot list', () => {
    it('moves a shot and the later ones to the next period', async () => {
        const { getGame } = await renderGameScreen('/shots', { ...LIVE_GAME, shotEvents: buildShots(4, 0) });

        await pressButton(/^Shot 3/);
        await pressButton('Move this and later shots to P2');

        expect(getGame().shotEvents.map((shot) => shot.period)).toEqual(['1', '1', '2', '2']);
    });

    it.each([
        ['P1, 4 shots', 'P2, 2 shots'],
        ['P3, 0 shots', 'P3, 0 shots'],
    ])('with "%s" selected, a move to P2 leaves "%s" selected', async (initialLabel, expectedLabel) => {
        await renderLiveRink({ shotEvents: buildShots(4, 0) });
        await pressControl('radio', initialLabel);
        await pressButton('Shots');

        await pressButton(/^Shot 3/);
        await pressButton('Move this and later shots to P2');
        await pressButton('Back');

        expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
    });

    it('adds a shot by named area', async () => {
        const { getGame } = await renderGameScreen('/shots', LIVE_GAME);

        await pressButton('Add a shot');
        await pressControl('checkbox', 'Left point');
        await pressButton('Add shot');

        expect(getGame().shotEvents).toMatchObject([{ outcome: 'save', period: '1', x: 0.2, y: 0.66 }]);
    });

    it('gives a viewer no edit control', async () => {
        await renderGameScreen('/shots', { isViewer: true, shotEvents: [buildShot({ shotType: 'wrist' })] });

        expect(screen.getByText('In close · Wrist')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /shot/i })).toBeNull();
    });
});
