import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MIXED_LENGTH_SEASONS } from './mixedLengthSeasons';
import { chooseOption, openAnalytics } from './openAnalytics';
import { buildCareer, buildGame, buildShots } from '../../../../../shared/src/__tests__/builders';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';
import { signInWithSecret } from '../../../state/session';

function setWindowWidth(width: number) {
    Dimensions.set({ window: { ...Dimensions.get('window'), width } });
}

beforeEach(() => setWindowWidth(390));

describe('Analytics', () => {
    it('asks for a finished game while the only game is live', async () => {
        await openAnalytics({ 2025: [buildGame(buildShots(3, 0), { status: 'live', result: null, minutesPlayed: null })] });

        expect(screen.getByText('Finish a game to see analytics')).toBeOnTheScreen();
    });

    it('opens on the current season among those with a finished game', async () => {
        await openAnalytics({ ...MIXED_LENGTH_SEASONS, 2026: [] });

        expect(screen.getByLabelText('Overall: 80 shots, 73 saves, 7 goals, save percentage .913')).toBeOnTheScreen();
    });

    it('pools every season for "All seasons"', async () => {
        await openAnalytics(MIXED_LENGTH_SEASONS);
        await chooseOption('Season', 'All seasons');

        expect(screen.getByLabelText('Overall: 120 shots, 108 saves, 12 goals, save percentage .900')).toBeOnTheScreen();
    });

    it('names a chosen season that has no finished game', async () => {
        await openAnalytics({ ...MIXED_LENGTH_SEASONS, 2026: [] });
        await chooseOption('Season', '2026–27');

        expect(screen.getByText('2026–27 has no finished games yet.')).toBeOnTheScreen();
    });

    it("shows a viewer the linked goaltender's figures", async () => {
        const phone = new TestPhone();
        const owner = phone.server.seedAccount().user;
        const { user: viewer, deviceSecret } = phone.server.seedAccount({ displayName: 'Demo Parent', role: 'viewer' });
        phone.server.seedRecords(owner.id, buildCareer(MIXED_LENGTH_SEASONS));
        phone.server.seedShareLink(owner.id, { viewerId: viewer.id });
        await renderApp(phone, { deviceSecret, url: `/goaltender/${owner.id}/analytics` });

        expect(screen.getByLabelText('GAA: 2.45')).toBeOnTheScreen();
    });

    it('says that the figures are incomplete while the first download is unfinished', async () => {
        const phone = new TestPhone();
        const { user, deviceSecret } = phone.server.seedAccount();
        phone.server.seedRecords(user.id, buildCareer({ 2025: Array(101).fill(buildGame(buildShots(1, 0))) }));
        const { store } = await renderApp(phone);
        const firstPage = phone.network.holdNextResponse('POST /sync');
        await act(() => store.dispatch(signInWithSecret(deviceSecret)));
        await advanceTime();
        phone.network.holdNextRequest('POST /sync');
        await act(() => firstPage.release());
        await pressControl('tab', 'Analytics');

        expect(screen.getByText('Some games haven’t downloaded yet, so these numbers are incomplete.')).toBeOnTheScreen();
    });

    it("explains GAA with the season's own game length", async () => {
        await openAnalytics({ 2025: [buildGame(buildShots(20, 2), { minutesPlayed: 30 })] });
        await pressButton(/How save % and GAA work/);

        expect(screen.getByText('2 goals × 45 minutes ÷ 30 minutes played = 3.00')).toBeOnTheScreen();
    });

    it('shares the season report while offline', async () => {
        const { phone } = await openAnalytics(MIXED_LENGTH_SEASONS);
        phone.network.goOffline();
        await pressButton('Share season report');

        expect(phone.share.sharePdf).toHaveBeenCalledWith({
            fileName: 'creasebook-season-2025-09-01.pdf',
            html: expect.stringContaining('Season report · Demo Goalie'),
        });
    });

    it('says so when printing the report fails', async () => {
        const { phone } = await openAnalytics(MIXED_LENGTH_SEASONS);
        phone.share.sharePdf.mockRejectedValue(new Error('ENOSPC'));
        await pressButton('Share season report');

        expect(screen.getByText('Couldn’t make the report')).toBeOnTheScreen();
    });
});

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
        setWindowWidth(834);
        await openAnalytics(MIXED_LENGTH_SEASONS);

        expect(screen.getByRole('button', { name: /^vs Valley Storm/ })).toBeOnTheScreen();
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

    it('adds the far cells for "Full rink"', async () => {
        await openAnalytics(seasons, 'Heat map');
        await pressButton('Full rink');

        expect(getCells()).toHaveLength(3);
    });

    it('says how many shots the map and the zones leave out', async () => {
        await openAnalytics(seasons, 'Heat map');

        expect(screen.getByText('Not shown: 1 shot from farther out and 4 shots with no location.')).toBeOnTheScreen();
        expect(screen.getByText('Not counted: 4 shots with no location.')).toBeOnTheScreen();
    });

    it('breaks the shots down by zone, shot type and net zone', async () => {
        await openAnalytics(seasons, 'Heat map');

        expect(screen.getByLabelText('In close: 8 shots, 6 saves, 2 goals, save percentage .750')).toBeOnTheScreen();
        expect(screen.getByLabelText('Rebound: 6 shots, 6 saves, 0 goals, save percentage 1.000')).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Five-hole: 2/)).toBeOnTheScreen();
    });

    it('says when there are no goals to map', async () => {
        await openAnalytics({ 2025: [buildGame(buildShots(20, 0))] }, 'Heat map');
        fireEvent.press(screen.getByLabelText('Goals only'));

        expect(screen.getByText('No goals against')).toBeOnTheScreen();
    });
});

describe('Periods tab', () => {
    it('shows each period as a bar and as a table row', async () => {
        await openAnalytics(
            { 2025: [buildGame([...buildShots(9, 1), ...buildShots(3, 1, { period: 'OT' })], { periodCount: 2 })] },
            'Periods'
        );

        expect(screen.getByLabelText('P1 .900 on 10 shots, P2 — on 0 shots, OT .750 on 4 shots')).toBeOnTheScreen();
        expect(screen.getByLabelText('OT: 4 shots, 3 saves, 1 goal, save percentage .750')).toBeOnTheScreen();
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

describe('acceptance check 10', () => {
    it('shows the hand-calculated save percentage and GAA of two seasons with mixed game lengths', async () => {
        await openAnalytics(MIXED_LENGTH_SEASONS, 'Compare');

        expect(screen.getByLabelText('Save %: .875 versus .913, .038 better')).toBeOnTheScreen();
        expect(screen.getByLabelText('GAA: 3.14 versus 2.45, 0.69 better')).toBeOnTheScreen();
    });
});
