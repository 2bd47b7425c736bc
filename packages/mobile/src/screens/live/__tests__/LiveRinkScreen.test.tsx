import { act, screen, within } from '@testing-library/react-native';

import { buildShot, buildShots } from '../../../../../shared/src/__tests__/builders';
import { countMarkers, getTotals, layOutRinks, logShot, renderLiveRink, tapRink, touchRink } from '../../../../test/gameScreens';
import { advanceTime, pressButton, pressControl, restartApp } from '../../../../test/renderApp';
import { SCHEDULED_GAME } from '../../../../test/singleGameCareer';
import { setWindowSize } from '../../../../test/windowSize';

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

describe('the wake lock', () => {
    it('is acquired while the rink is open', async () => {
        const { phone } = await renderLiveRink();

        expect(phone.wakeLock.isAcquired).toBe(true);
    });

    it.each(['Back', 'End game'])('is released after "%s"', async (label) => {
        const { phone } = await renderLiveRink();

        await pressButton(label);

        expect(phone.wakeLock.isAcquired).toBe(false);
    });

    it('is acquired again on return from the shot list', async () => {
        const { phone } = await renderLiveRink();

        await pressButton('Shots');
        await pressButton('Back');

        expect(phone.wakeLock.isAcquired).toBe(true);
    });
});

describe('on a tablet', () => {
    beforeEach(() => setWindowSize('tablet'));

    it('lists the latest shot first', async () => {
        await renderLiveRink({ shotEvents: buildShots(1, 0) });

        await logShot('Goal');

        expect(screen.getAllByRole('button', { name: /^Shot \d/ })[0]).toHaveAccessibleName('Shot 2, Goal, P1, In close');
    });

    it('opens the edit sheet from the list', async () => {
        await renderLiveRink({ shotEvents: buildShots(2, 0) });

        await pressButton(/^Shot 1,/);

        expect(screen.getByRole('heading', { name: 'Edit shot 1' })).toBeOnTheScreen();
    });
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
