import { buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { MIXED_LENGTH_SEASONS } from './mixedLengthSeasons';
import { openAnalytics } from './openAnalytics';
import { chooseOption, pressButton, pressControl } from '../../../../test/renderApp';
import { setWindowSize } from '../../../../test/windowSize';

beforeEach(() => setWindowSize('phone'));

describe('Trend tab', () => {
    it('selects the game nearest to a tap', async () => {
        await openAnalytics(MIXED_LENGTH_SEASONS);
        fireEvent(screen.getByLabelText(/^Save percentage in 3 games/), 'layout', { nativeEvent: { layout: { width: 320 } } });
        fireEvent(screen.getByTestId('trend-touch-area'), 'pressIn', { nativeEvent: { locationX: 70 } });
        fireEvent.press(screen.getByTestId('trend-touch-area'));

        expect(screen.getByRole('button', { name: /^vs Valley Storm/ })).toBeOnTheScreen();
    });

    it('opens the selected game', async () => {
        const { career, getPathname } = await openAnalytics(MIXED_LENGTH_SEASONS);
        await pressButton('Previous game');
        await pressButton(/^vs Eastview Kings/);

        expect(getPathname()).toBe(`/game/${career.games[3].id}`);
    });

    it('lists the latest games on a tablet', async () => {
        setWindowSize('tablet');
        await openAnalytics(MIXED_LENGTH_SEASONS);

        expect(screen.getByRole('button', { name: /^vs Valley Storm/ })).toBeOnTheScreen();
    });

    it('describes a single game without an average', async () => {
        await openAnalytics({ 2025: [buildGame(buildShots(9, 1))] });

        expect(screen.getByLabelText('Save percentage in 1 game: .900.')).toBeOnTheScreen();
    });

    it('zooms a long trend to 20 games', async () => {
        await openAnalytics({ 2025: Array(50).fill(buildGame(buildShots(1, 0))) });
        await pressButton('Zoom in on this game');

        expect(screen.getByLabelText(/^Save percentage in 20 games/)).toBeOnTheScreen();
    });

    it('says how many games have no point because they had no shots', async () => {
        await openAnalytics({ 2025: [buildGame(buildShots(9, 1)), buildGame([])] });

        expect(screen.getByText('Not shown: 1 game with no shots.')).toBeOnTheScreen();
    });

    it('shows a dash when no game had a shot', async () => {
        await openAnalytics({ 2025: [buildGame([])] });

        expect(screen.getByLabelText('Overall: no shots')).toHaveTextContent(/—/);
    });
});

describe('Heat map tab', () => {
    const seasons = {
        2025: [
            buildGame([
                ...buildShots(6, 0, { x: 0.55, y: 0.88, shotType: 'rebound' }),
                ...buildShots(0, 2, { x: 0.55, y: 0.88, netZone: 'five_hole' }),
                ...buildShots(3, 0, { x: 0.1, y: 0.65 }),
                ...buildShots(1, 0, { x: 0.5, y: 0.3 }),
                ...buildShots(4, 0, { x: null, y: null }),
            ]),
        ],
    };
    const getCells = () => screen.getAllByRole('button', { name: /ft from the goal line/ });

    it("shows a tapped cell's totals", async () => {
        await openAnalytics(seasons, 'Heat map');
        await pressButton(/^19 ft from the goal line, 7 ft right of centre/);

        expect(screen.getByText('8 shots · 2 goals', { includeHiddenElements: true })).toBeOnTheScreen();
    });

    it('keeps only the cells with a goal for "Goals only"', async () => {
        await openAnalytics(seasons, 'Heat map');
        fireEvent.press(screen.getByLabelText('Goals only'));

        expect(getCells()).toHaveLength(1);
    });

    it('keeps "Goals only" selected after a visit to another tab', async () => {
        await openAnalytics(seasons, 'Heat map');
        fireEvent.press(screen.getByLabelText('Goals only'));

        await pressControl('tab', 'Periods');
        await pressControl('tab', 'Heat map');

        expect(getCells()).toHaveLength(1);
    });

    it('adds the far cells for "Full rink"', async () => {
        await openAnalytics(seasons, 'Heat map');
        await pressButton('Full rink');

        expect(getCells()).toHaveLength(3);
    });

    it.each([
        ['map', 'Not shown: 1 shot from farther out and 4 shots with no location.'],
        ['zone table', 'Not counted: 4 shots with no location.'],
    ])('shows the count of shots that the %s omits', async (_description, expectedText) => {
        await openAnalytics(seasons, 'Heat map');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        ['danger zone', 'In close: 8 shots, 6 saves, 2 goals, save percentage .750'],
        ['shot type', 'Rebound: 6 shots, 6 saves, 0 goals, save percentage 1.000'],
        ['net zone', 'Five-hole: 2 goals'],
    ])('shows the totals by %s', async (_description, expectedLabel) => {
        await openAnalytics(seasons, 'Heat map');

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    it('says when there are no goals to map', async () => {
        await openAnalytics({ 2025: [buildGame(buildShots(20, 0))] }, 'Heat map');
        fireEvent.press(screen.getByLabelText('Goals only'));

        expect(screen.getByText('No goals against')).toBeOnTheScreen();
    });
});

describe('Periods tab', () => {
    it.each([
        ['bar', 'P1 .900 on 10 shots, P2 — on 0 shots, OT .750 on 4 shots'],
        ['table row', 'OT: 4 shots, 3 saves, 1 goal, save percentage .750'],
    ])('shows each period as a %s', async (_description, expectedLabel) => {
        const game = buildGame([...buildShots(9, 1), ...buildShots(3, 1, { period: 'OT' })], { periodCount: 2 });
        await openAnalytics({ 2025: [game] }, 'Periods');

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });
});

describe('Compare tab', () => {
    it('explains that it needs two seasons', async () => {
        await openAnalytics({ 2025: MIXED_LENGTH_SEASONS[2025] }, 'Compare');

        expect(screen.getByText('Compare needs two seasons')).toBeOnTheScreen();
    });

    it("swaps the seasons when one side chooses the other's", async () => {
        await openAnalytics(MIXED_LENGTH_SEASONS, 'Compare');
        await chooseOption('First season', '2025–26');

        expect(screen.getByLabelText('Record: 1-0-1-1 versus 1-1-0-0')).toBeOnTheScreen();
    });
});
