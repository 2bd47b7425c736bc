import { buildShots } from '@creasebook/shared/src/__tests__/builders';
import { screen } from '@testing-library/react-native';

import { enterText, pickDateTime, pressButton } from '../../../../test/renderApp';
import { renderGoaltender } from '../../../../test/renderGoaltender';
import { buildFinalGame, buildSchedule, buildScheduledGame } from '../../../../test/scheduleFixtures';

const GAMES = [
    buildFinalGame('2027-01-09T10:00', buildShots(18, 2)),
    buildScheduledGame('2027-01-23T09:00', { opponent: 'Valley Storm' }),
];

async function openSeason(games = GAMES) {
    const app = await renderGoaltender('/seasons', buildSchedule(games));
    await pressButton(/^2026–27/);
    return app;
}

describe('the list of seasons', () => {
    it('shows a season’s name, dates and game count', async () => {
        await renderGoaltender('/seasons', buildSchedule(GAMES));

        expect(
            screen.getByRole('button', { name: /^2026–27, current season, Sep 1, 2026 – Aug 31, 2027, 2 games/ })
        ).toBeOnTheScreen();
    });
});

describe('the season form', () => {
    it('creates the season that contains today with no typing', async () => {
        const { listUploaded } = await renderGoaltender('/seasons');

        await pressButton('New season');
        await pressButton('Save season');

        expect(await listUploaded('seasons')).toMatchObject([{ name: '2026–27', startDate: '2026-09-01', endDate: '2027-08-31' }]);
    });

    it('refuses an end date before the start date, and keeps the typed name', async () => {
        await renderGoaltender('/season/new');

        await enterText('Season name', 'Spring league');
        await pickDateTime('End date', '2026-08-01T12:00');
        await pressButton('Save season');

        expect(screen.getByText('The end date must be after the start date')).toBeOnTheScreen();
        expect(screen.getByLabelText('Season name')).toHaveDisplayValue('Spring league');
    });

    it('shows the new name after an edit', async () => {
        await openSeason();

        await pressButton('Edit season');
        await enterText('Season name', ' 2026–27 U13 ');
        await pressButton('Save season');

        expect(screen.getByRole('heading', { name: '2026–27 U13' })).toBeOnTheScreen();
    });

    it('asks before discarding a typed name', async () => {
        await openSeason();

        await pressButton('Edit season');
        await enterText('Season name', 'Spring league');
        await pressButton('Close');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});

describe('deleting a season', () => {
    it('names the season and its game count in the confirmation', async () => {
        await openSeason();

        await pressButton('Edit season');
        await pressButton('Delete season');

        expect(screen.getByText('Delete 2026–27 and its 2 games?')).toBeOnTheScreen();
    });

    it('removes the season and its games', async () => {
        const { listUploaded } = await openSeason();

        await pressButton('Edit season');
        await pressButton('Delete season');
        await pressButton('Delete');

        expect(await listUploaded('seasons')).toEqual([]);
        expect(await listUploaded('games')).toEqual([]);
    });

    it('returns to the list without asking about an unsaved name', async () => {
        await openSeason();

        await pressButton('Edit season');
        await enterText('Season name', 'Spring league');
        await pressButton('Delete season');
        await pressButton('Delete');

        expect(screen.getByText('No seasons yet')).toBeOnTheScreen();
    });

    it('returns to the list from a season that was opened on Home', async () => {
        const { getPathname } = await renderGoaltender('/home', buildSchedule(GAMES));
        await pressButton('See all');

        await pressButton('Edit season');
        await pressButton('Delete season');
        await pressButton('Delete');

        expect(getPathname()).toBe('/seasons');
    });
});

describe('a season’s games', () => {
    it('shows the totals of the final games', async () => {
        await openSeason();

        expect(screen.getByText('1 played · 20 shots')).toBeOnTheScreen();
        expect(screen.getByLabelText('Save %: .900')).toBeOnTheScreen();
    });

    it('shows the fourth upcoming game on request', async () => {
        await openSeason([20, 21, 22, 23].map((day) => buildScheduledGame(`2027-01-${day}T09:00`, { opponent: `Team ${day}` })));
        expect(screen.queryByText('vs Team 23')).toBeNull();

        await pressButton('Show all 4');

        expect(screen.getByText('vs Team 23')).toBeOnTheScreen();
    });

    it('names the opponent, shot count and date before deleting a game', async () => {
        await openSeason();

        await pressButton('Options for the game vs Harbour Hawks on Jan 9');
        await pressButton('Delete game');

        expect(screen.getByText('Delete the game vs Harbour Hawks and its 20 shots?')).toBeOnTheScreen();
        expect(screen.getByText(/Its date is Jan 9, 2027/)).toBeOnTheScreen();
    });

    it('deletes a game from its row’s menu', async () => {
        const { listUploaded } = await openSeason();

        await pressButton('Options for the game vs Harbour Hawks on Jan 9');
        await pressButton('Delete game');
        await pressButton('Delete');

        expect(await listUploaded('games')).toMatchObject([{ opponent: 'Valley Storm' }]);
    });

    it('edits a game from its row’s menu', async () => {
        await openSeason();

        await pressButton('Options for the game vs Valley Storm on Jan 23');
        await pressButton('Edit details');
        await enterText('Opponent', 'Eastview Kings');
        await pressButton('Save game');

        expect(screen.getByText('vs Eastview Kings')).toBeOnTheScreen();
    });

    it('shares the season report', async () => {
        const { phone } = await openSeason();

        await pressButton('Share season report');

        expect(phone.share.sharePdf).toHaveBeenCalledWith(expect.objectContaining({ html: expect.stringContaining('2026–27') }));
    });

    it('explains that an unknown season is missing', async () => {
        await renderGoaltender('/season/unknown');

        expect(screen.getByText('This season isn’t here')).toBeOnTheScreen();
    });
});
