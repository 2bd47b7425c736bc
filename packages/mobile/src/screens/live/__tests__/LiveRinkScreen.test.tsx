import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';

import { buildShot, buildShots } from '../../../../../shared/src/__tests__/builders';
import { countMarkers, getTotals, layOutRinks, logShot, renderGameScreen, tapRink, touchRink } from '../../../../test/gameScreens';
import { advanceTime, pressButton, pressControl, restartApp } from '../../../../test/renderApp';
import { LIVE_GAME, SCHEDULED_GAME } from '../../../../test/singleGameCareer';

jest.mock('expo-haptics');

const renderLiveRink = (options = {}) => renderGameScreen('/live', { ...LIVE_GAME, ...options });

beforeEach(() => jest.clearAllMocks());

describe('acceptance check 2', () => {
    it('shows 4 shots, 3 saves, 1 GA and .750 after three saves and a goal', async () => {
        await renderLiveRink();

        for (const outcome of ['Save', 'Save', 'Save', 'Goal'] as const) {
            await logShot(outcome);
        }

        expect(getTotals()).toEqual(['Shots: 4', 'Saves: 3', 'GA: 1', 'Save %: .750']);
        expect(screen.getByRole('radio', { name: 'P1, 4 shots' })).toBeChecked();
    });
});

describe('acceptance check 3', () => {
    it('leaves one shot and one marker after Undo', async () => {
        await renderLiveRink({ shotEvents: buildShots(2, 0) });

        await pressButton('Undo');

        expect(getTotals()).toContain('Shots: 1');
        expect(countMarkers('save')).toBe(1);
    });
});

describe('the shot sheet', () => {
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
});

describe('the rink', () => {
    it.each([
        { width: 364, height: 533, isZoomed: false, locationX: 53.75, locationY: 425 },
        { width: 364, height: 533, isZoomed: true, locationX: 86, locationY: 329 },
        { width: 345, height: 331, isZoomed: false, locationX: 32.25, locationY: 255 },
        { width: 345, height: 331, isZoomed: true, locationX: 64.5, locationY: 215 },
    ])(
        'stores the same face-off dot at $width × $height with isZoomed=$isZoomed',
        async ({ isZoomed, locationX, locationY, ...size }) => {
            const { getGame } = await renderLiveRink();
            layOutRinks(size);
            if (isZoomed) {
                await pressButton('My end');
            }

            await touchRink('press', locationX, locationY);
            await pressButton('Save');

            expect(getGame().shotEvents).toMatchObject([{ x: 0.2412, y: 0.845 }]);
        }
    );

    it('ignores a tap outside the rounded corner', async () => {
        await renderLiveRink();

        await tapRink(0.01, 0.99);

        expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    });

    it('does not reuse the previous location for an accessibility click', async () => {
        await renderLiveRink();
        await logShot('Save');

        await pressButton('Rink');

        expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    });

    it('fades the markers of earlier periods', async () => {
        await renderLiveRink({ shotEvents: [...buildShots(2, 0), buildShot({ period: '2' })] });
        const options = { includeHiddenElements: true };

        expect(within(screen.getByTestId('faded-markers', options)).getAllByTestId('save-marker', options)).toHaveLength(2);
    });
});

describe('after a restart', () => {
    it('removes the goal with Undo, in the same game and period', async () => {
        const { phone, url } = await renderLiveRink();
        await act(async () => phone.goOffline());
        await pressControl('radio', /^P2/);
        for (const outcome of ['Save', 'Save', 'Goal'] as const) {
            await logShot(outcome);
        }

        await restartApp(phone, { url });
        await pressButton('Undo');

        expect(screen.getByText('Removed a goal from P2')).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: 'P2, 2 shots' })).toBeChecked();
        expect(getTotals()).toContain('GA: 0');
    });

    it('keeps a selected period that has no shots', async () => {
        const { phone, url } = await renderLiveRink({ shotEvents: buildShots(2, 0) });
        await pressControl('radio', /^P3/);

        await restartApp(phone, { url });

        expect(screen.getByRole('radio', { name: /^P3/ })).toBeChecked();
    });

    it('keeps the zoom', async () => {
        const { phone, url } = await renderLiveRink();
        await pressButton('My end');

        await restartApp(phone, { url });
        layOutRinks();

        expect(screen.getByRole('button', { name: 'Full rink' })).toBeOnTheScreen();
    });
});

it('offers P1, P2 and OT in a two-period game', async () => {
    await renderLiveRink({ periodCount: 2 });

    expect(screen.getByLabelText('Period')).toHaveTextContent('P1P2OT');
});

it('holds the wake lock only while it is open', async () => {
    const { phone } = await renderLiveRink();
    expect(phone.wakeLock.isAcquired).toBe(true);

    await pressButton('Back');

    expect(phone.wakeLock.isAcquired).toBe(false);
});

it('opens the game details from its menu', async () => {
    const { gameId, getPathname } = await renderLiveRink();

    await pressButton('Game menu');
    await pressButton('Game details');

    expect(getPathname()).toBe(`/game/${gameId}/edit`);
});

it('redirects a game that has not started to its page', async () => {
    const { gameId, getPathname } = await renderLiveRink(SCHEDULED_GAME);
    await advanceTime();

    expect(getPathname()).toBe(`/game/${gameId}`);
});
