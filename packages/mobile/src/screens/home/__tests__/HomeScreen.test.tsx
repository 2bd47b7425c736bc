import { buildCareer, buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';
import { act, screen } from '@testing-library/react-native';

import { listAccentButtonLabels } from '../../../../test/accentButtons';
import { pressButton, restartApp } from '../../../../test/renderApp';
import { renderGoaltender } from '../../../../test/renderGoaltender';
import { buildFinalGame, buildLiveGame, buildSchedule, buildScheduledGame } from '../../../../test/scheduleFixtures';
import { recordShot } from '../../../state/records';
import { getCursorKey } from '../../../storage/keys';

async function renderHome(games) {
    const records = buildSchedule(games);
    return { gameId: records.games[0]?.id, ...(await renderGoaltender('/home', records)) };
}

describe('acceptance check 1', () => {
    it('prompts a new goaltender to create their first season', async () => {
        await renderGoaltender('/');

        expect(screen.getByRole('button', { name: 'Create your first season' })).toBeOnTheScreen();
    });

    it('leads from the prompt to Seasons', async () => {
        const { getPathname } = await renderGoaltender('/');

        await pressButton('Create your first season');

        expect(getPathname()).toBe('/seasons');
    });
});

describe('when the first download has failed', () => {
    async function renderHomeAfterFailedDownload() {
        const { phone, user } = await renderGoaltender('/home');
        await act(async () => phone.goOffline());
        await phone.keyValueStorage.removeItem(getCursorKey({ userId: user.id, ownerId: user.id }));
        return restartApp(phone);
    }

    it('does not claim that the goaltender has no season', async () => {
        await renderHomeAfterFailedDownload();

        expect(screen.getByText('Waiting to download')).toBeOnTheScreen();
        expect(screen.queryByText('Create your first season')).toBeNull();
    });

    it('still offers to create a season', async () => {
        const { getPathname } = await renderHomeAfterFailedDownload();

        await pressButton('Start a season without waiting');

        expect(getPathname()).toBe('/season/new');
    });
});

describe('figures and results', () => {
    it('shows the figures of the current season only', async () => {
        const currentGames = [buildGame(buildShots(18, 2)), buildGame(buildShots(17, 3), { result: 'otl' })];
        await renderGoaltender('/home', buildCareer({ 2025: [buildGame(buildShots(1, 9))], 2026: currentGames }));

        expect(screen.getByLabelText('Save %: .875')).toBeOnTheScreen();
        expect(screen.getByLabelText('GAA: 2.50')).toBeOnTheScreen();
        expect(screen.getByLabelText('W-L-T-OTL: 1-0-0-1')).toBeOnTheScreen();
    });

    it('lists the last three games by start time, whatever order they were entered in', async () => {
        await renderHome([
            buildFinalGame('2027-01-09T15:00', [], { opponent: 'Afternoon' }),
            buildFinalGame('2027-01-09T09:00', [], { opponent: 'Morning' }),
            buildFinalGame('2027-01-02T09:00', [], { opponent: 'Oldest' }),
            buildFinalGame('2027-01-03T09:00', [], { opponent: 'Older' }),
        ]);

        expect(screen.getAllByText(/^vs /).map((title) => title.props.children)).toEqual([
            'vs Afternoon',
            'vs Morning',
            'vs Older',
        ]);
    });

    it('shows a dash for a final game with no shots', async () => {
        await renderHome([buildFinalGame('2027-01-09T09:00', [])]);

        expect(screen.getByLabelText('Save %: —')).toBeOnTheScreen();
        expect(screen.getByLabelText('vs Harbour Hawks, Win, Jan 9 · No shots, save percentage —')).toBeOnTheScreen();
    });
});

describe('games that need an action', () => {
    it.each([
        ['Log game now', [buildScheduledGame('2027-01-17T16:30')]],
        ['Start game', [buildScheduledGame('2027-01-16T16:30')]],
        ['Resume game', [buildLiveGame('2027-01-16T11:30', []), buildScheduledGame('2027-01-16T16:30')]],
    ])('emphasizes only "%s"', async (expectedLabel, games) => {
        await renderHome(games);

        expect(listAccentButtonLabels()).toEqual([expectedLabel]);
    });

    it('shows when the next game starts and when its reminder arrives', async () => {
        await renderHome([buildScheduledGame('2027-01-23T09:00'), buildScheduledGame('2027-01-16T16:30')]);

        expect(screen.getByText(/Today, 4:30 PM.*Reminder at 1:30/s)).toBeOnTheScreen();
    });

    it('starts a game within an hour of its time without asking', async () => {
        const { gameId, getPathname } = await renderHome([buildScheduledGame('2027-01-16T13:00')]);

        await pressButton('Start game');

        expect(getPathname()).toBe(`/game/${gameId}/live`);
    });

    it('leaves a game scheduled when starting it early is declined', async () => {
        const { listUploaded } = await renderHome([buildScheduledGame('2027-01-16T16:30')]);

        await pressButton('Start game');
        await pressButton('Not yet');

        expect(await listUploaded('games')).toMatchObject([{ status: 'scheduled' }]);
    });

    it('moves the start time of a game that is started early', async () => {
        const { listUploaded } = await renderHome([buildScheduledGame('2027-01-16T16:30')]);

        await pressButton('Start game');
        await pressButton('Start now');

        expect(await listUploaded('games')).toMatchObject([{ status: 'live', startAt: '2027-01-16T20:00:00.000Z' }]);
    });

    it('offers to enter a scheduled game whose time has passed', async () => {
        const { gameId, getPathname } = await renderHome([buildScheduledGame('2027-01-15T18:00')]);

        await pressButton('Enter game');

        expect(getPathname()).toBe(`/game/${gameId}/live`);
    });

    it('does not offer to finish a game in progress', async () => {
        await renderHome([buildLiveGame('2027-01-16T11:30', buildShots(3, 1))]);

        expect(screen.getByText('LIVE')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Finish game' })).toBeNull();
    });

    it('offers to finish a stale game', async () => {
        const { gameId, getPathname } = await renderHome([buildLiveGame('2027-01-16T09:00', buildShots(3, 1))]);

        await pressButton('Finish game');

        expect(getPathname()).toBe(`/game/${gameId}/end`);
    });

    it('defers its update until it regains focus', async () => {
        const { gameId, store } = await renderHome([buildLiveGame('2027-01-16T11:30', buildShots(3, 1))]);
        await pressButton('Resume game');

        await act(async () => store.dispatch(recordShot(gameId, { period: '2', x: 0.5, y: 0.8, outcome: 'save' })));
        expect(screen.getByText('vs Harbour Hawks · P1', { includeHiddenElements: true })).toBeOnTheScreen();
        await pressButton('Back');

        expect(screen.getByText('vs Harbour Hawks · P2')).toBeOnTheScreen();
    });
});
