import { screen } from '@testing-library/react-native';

import { buildShot } from '../../../../../shared/src/__tests__/builders';
import { countMarkers, getTotals, layOutRinks, renderLiveRink, tapRink } from '../../../../test/gameScreens';
import { advanceTime, pressButton, pressControl, restartApp } from '../../../../test/renderApp';

async function renderQuickSaveRink(options = {}) {
    const app = await renderLiveRink(options);
    await pressControl('switch', 'Quick saves');
    return app;
}

it('is off by default', async () => {
    await renderLiveRink();

    expect(screen.getByRole('switch', { name: 'Quick saves' })).not.toBeChecked();
});

it('stays on after a restart', async () => {
    const { phone, url } = await renderQuickSaveRink();

    await restartApp(phone, { url });
    layOutRinks();

    expect(screen.getByRole('switch', { name: 'Quick saves' })).toBeChecked();
});

it('logs 30 located shots with 3 goals in 33 taps', async () => {
    await renderQuickSaveRink();
    const tenShotsWithOneGoal = [...Array(10).fill(() => tapRink()), () => pressButton('It was a goal')];
    const taps = [...tenShotsWithOneGoal, ...tenShotsWithOneGoal, ...tenShotsWithOneGoal];

    for (const tap of taps) {
        await tap();
    }

    expect(taps).toHaveLength(33);
    expect(getTotals()).toEqual(['Shots: 30', 'Saves: 27', 'GA: 3', 'Save %: .900']);
    expect([countMarkers('save'), countMarkers('goal')]).toEqual([27, 3]);
});

it('records a rebound a third of a second later as its own shot', async () => {
    await renderQuickSaveRink();

    await tapRink();
    await advanceTime(333);
    await tapRink();

    expect(getTotals()).toContain('Saves: 2');
});

it('adds a type to the latest shot only', async () => {
    const { getGame } = await renderQuickSaveRink();

    await tapRink();
    await tapRink();
    await pressControl('checkbox', 'Rebound');

    expect(getGame().shotEvents.map((shot) => shot.shotType)).toEqual([null, 'rebound']);
});

it('mirrors a save beyond the far blue line on request', async () => {
    const { getGame } = await renderQuickSaveRink();

    await tapRink(0.2, 0.15);
    await pressButton('Move to my end');

    expect(getGame().shotEvents).toMatchObject([{ x: 0.8, y: 0.85 }]);
});

it('clears the net zone when a goal is turned back into a save', async () => {
    const { getGame } = await renderQuickSaveRink();
    await tapRink();
    await pressButton('It was a goal');
    await pressControl('checkbox', 'Five-hole');

    await pressButton('It was a save');

    expect(getGame().shotEvents).toMatchObject([{ outcome: 'save', netZone: null }]);
});

it('does not offer to change a shot from another phone', async () => {
    await renderQuickSaveRink({ shotEvents: [buildShot({ deviceId: '00000000-0000-4000-8000-00000000000b' })] });

    expect(screen.queryByRole('button', { name: 'It was a goal' })).toBeNull();
});
