import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';

import { buildShots } from '../../../../../shared/src/__tests__/builders';
import { getTotals, logShot, renderLiveRink, tapRink } from '../../../../test/gameScreens';
import { pressButton, pressControl } from '../../../../test/renderApp';

jest.mock('expo-haptics');

beforeEach(() => jest.clearAllMocks());

it('records the location, type and selected period', async () => {
    const { getGame } = await renderLiveRink();

    await pressControl('radio', /^P2/);
    await tapRink(0.2, 0.7);
    await pressControl('checkbox', 'Slap');
    await pressButton('Save');

    expect(getGame().shotEvents).toMatchObject([{ x: 0.2, y: 0.7, period: '2', shotType: 'slap', outcome: 'save' }]);
});

it('records nothing when it is cancelled', async () => {
    await renderLiveRink();

    await tapRink();
    await pressButton('Cancel');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(getTotals()).toContain('Shots: 0');
});

if (Platform.OS === 'android') {
    it('closes for the back button', async () => {
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        await renderLiveRink();
        await tapRink();
        const [, latestListener] = addListener.mock.lastCall!;

        await act(async () => expect(latestListener()).toBe(true));

        expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    });
}

it('records one shot for a double tap on Save', async () => {
    await renderLiveRink();
    await tapRink();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });

    expect(getTotals()).toContain('Shots: 1');
});

it('uses the second location when the rink is tapped again', async () => {
    const { getGame } = await renderLiveRink();

    await tapRink(0.2, 0.7);
    await tapRink(0.6, 0.9);
    await pressButton('Save');

    expect(getGame().shotEvents).toMatchObject([{ x: 0.6, y: 0.9 }]);
});

it('mirrors a location beyond the far blue line on request', async () => {
    const { getGame } = await renderLiveRink();

    await tapRink(0.2, 0.15);
    await pressButton('Move to my end');
    await pressButton('Save');

    expect(getGame().shotEvents).toMatchObject([{ x: 0.8, y: 0.85 }]);
});

it.each([
    ['Save', 1, 0],
    ['Goal', 0, 1],
] as const)('plays the haptic of a %s', async (outcome, impactCount, notificationCount) => {
    await renderLiveRink();

    await logShot(outcome);

    expect(impactAsync).toHaveBeenCalledTimes(impactCount);
    expect(notificationAsync).toHaveBeenCalledTimes(notificationCount);
});

it('refuses the 301st shot and states the limit', async () => {
    await renderLiveRink({ shotEvents: buildShots(300, 0, { x: null, y: null }) });

    await logShot('Save');

    expect(screen.getByText('A game can have up to 300 shots')).toBeOnTheScreen();
    expect(getTotals()).toContain('Shots: 300');
});
